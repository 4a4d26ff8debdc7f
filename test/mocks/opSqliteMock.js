import { getMockDevice } from './mockDevice'

const SQLITE_ERROR = 1
const SQLITE_FULL = 13
const SQLITE_CANTOPEN = 14

const createError = (code, message) => Object.assign(new Error(`[op-sqlite] ${message}`), { code })

export function open() {
  const { database } = getMockDevice()
  if (database.isUnavailable) throw createError(SQLITE_CANTOPEN, 'unable to open database file')
  database.execute('PRAGMA foreign_keys = OFF')

  return {
    async execute(sql, parameters) {
      try {
        return database.execute(sql, parameters)
      } catch (error) {
        throw createError(error.code === 'storageFull' ? SQLITE_FULL : SQLITE_ERROR, error.message)
      }
    }
  }
}
