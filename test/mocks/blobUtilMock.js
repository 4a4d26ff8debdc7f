import { createHash } from 'node:crypto'
import { Platform } from 'react-native'

import { CACHE_DIRECTORY, DOCUMENT_DIRECTORY } from '../../dev/device/memoryDisk'
import { getMockDevice } from './mockDevice'

const isAndroid = Platform.OS === 'android'
const MAIN_BUNDLE_DIRECTORY = '/bundle/Earwitness.app'
// iOS cannot resolve an asset in a subdirectory, and Android's MainBundleDir holds no assets.
const ASSET_PREFIX = isAndroid ? 'bundle-assets://' : `${MAIN_BUNDLE_DIRECTORY}/`

const getDisk = () => getMockDevice().disk
const createError = (code, message) => Object.assign(new Error(message), { code })

/** The library has no code for a full disk, or for most other failures. */
function runDiskOperation(operation) {
  try {
    return operation(getDisk())
  } catch (error) {
    throw createError('EUNSPECIFIED', error.message)
  }
}

function readExistingFile(path, start, end) {
  if (!getDisk().stat(path)) throw createError('ENOENT', `No such file '${path}'`)
  return getDisk().read(path, start, end)
}

function requireAbsentOnIos(path) {
  if (!isAndroid && getDisk().stat(path)) throw createError('EUNSPECIFIED', `'${path}' exists`)
}

function formatStat({ name, isDirectory, sizeBytes, modifiedAtMs }) {
  return {
    filename: name,
    type: isDirectory ? 'directory' : 'file',
    size: String(sizeBytes),
    lastModified: isAndroid ? String(modifiedAtMs) : Math.floor(modifiedAtMs / 1000) * 1000
  }
}

const fs = {
  dirs: {
    DocumentDir: DOCUMENT_DIRECTORY,
    CacheDir: CACHE_DIRECTORY,
    MainBundleDir: MAIN_BUNDLE_DIRECTORY
  },

  asset: path => `bundle-assets://${path}`,
  exists: async path => getDisk().stat(path) !== null,
  isDir: async path => getDisk().stat(path)?.isDirectory ?? false,
  hash: async (path, algorithm) =>
    createHash(algorithm).update(readExistingFile(path)).digest('hex'),

  async df() {
    const freeBytes = getDisk().getFreeBytes()
    return isAndroid ? { internal_free: String(freeBytes) } : { free: freeBytes }
  },

  async stat(path) {
    const entry = getDisk().stat(path)
    if (!entry) throw new Error(`failed to stat path \`${path}\``)
    const stat = formatStat(entry)
    return { ...stat, size: Number(stat.size), lastModified: Number(stat.lastModified) }
  },

  async lstat(path) {
    const entry = getDisk().stat(path)
    if (!entry) throw createError('EUNSPECIFIED', `failed to lstat path \`${path}\``)
    return (entry.isDirectory ? getDisk().listDirectory(path) : [entry]).map(formatStat)
  },

  async mkdir(path) {
    if (getDisk().stat(path)) throw createError('EEXIST', `'${path}' already exists`)
    runDiskOperation(disk => disk.makeDirectory(path))
  },

  async readFile(path, encoding) {
    const bytes = path.startsWith(ASSET_PREFIX)
      ? await getMockDevice().readAsset(path.slice(ASSET_PREFIX.length))
      : readExistingFile(path)
    return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString(encoding)
  },

  async appendFile(path, data, encoding) {
    runDiskOperation(disk => {
      disk.makeDirectory(path.slice(0, path.lastIndexOf('/')))
      disk.append(path, Buffer.from(data, encoding))
    })
  },

  async slice(sourcePath, targetPath, start, end) {
    const bytes = readExistingFile(sourcePath, start, end)
    try {
      runDiskOperation(disk => disk.write(targetPath, bytes))
    } catch (error) {
      // iOS ignores the result of its writes.
      if (isAndroid) throw error
    }
  },

  async cp(sourcePath, targetPath) {
    requireAbsentOnIos(targetPath)
    runDiskOperation(disk => disk.write(targetPath, disk.read(sourcePath)))
  },

  async mv(sourcePath, targetPath) {
    requireAbsentOnIos(targetPath)
    runDiskOperation(disk => disk.move(sourcePath, targetPath))
  },

  async unlink(path) {
    if (isAndroid && !getDisk().stat(path)) {
      throw createError('EUNSPECIFIED', `Failed to delete '${path}'`)
    }
    // A trailing slash names the directory itself.
    runDiskOperation(disk => disk.remove(path.replace(/\/$/, '')))
  }
}

export default { fs }
