import { createStore, entries, setMany } from 'idb-keyval'
import initSqlJs from 'sql.js'
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url'

import { DOCUMENT_DIRECTORY, createMemoryDisk } from '../device/memoryDisk'
import { createSimulatedDevice } from '../device/simulatedDevice'
import { createSqliteStorage } from '../device/sqliteStorage'
import { getScriptedDbfs } from '../sampleDiary/scriptedLevels'

const DATABASE_KEY = 'database'
const SETTINGS_KEY = 'settings'
const SETTINGS_WRITE_INTERVAL_MS = 100

async function readAsset(relativePath) {
  return new Uint8Array(await (await fetch(`/${relativePath}`)).arrayBuffer())
}

/**
 * Returns `markChanged(key)`, which resolves once the value is stored. Changes made together are
 * written in one transaction.
 */
function createChangeWriter(store, readValue) {
  const changedKeys = new Set()
  let lastWrite = Promise.resolve()

  async function writeChanges() {
    await new Promise(resolve => setTimeout(resolve))
    const changes = [...changedKeys].map(key => [key, readValue(key)])
    changedKeys.clear()
    await setMany(changes, store)
  }

  return key => {
    if (changedKeys.size === 0) lastWrite = lastWrite.then(writeChanges)
    changedKeys.add(key)
    return lastWrite
  }
}

/**
 * A simulated device whose documents, database and settings persist in IndexedDB, so a reload acts
 * as a force-quit. Each scenario has its own storage. `install` runs once; `launch` on every load.
 */
export async function openBrowserDevice(scenarioName, { install, launch }) {
  const store = createStore(`earwitness-${scenarioName}`, 'device')
  const [SQL, storedEntries] = await Promise.all([
    initSqlJs({ locateFile: () => sqlWasmUrl }),
    entries(store)
  ])
  const {
    [DATABASE_KEY]: bytes,
    [SETTINGS_KEY]: settings,
    ...files
  } = Object.fromEntries(storedEntries)

  let markChanged = () => {}
  const disk = createMemoryDisk({
    onChange: path => path.startsWith(DOCUMENT_DIRECTORY) && markChanged(path)
  })
  const database = createSqliteStorage({ SQL, bytes, onCommit: () => markChanged(DATABASE_KEY) })
  const device = createSimulatedDevice({ database, disk, readAsset })

  for (const [path, fileBytes] of Object.entries(files)) if (fileBytes) disk.write(path, fileBytes)
  device.keyValues = new Map(settings?.keyValues)
  device.microphone.getDbfs = getScriptedDbfs
  device.microphone.permission = settings?.permission ?? 'granted'

  // During a transaction there is no export, so the last committed bytes stand.
  let databaseBytes = bytes

  function readValue(key) {
    if (key === DATABASE_KEY) return (databaseBytes = database.exportBytes() ?? databaseBytes)
    if (key === SETTINGS_KEY)
      return { keyValues: device.keyValues, permission: device.microphone.permission }
    return disk.stat(key) && disk.read(key)
  }
  markChanged = createChangeWriter(store, readValue)

  if (!settings) await install?.(device)
  device.flush = () => markChanged(SETTINGS_KEY)
  // The settings have no change event.
  setInterval(device.flush, SETTINGS_WRITE_INTERVAL_MS)
  await launch?.(device)
  return device
}
