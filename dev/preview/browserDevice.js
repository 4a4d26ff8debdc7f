import { createStore, entries, setMany } from 'idb-keyval'
import initSqlJs from 'sql.js'
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url'

import { DOCUMENT_DIRECTORY, createMemoryDisk } from '../device/memoryDisk'
import { createSimulatedDevice } from '../device/simulatedDevice'
import { createSqliteStorage } from '../device/sqliteStorage'
import { getScriptedDbfs } from '../sampleDiary/scriptedLevels'

const DATABASE_KEY = 'database'
const SETTINGS_KEY = 'settings'
const SETTINGS_WRITE_INTERVAL_MS = 50

async function readAsset(relativePath) {
  return new Uint8Array(await (await fetch(`/${relativePath}`)).arrayBuffer())
}

/** Returns `markChanged(key)`. Changes are written in one transaction, and one write at a time. */
function createChangeWriter(store, readValue) {
  const changedKeys = new Set()
  let isWriting = false

  async function writeChanges() {
    isWriting = true
    while (changedKeys.size > 0) {
      await new Promise(resolve => setTimeout(resolve))
      const changes = [...changedKeys].map(key => [key, readValue(key)])
      changedKeys.clear()
      await setMany(changes, store)
    }
    isWriting = false
  }

  return key => {
    changedKeys.add(key)
    if (!isWriting) writeChanges()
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
  // The settings have no change event.
  setInterval(() => markChanged(SETTINGS_KEY), SETTINGS_WRITE_INTERVAL_MS)
  await launch?.(device)
  return device
}
