import pLimit from 'p-limit'
import { Platform } from 'react-native'
import {
  NO_COMPRESSION,
  cancel,
  listContents,
  subscribe,
  unzip,
  zip
} from 'react-native-zip-archive'

import { CodedError, throwIfAborted } from '../tools/errors'
import { createFiles } from './files'
import { isStorageFull } from './freeSpace'

// The library compares every entry with every selected path, so a selection must stay small.
const MAX_SELECTION_SIZE = 256
// Android names the errno. iOS has one message for any failed write of an extracted file.
const STORAGE_FULL_MESSAGE = /ENOSPC|failed to write extracted file/

/**
 * Runs a library call, which `signal` cancels. The library's own `signal` option rejects while
 * native code is still writing, so the output could not be removed safely.
 */
async function runOperation(startOperation, { onProgress, signal }) {
  throwIfAborted(signal)
  // The library also emits 0 after a failure.
  const subscription = subscribe(({ progress }) => progress > 0 && onProgress?.(progress))
  signal?.addEventListener('abort', cancel)
  try {
    await startOperation()
  } catch (error) {
    throwIfAborted(signal)
    const code = STORAGE_FULL_MESSAGE.test(error.message) ? 'storageFull' : 'archiveError'
    throw new CodedError(code, error.message, { cause: error })
  } finally {
    signal?.removeEventListener('abort', cancel)
    subscription.remove()
  }
  throwIfAborted(signal)
}

async function listEntries(archivePath) {
  try {
    const entries = await listContents(archivePath)
    return entries
      .filter(entry => !entry.isDirectory)
      .map(({ path, size, isEncrypted }) => ({ path, sizeBytes: size, isEncrypted }))
  } catch (error) {
    throw new CodedError('archiveError', `Cannot list ${archivePath}`, { cause: error })
  }
}

/** Resolves to false if an entry is damaged, which makes the library abandon all later entries. */
async function tryUnzip({ archivePath, targetDirectory, entries, onProgress, signal }) {
  try {
    const startOperation = () => unzip(archivePath, targetDirectory, { entries })
    await runOperation(startOperation, { onProgress, signal })
    return true
  } catch (error) {
    if (error.code !== 'archiveError') throw error
    return false
  }
}

/** Resolves to those of `entries` that were extracted. Bisects to find the damaged ones. */
async function unzipSelection(request, entries) {
  if (await tryUnzip({ ...request, entries })) return entries
  if (entries.length === 1) return []
  const middleIndex = Math.ceil(entries.length / 2)
  return [
    ...(await unzipSelection(request, entries.slice(0, middleIndex))),
    ...(await unzipSelection(request, entries.slice(middleIndex)))
  ]
}

async function unzipIntactEntries({ entryPaths, onProgress, ...request }) {
  if (entryPaths.length === 0) return []
  const entries = entryPaths.length > MAX_SELECTION_SIZE ? undefined : entryPaths
  if (await tryUnzip({ ...request, entries, onProgress })) return entryPaths

  const intactPaths = []
  for (let index = 0; index < entryPaths.length; index += MAX_SELECTION_SIZE) {
    const selection = entryPaths.slice(index, index + MAX_SELECTION_SIZE)
    intactPaths.push(...(await unzipSelection(request, selection)))
    onProgress?.((index + selection.length) / entryPaths.length)
  }
  return intactPaths
}

async function extract(request) {
  // Some Windows tools separate directories with a backslash. iOS keeps it in the file's name.
  const getOutputPath = entryPath =>
    `${request.targetDirectory}/${Platform.OS === 'android' ? entryPath.replaceAll('\\', '/') : entryPath}`
  const intactPaths = await unzipIntactEntries(request)
  return new Map(intactPaths.map(entryPath => [entryPath, getOutputPath(entryPath)]))
}

export function createArchiver() {
  const files = createFiles()
  // The library has one cancellation flag and one progress event for all of its operations.
  const enqueue = pLimit(1)

  async function zipFiles({ sourcePaths, targetPath, onProgress, signal }) {
    try {
      const startOperation = () => zip(sourcePaths, targetPath, NO_COMPRESSION)
      await runOperation(startOperation, { onProgress, signal })
    } catch (error) {
      // iOS gives no cause for a failed zip.
      const isDiskFull = await isStorageFull()
      await files.remove(targetPath)
      if (error.code !== 'archiveError' || !isDiskFull) throw error
      throw new CodedError('storageFull', `No space for ${targetPath}`, { cause: error })
    }
  }

  return {
    zip: request => enqueue(zipFiles, request),
    listEntries: archivePath => enqueue(listEntries, archivePath),
    extract: request => enqueue(extract, request)
  }
}
