import { CACHE_DIRECTORY, DOCUMENT_DIRECTORY } from '../../dev/device/memoryDisk'
import {
  applyRestore,
  createBackup,
  prepareRestore,
  saveBackup,
  selectBackupState,
  selectRestoreState
} from '../../src/store/backup'
import { upsertNote } from '../../src/store/db/notesTable'
import { insertRecording } from '../../src/store/db/recordingsTable'
import { upsertSetting } from '../../src/store/db/settingsTable'
import { createTestDevice } from '../support/testDevice'
import { createTestServices } from '../support/testServices'
import { launchStore } from '../support/testStore'

export async function insertDiary({ device, services }, diary) {
  const { recordings = [], notes = [], settings = [] } = diary
  await services.db.runTransaction(async transaction => {
    for (const recording of recordings) await insertRecording(transaction, recording)
    for (const note of notes) await upsertNote(transaction, note)
    for (const setting of settings) await upsertSetting(transaction, setting)
  })
  for (const { fileName, audio } of recordings) {
    if (audio) device.disk.write(`${DOCUMENT_DIRECTORY}/${fileName}`, audio)
  }
}

/** Starts a process on `device`. The library mocks act on the most recently started one. */
export async function launchPhone(device, wrapServices = services => services) {
  const { store, services } = await launchStore(device, wrapServices(createTestServices(device)))
  return { device, store, services }
}

/** Resolves to `{ device, store, services }` for a new install that holds `diary`. */
export async function createPhone(diary = {}, wrapServices) {
  const phone = await launchPhone(createTestDevice(), wrapServices)
  await insertDiary(phone, diary)
  return phone
}

export const getBackupState = ({ store }) => selectBackupState(store.getState())
export const getRestoreState = ({ store }) => selectRestoreState(store.getState())
export const listCachedFiles = ({ device }) => device.disk.listFilePaths(CACHE_DIRECTORY)

/** Resolves to the bytes of the saved archive. */
export async function backUp(phone) {
  await phone.store.dispatch(createBackup())
  expect(getBackupState(phone)).toMatchObject({ status: 'ready' })
  await phone.store.dispatch(saveBackup())
  return phone.device.savedDocument.bytes
}

export const createArchive = async diary => backUp(await createPhone(diary))

/** Resolves to the staged backup, or null if the file was refused. */
export function pickArchive({ device, store }, bytes, options) {
  device.pickedDocument = { name: 'renamed', bytes }
  return store.dispatch(prepareRestore(options))
}

/** Picks `bytes` and confirms. Resolves to the final state of the restore. */
export async function restoreArchive(phone, bytes) {
  const stagedBackup = await pickArchive(phone, bytes)
  if (stagedBackup) await phone.store.dispatch(applyRestore(stagedBackup))
  return getRestoreState(phone)
}

/** Every column of every row, and the bytes of every file in the document directory. */
export function snapshotDiary({ device: { database, disk } }) {
  const selectRows = table => database.execute(`SELECT * FROM ${table} ORDER BY 1`).rows
  const readFile = ({ name }) => [
    name,
    Buffer.from(disk.read(`${DOCUMENT_DIRECTORY}/${name}`)).toString('latin1')
  ]
  return {
    recordings: selectRows('recordings'),
    notes: selectRows('notes'),
    settings: selectRows('settings'),
    files: Object.fromEntries(disk.listDirectory(DOCUMENT_DIRECTORY).map(readFile))
  }
}

/**
 * Returns a `wrapServices` function that awaits `beforeCall(name, parameters)` before each call of a
 * storage service, including each statement of a transaction.
 */
export function interceptStorage(beforeCall) {
  const interceptMethods = (serviceName, service) =>
    Object.fromEntries(
      Object.entries(service).map(([methodName, method]) => {
        if (typeof method !== 'function') return [methodName, method]
        const interceptedMethod = async (...parameters) => {
          await beforeCall(`${serviceName}.${methodName}`, parameters)
          return method(...parameters)
        }
        return [methodName, interceptedMethod]
      })
    )

  return ({ archiver, db, files, ...otherServices }) => ({
    ...otherServices,
    archiver: interceptMethods('archiver', archiver),
    files: interceptMethods('files', files),
    db: interceptMethods('db', {
      ...db,
      runTransaction: callback =>
        db.runTransaction(transaction => callback(interceptMethods('transaction', transaction)))
    })
  })
}
