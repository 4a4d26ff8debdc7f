import { open } from '@op-engineering/op-sqlite'

import { CodedError } from '../tools/errors'
import { createSerializedDb } from '../tools/serializedDb'

const DATABASE_NAME = 'earwitness.sqlite'
const SQLITE_FULL = 13

async function runWithCodedErrors(operation) {
  try {
    return await operation()
  } catch (cause) {
    const code = cause.code === SQLITE_FULL ? 'storageFull' : 'databaseError'
    throw new CodedError(code, cause.message, { cause })
  }
}

async function openConnection() {
  const connection = await runWithCodedErrors(() => open({ name: DATABASE_NAME }))
  return {
    execute: (sql, parameters) => runWithCodedErrors(() => connection.execute(sql, parameters))
  }
}

export function createDb() {
  return createSerializedDb(openConnection)
}
