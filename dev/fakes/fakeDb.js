import { createSerializedDb } from '../../src/tools/serializedDb'

export function createFakeDb({ database }) {
  return createSerializedDb(async () => {
    database.requireAvailable()
    return { execute: async (sql, parameters) => database.execute(sql, parameters) }
  })
}
