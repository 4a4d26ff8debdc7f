// react-native-zip-archive 9.5.1 with its patch: RNZipArchiveModule.java on zip4j, and
// RNZipArchive.mm on minizip.
import { Platform } from 'react-native'

import {
  createZipBytes,
  listZipEntries,
  readZipEntry,
  writeExtractedFile
} from '../../dev/fakes/zipBytes'
import { createEmitter } from '../../src/tools/emitter'
import { defineProcessState } from './mockDevice'

const isAndroid = Platform.OS === 'android'

const getState = defineProcessState(({ disk }) => ({
  disk,
  isCancelled: false,
  progressEmitter: createEmitter()
}))

const createError = (code, message) => Object.assign(new Error(message), { code })

/** Every operation resets the one cancellation flag, then runs on a worker thread. */
async function beginOperation() {
  const state = getState()
  state.isCancelled = false
  await Promise.resolve()
  return {
    disk: state.disk,
    emitProgress: async progress => state.progressEmitter.emit({ progress }),
    throwIfCancelled() {
      if (state.isCancelled) throw createError('ERR_CANCELLED', 'Operation cancelled')
    }
  }
}

function openArchive(disk, archivePath) {
  try {
    const bytes = disk.read(archivePath)
    return { bytes, entries: listZipEntries(bytes) }
  } catch {
    throw isAndroid
      ? createError('ERR_CORRUPT_ARCHIVE', 'Zip headers not found. Probably not a zip file')
      : createError('ERR_FILE_NOT_FOUND', 'failed to open zip file')
  }
}

export const NO_COMPRESSION = 0

export async function cancel() {
  getState().isCancelled = true
}

export const subscribe = listener => ({ remove: getState().progressEmitter.addListener(listener) })

/** A failure or a cancellation leaves a partial archive. */
export async function zip(sourcePaths, targetPath) {
  const { disk, emitProgress, throwIfCancelled } = await beginOperation()
  const entries = []
  disk.write(targetPath, new Uint8Array(0))
  await emitProgress(0)
  for (const [index, path] of sourcePaths.entries()) {
    throwIfCancelled()
    if (!disk.stat(path)) {
      throw isAndroid
        ? createError('ERR_FILE_NOT_FOUND', `${path}: open failed: ENOENT`)
        : createError('ERR_ZIP', 'unable to zip')
    }
    entries.push([disk.stat(path).name, disk.read(path)])
    await emitProgress((index + 1) / sourcePaths.length)
  }
  try {
    disk.write(targetPath, createZipBytes(entries))
  } catch {
    const message = isAndroid ? 'write failed: ENOSPC (No space left on device)' : 'unable to zip'
    throw createError('ERR_ZIP', message)
  }
  await emitProgress(1)
  return targetPath
}

export async function listContents(archivePath) {
  const { disk } = await beginOperation()
  return openArchive(disk, archivePath).entries.map(
    ({ path, size, compressedSize, isDirectory, isEncrypted }) => ({
      path,
      size,
      compressedSize,
      isDirectory,
      isEncrypted
    })
  )
}

function extractEntry(disk, archiveBytes, entry, targetDirectory) {
  if (entry.path.split('/').includes('..')) {
    throw createError('ERR_UNSAFE_PATH', 'Found Zip Path Traversal Vulnerability')
  }
  const bytes = readZipEntry(archiveBytes, entry)
  if (!bytes) {
    throw isAndroid
      ? createError('ERR_UNZIP', 'Reached end of entry, but crc verification failed')
      : createError('ERR_CORRUPT_ARCHIVE', 'failed to extract zip entry')
  }
  const path = `${targetDirectory}/${isAndroid ? entry.path.replaceAll('\\', '/') : entry.path}`
  try {
    writeExtractedFile(disk, path, bytes)
  } catch {
    if (!isAndroid) throw createError('ERR_UNZIP', 'failed to write extracted file')
    disk.remove(path)
    throw createError('ERR_UNZIP', 'write failed: ENOSPC (No space left on device)')
  }
}

/** Stops at the first entry that fails. */
export async function unzip(archivePath, targetDirectory, { entries: selection } = {}) {
  if (selection?.length === 0) throw createError('ERR_INVALID_ARGS', 'entries is empty')
  const { disk, emitProgress, throwIfCancelled } = await beginOperation()
  const archive = openArchive(disk, archivePath)
  const entries = archive.entries
    .filter(entry => !entry.isDirectory && (isAndroid || !entry.path.startsWith('__MACOSX/')))
    .filter(entry => !selection || selection.includes(entry.path))
  if (selection && entries.length === 0) {
    throw createError('ERR_INVALID_ARGS', 'None of the requested entries were found in the archive')
  }

  const totalBytes = entries.reduce((sum, entry) => sum + entry.size, 0) || 1
  let extractedBytes = 0
  await emitProgress(0)
  for (const entry of entries) {
    throwIfCancelled()
    extractEntry(disk, archive.bytes, entry, targetDirectory)
    extractedBytes += entry.size
    await emitProgress(extractedBytes / totalBytes)
  }
  await emitProgress(1)
  return targetDirectory
}
