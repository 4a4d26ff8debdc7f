export function createFakeKeyValueStorage({ keyValues }) {
  return {
    getItem: async key => keyValues.get(key) ?? null,

    async setItem(key, value) {
      keyValues.set(key, value)
    },

    async removeItem(key) {
      keyValues.delete(key)
    }
  }
}
