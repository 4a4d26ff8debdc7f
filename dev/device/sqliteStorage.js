import { CodedError } from '../../src/tools/errors'

/**
 * The device's database file, on sql.js. `SQL` is the initialised sql.js module, and `bytes` an
 * earlier export. `onCommit()` fires after each write that is not part of an open transaction.
 * Assign `isUnavailable` to make opening fail. `PRAGMA max_page_count` simulates a full disk.
 */
export function createSqliteStorage({ SQL, bytes, onCommit = () => {} }) {
  const database = new SQL.Database(bytes)
  let isInTransaction = false

  function readRows(sql, parameters) {
    if (parameters.some(value => value instanceof Date)) {
      throw new TypeError('A Date is not a valid SQL parameter')
    }
    let statement
    try {
      statement = database.prepare(sql, parameters)
      const rows = []
      while (statement.step()) rows.push(statement.getAsObject())
      return rows
    } catch (cause) {
      // sql.js throws a string for a parameter that it cannot bind.
      const message = cause.message ?? cause
      const code = message === 'database or disk is full' ? 'storageFull' : 'databaseError'
      throw new CodedError(code, message, { cause })
    } finally {
      statement?.free()
    }
  }

  const storage = {
    isUnavailable: false,

    requireAvailable() {
      if (storage.isUnavailable) throw new CodedError('databaseError', 'Cannot open the database')
    },

    execute(sql, parameters = []) {
      const keyword = sql.trimStart().split(/\s/, 1)[0].toUpperCase()
      if (keyword === 'ROLLBACK') isInTransaction = false
      const rows = readRows(sql, parameters)
      const rowsAffected = database.getRowsModified()
      if (keyword === 'BEGIN') isInTransaction = true
      if (keyword === 'COMMIT') isInTransaction = false
      if (keyword !== 'SELECT' && !isInTransaction) onCommit()
      return { rows, rowsAffected }
    },

    /** Discards an open transaction, as the death of the process does. */
    rollBack() {
      if (isInTransaction) storage.execute('ROLLBACK')
    },

    /** Returns the file's bytes, or null during a transaction, which an export would abort. */
    exportBytes() {
      if (isInTransaction) return null
      const exportedBytes = database.export()
      // An export reopens the connection, which resets its PRAGMAs.
      database.run('PRAGMA foreign_keys = ON')
      return exportedBytes
    },

    close: () => database.close()
  }
  return storage
}
