import pLimit from 'p-limit'
import { Platform } from 'react-native'
import ReactNativeBlobUtil from 'react-native-blob-util'

import { CodedError } from '../tools/errors'
import { requireRemovablePath } from '../tools/removablePath'
import { decodeBase64, encodeBase64 } from './base64'
import { getFreeBytes, isStorageFull } from './freeSpace'

const { fs } = ReactNativeBlobUtil

// Ranged reads share one temporary file, so that a killed process leaves at most one behind.
const enqueueRangeRead = pLimit(1)

async function createWriteError(path, byteCount, cause) {
  const code = (await isStorageFull(byteCount)) ? 'storageFull' : 'writeError'
  return new CodedError(code, `Cannot write ${byteCount} bytes to ${path}`, { cause })
}

async function getSize(path) {
  return (await fs.exists(path)) ? (await fs.stat(path)).size : null
}

async function requireSize(path) {
  const sizeBytes = await getSize(path)
  if (sizeBytes === null) throw new CodedError('fileNotFound', `No file at ${path}`)
  return sizeBytes
}

// Android would replace the target.
async function requireAbsent(targetPath) {
  if (await fs.exists(targetPath)) {
    throw new CodedError('fileExists', `targetPath ${targetPath} exists`)
  }
}

async function removeIfPresent(path) {
  if (await fs.exists(path)) await fs.unlink(path)
}

async function readFile(path) {
  return decodeBase64(await fs.readFile(path, 'base64'))
}

/** blob-util has no ranged read, so the range is copied to a temporary file and read from there. */
async function readRange(path, start, end) {
  const slicePath = `${fs.dirs.CacheDir}/slice.tmp`
  try {
    await fs.slice(path, slicePath, start, end)
    const bytes = await readFile(slicePath)
    // iOS resolves `slice` on a full disk.
    if (bytes.length !== end - start) throw new Error(`The slice has ${bytes.length} bytes`)
    return bytes
  } catch (cause) {
    throw await createWriteError(slicePath, end - start, cause)
  } finally {
    await removeIfPresent(slicePath)
  }
}

export function createFiles() {
  const { DocumentDir: documentDirectory, CacheDir: cacheDirectory } = fs.dirs

  return {
    documentDirectory,
    cacheDirectory,
    getSize,
    getFreeBytes,

    async listDirectory(path) {
      if (!(await fs.exists(path))) return []
      // Android returns null for a child that is removed during the listing.
      return (await fs.lstat(path)).filter(Boolean).map(child => ({
        name: child.filename,
        isDirectory: child.type === 'directory',
        sizeBytes: Number(child.size),
        modifiedAtMs: Number(child.lastModified)
      }))
    },

    async makeDirectory(path) {
      try {
        await fs.mkdir(path)
      } catch (cause) {
        if (!(await fs.isDir(path))) throw await createWriteError(path, 0, cause)
      }
    },

    async readBytes(path, start = 0, requestedEnd = Infinity) {
      const sizeBytes = await requireSize(path)
      const end = Math.min(requestedEnd, sizeBytes)
      if (start >= end) return new Uint8Array(0)
      // A file that is being recorded can grow after `sizeBytes` was read.
      if (end - start === sizeBytes) return (await readFile(path)).subarray(0, end)
      return enqueueRangeRead(readRange, path, start, end)
    },

    async appendBytes(path, bytes) {
      try {
        await fs.appendFile(path, encodeBase64(bytes), 'base64')
      } catch (cause) {
        throw await createWriteError(path, bytes.length, cause)
      }
    },

    async moveFile(sourcePath, targetPath) {
      await requireAbsent(targetPath)
      await requireSize(sourcePath)
      await fs.mv(sourcePath, targetPath)
    },

    async copyFile(sourcePath, targetPath) {
      await requireAbsent(targetPath)
      const sizeBytes = await requireSize(sourcePath)
      try {
        await fs.cp(sourcePath, targetPath)
      } catch (cause) {
        await removeIfPresent(targetPath)
        throw await createWriteError(targetPath, sizeBytes, cause)
      }
    },

    async remove(path) {
      requireRemovablePath(path, [documentDirectory, cacheDirectory])
      await removeIfPresent(path)
    },

    async computeSha256(path) {
      await requireSize(path)
      return fs.hash(path, 'sha256')
    },

    readAsset(relativePath) {
      const isAndroid = Platform.OS === 'android'
      return readFile(
        isAndroid ? fs.asset(relativePath) : `${fs.dirs.MainBundleDir}/${relativePath}`
      )
    }
  }
}
