import { readFile } from 'node:fs/promises'
import path from 'node:path'
import initSqlJs from 'sql.js'

import { createSimulatedDevice } from '../../dev/device/simulatedDevice'
import { createSqliteStorage } from '../../dev/device/sqliteStorage'

const ASSET_DIRECTORY = path.join(__dirname, '../../assets')

let SQL

// sql.js must initialise under real timers.
beforeAll(async () => {
  SQL = await initSqlJs()
})

async function readAsset(relativePath) {
  return new Uint8Array(await readFile(path.join(ASSET_DIRECTORY, relativePath)))
}

/** A phone with a fresh install, or with the database file `databaseBytes`. */
export function createTestDevice({ databaseBytes } = {}) {
  const database = createSqliteStorage({ SQL, bytes: databaseBytes })
  return createSimulatedDevice({ database, readAsset })
}
