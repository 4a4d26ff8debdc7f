import { MANIFEST_FILE_NAME, checkEntryCount, createManifestWriter } from '../../../export/backup'
import { getAudioPath } from '../../../tools/audioPaths'
import { CodedError, throwIfAborted } from '../../../tools/errors'
import { isRecordingFileName } from '../../../tools/recordingFileNames'
import { createTimestamp } from '../../../tools/timestamps'
import { countFinishedEntries, visitNotePages, visitRecordingPages } from '../../db/backupQueries'
import { listSettingRows } from '../../db/settingsTable'
import { createFailedState, selectBackupState, setBackupState } from '../backupSlice'
import { throttleProgress } from '../progress'
import { checkFreeSpace, createStagingPath, removeStagingPath } from '../staging'

// A typical entry's rows, in diary.json and again in the archive, and its ZIP headers.
const ESTIMATED_BYTES_PER_ENTRY = 4000
// The share of the progress that hashing takes. Zipping takes the rest.
const HASH_SHARE = 0.3

const sumSizes = items => items.reduce((sum, item) => sum + item.sizeBytes, 0)

function createArchiveName(createdAt) {
  const wallClock = createdAt.slice(0, 16).replace('T', '_').replace(':', '-')
  return `earwitness-backup_${wallClock}.zip`
}

async function listAudioFiles(files) {
  return (await files.listDirectory(files.documentDirectory))
    .filter(({ name }) => isRecordingFileName(name))
    .map(({ name, sizeBytes }) => ({ fileName: name, sizeBytes }))
}

/** Resolves to `{ entryCount, missingAudioCount, audioFiles }` as of the rows that it writes. */
async function writeDiaryRows(transaction, files, writer) {
  const entryCount = await countFinishedEntries(transaction)
  checkEntryCount(entryCount)
  const filesOnDisk = await listAudioFiles(files)
  await checkFreeSpace(files, sumSizes(filesOnDisk) + entryCount * ESTIMATED_BYTES_PER_ENTRY)

  const recordingNames = new Set()
  await writer.writeRows('settings', await listSettingRows(transaction))
  await visitRecordingPages(transaction, recordings => {
    recordings.forEach(recording => recordingNames.add(recording.fileName))
    return writer.writeRows('recordings', recordings)
  })
  await visitNotePages(transaction, notes => writer.writeRows('notes', notes))

  const audioFiles = filesOnDisk.filter(file => recordingNames.has(file.fileName))
  return { entryCount, missingAudioCount: recordingNames.size - audioFiles.length, audioFiles }
}

/** Hashes the files as they are now. A row's own hash can be unset, or predate damage to its file. */
async function hashAudioFiles(files, audioFiles, { onProgress, signal }) {
  const hashedFiles = []
  for (const file of audioFiles) {
    throwIfAborted(signal)
    const sha256 = await files.computeSha256(getAudioPath(files, file.fileName))
    hashedFiles.push({ ...file, sha256 })
    onProgress((HASH_SHARE * hashedFiles.length) / audioFiles.length)
  }
  return hashedFiles
}

async function verifyArchiveSize(archiver, path, expectedBytes) {
  const sizeBytes = sumSizes(await archiver.listEntries(path))
  if (sizeBytes !== expectedBytes) {
    throw new CodedError('archiveError', `${path} holds ${sizeBytes} of ${expectedBytes} bytes`)
  }
}

async function writeBackup({ archiver, db, files }, { directory, onProgress, signal }) {
  const createdAt = createTimestamp()
  const manifestPath = `${directory}/${MANIFEST_FILE_NAME}`
  const writer = createManifestWriter(createdAt, bytes => {
    throwIfAborted(signal)
    return files.appendBytes(manifestPath, bytes)
  })
  await files.makeDirectory(directory)
  const { audioFiles, ...counts } = await db.runTransaction(transaction =>
    writeDiaryRows(transaction, files, writer)
  )
  await writer.writeRows('files', await hashAudioFiles(files, audioFiles, { onProgress, signal }))
  const manifestBytes = await writer.finish()

  const name = createArchiveName(createdAt)
  const path = `${directory}/${name}`
  await archiver.zip({
    sourcePaths: [manifestPath, ...audioFiles.map(file => getAudioPath(files, file.fileName))],
    targetPath: path,
    onProgress: fraction => onProgress(HASH_SHARE + fraction * (1 - HASH_SHARE)),
    signal
  })
  await verifyArchiveSize(archiver, path, manifestBytes + sumSizes(audioFiles))

  const sizeBytes = await files.getSize(path)
  throwIfAborted(signal)
  return { directory, name, path, createdAt, sizeBytes, ...counts }
}

/** Makes the backup's file in a staging directory. The outcome is in `selectBackupState`. */
export function createBackup({ signal } = {}) {
  return async (dispatch, getState, services) => {
    const { audioFileLock, files } = services
    if (!['idle', 'failed'].includes(selectBackupState(getState()).status)) return

    const directory = createStagingPath(files)
    const onProgress = throttleProgress(progress =>
      dispatch(setBackupState({ status: 'running', progress }))
    )
    onProgress(0)
    try {
      const file = await audioFileLock.runShared(() =>
        writeBackup(services, { directory, onProgress, signal })
      )
      dispatch(setBackupState({ status: 'ready', file }))
    } catch (error) {
      await removeStagingPath(files, directory)
      dispatch(setBackupState(createFailedState(error)))
    }
  }
}
