import pLimit from 'p-limit'

/**
 * Builds the Db service on one SQLite connection. A statement joins any transaction that is open on
 * its connection, so every call goes through one queue. Inside `runTransaction`, use only the
 * transaction argument: a call on the Db itself would deadlock.
 *
 * `openConnection()` resolves to `{ execute(sql, parameters) }`, and `execute` resolves to
 * `{ rows, rowsAffected }`.
 */
export function createSerializedDb(openConnection) {
  const enqueue = pLimit(1)
  let connection = null

  const execute = (sql, parameters = []) => connection.execute(sql, parameters)

  async function open() {
    connection ??= await openConnection()
    await execute('PRAGMA foreign_keys = ON')
  }

  async function runTransaction(callback) {
    await execute('BEGIN IMMEDIATE')
    try {
      const result = await callback({ execute })
      await execute('COMMIT')
      return result
    } catch (error) {
      // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK rejects.
      await execute('ROLLBACK').catch(() => {})
      throw error
    }
  }

  return {
    open: () => enqueue(open),
    execute: (sql, parameters) => enqueue(execute, sql, parameters),
    runTransaction: callback => enqueue(runTransaction, callback)
  }
}
