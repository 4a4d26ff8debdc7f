import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'

import { CodedError } from '../../src/tools/errors'
import { CACHE_DIRECTORY, DOCUMENT_DIRECTORY } from '../device/memoryDisk'

export function createFakeFiles({ disk, readAsset }) {
  function requireAbsent(path) {
    if (disk.stat(path)) throw new CodedError('fileExists', `targetPath ${path} exists`)
  }

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    getSize: async path => disk.stat(path)?.sizeBytes ?? null,
    getFreeBytes: async () => disk.getFreeBytes(),
    listDirectory: async path => disk.listDirectory(path),
    makeDirectory: async path => disk.makeDirectory(path),
    readBytes: async (path, start, end) => disk.read(path, start, end),
    appendBytes: async (path, bytes) => disk.append(path, bytes),
    computeSha256: async path => bytesToHex(sha256(disk.read(path))),
    remove: async path => disk.remove(path),
    readAsset,

    async moveFile(sourcePath, targetPath) {
      requireAbsent(targetPath)
      disk.move(sourcePath, targetPath)
    },

    async copyFile(sourcePath, targetPath) {
      requireAbsent(targetPath)
      disk.write(targetPath, disk.read(sourcePath))
    }
  }
}
