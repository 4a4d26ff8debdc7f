import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'

import { CodedError } from '../../src/tools/errors'
import { requireRemovablePath } from '../../src/tools/removablePath'
import { CACHE_DIRECTORY, DOCUMENT_DIRECTORY } from '../device/memoryDisk'

export function createFakeFiles({ disk, readAsset }) {
  function requireAbsent(path) {
    if (disk.stat(path)) throw new CodedError('fileExists', `targetPath ${path} exists`)
  }

  function requireFreeBytes(byteCount) {
    if (disk.getFreeBytes() < byteCount) {
      throw new CodedError('storageFull', `No space for ${byteCount} bytes`)
    }
  }

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    getSize: async path => disk.stat(path)?.sizeBytes ?? null,
    getFreeBytes: async () => disk.getFreeBytes(),
    listDirectory: async path => disk.listDirectory(path),
    makeDirectory: async path => disk.makeDirectory(path),
    appendBytes: async (path, bytes) => disk.append(path, bytes),
    computeSha256: async path => bytesToHex(sha256(disk.read(path))),
    readAsset,

    async readBytes(path, start, end) {
      const bytes = disk.read(path, start, end)
      // A phone reads part of a file through a temporary copy.
      if (bytes.length < disk.stat(path).sizeBytes) requireFreeBytes(bytes.length)
      return bytes
    },

    async remove(path) {
      requireRemovablePath(path, [DOCUMENT_DIRECTORY, CACHE_DIRECTORY])
      disk.remove(path)
    },

    async moveFile(sourcePath, targetPath) {
      requireAbsent(targetPath)
      disk.move(sourcePath, targetPath)
    },

    async copyFile(sourcePath, targetPath) {
      requireAbsent(targetPath)
      const bytes = disk.read(sourcePath)
      requireFreeBytes(bytes.length)
      disk.write(targetPath, bytes)
    }
  }
}
