export function createFakeSharer(device) {
  return {
    async share({ paths = [], message, subject }) {
      if (paths.length === 0 && !message) throw new RangeError('paths and message are both empty')
      device.shareRequests.push({ paths, message, subject })
      // As on Android, the promise may never settle.
      await new Promise(() => {})
    }
  }
}
