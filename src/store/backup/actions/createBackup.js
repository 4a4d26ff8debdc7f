import {
  MANIFEST_FILE_NAME,
  checkEntryCount,
  checkManifestSize,
  countEntries,
  encodeManifest
} from '../../../export/backup'
import { getAudioPath } from '../../../tools/audioPaths'
import { CodedError, throwIfAborted } from '../../../tools/errors'
import { createTimestamp } from '../../../tools/timestamps'
import { readDiaryRows } from '../../db/backupQueries'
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

async function listAudioFiles(files, recordings) {
  const directoryEntries = await files.listDirectory(files.documentDirectory)
  const sizes = new Map(directoryEntries.map(entry => [entry.name, entry.sizeBytes]))
  return recordings
    .filter(({ fileName }) => sizes.has(fileName))
    .map(({ fileName }) => ({ fileName, sizeBytes: sizes.get(fileName) }))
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

/** Resolves to the size of the file in bytes. */
async function writeManifest(files, path, manifest, signal) {
  let sizeBytes = 0
  for (const chunk of encodeManifest(manifest)) {
    throwIfAborted(signal)
    sizeBytes += chunk.length
    checkManifestSize(sizeBytes)
    await files.appendBytes(path, chunk)
  }
  return sizeBytes
}

async function verifyArchiveSize(archiver, path, expectedBytes) {
  const sizeBytes = sumSizes(await archiver.listEntries(path))
  if (sizeBytes !== expectedBytes) {
    throw new CodedError('archiveError', `${path} holds ${sizeBytes} of ${expectedBytes} bytes`)
  }
}

async function writeBackup({ archiver, db, files }, { directory, onProgress, signal }) {
  const createdAt = createTimestamp()
  const rows = await db.runTransaction(readDiaryRows)
  const entryCount = countEntries(rows)
  checkEntryCount(entryCount)
  const audioFiles = await listAudioFiles(files, rows.recordings)
  await checkFreeSpace(files, sumSizes(audioFiles) + entryCount * ESTIMATED_BYTES_PER_ENTRY)

  const hashedFiles = await hashAudioFiles(files, audioFiles, { onProgress, signal })
  const manifestPath = `${directory}/${MANIFEST_FILE_NAME}`
  const manifest = { createdAt, ...rows, files: hashedFiles }
  await files.makeDirectory(directory)
  const manifestBytes = await writeManifest(files, manifestPath, manifest, signal)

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
  const missingAudioCount = rows.recordings.length - audioFiles.length
  return { directory, name, path, createdAt, entryCount, missingAudioCount, sizeBytes }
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
