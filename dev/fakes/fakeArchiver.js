import { CodedError, throwIfAborted } from '../../src/tools/errors'
import { createZipBytes, listZipEntries, readZipEntry, writeExtractedFile } from './zipBytes'

export function createFakeArchiver({ disk }) {
  /** Calls `visit` for each item, and lets the caller abort between items. */
  async function visitEach(items, visit, { onProgress, signal }) {
    throwIfAborted(signal)
    for (const [index, item] of items.entries()) {
      visit(item)
      await onProgress?.((index + 1) / items.length)
      throwIfAborted(signal)
    }
  }

  function readArchive(archivePath) {
    try {
      const bytes = disk.read(archivePath)
      return { bytes, entries: listZipEntries(bytes).filter(entry => !entry.isDirectory) }
    } catch (error) {
      throw new CodedError('archiveError', `Cannot list ${archivePath}`, { cause: error })
    }
  }

  return {
    async zip({ sourcePaths, targetPath, ...options }) {
      const entries = []
      const addEntry = path => entries.push([path.split('/').pop(), disk.read(path)])
      try {
        await visitEach(sourcePaths, addEntry, options)
        disk.write(targetPath, createZipBytes(entries))
      } catch (error) {
        disk.remove(targetPath)
        throw error.code === 'fileNotFound' ? new CodedError('archiveError', error.message) : error
      }
    },

    listEntries: async archivePath =>
      readArchive(archivePath).entries.map(({ path, size, isEncrypted }) => ({
        path,
        sizeBytes: size,
        isEncrypted
      })),

    async extract({ archivePath, targetDirectory, entryPaths, ...options }) {
      const { bytes, entries } = readArchive(archivePath)
      const selectedPaths = new Set(entryPaths)
      const outputPaths = new Map()

      function extractEntry(entry) {
        const entryBytes = readZipEntry(bytes, entry)
        if (!entryBytes) return
        const outputPath = `${targetDirectory}/${entry.path}`
        writeExtractedFile(disk, outputPath, entryBytes)
        outputPaths.set(entry.path, outputPath)
      }

      const selectedEntries = entries.filter(entry => selectedPaths.has(entry.path))
      await visitEach(selectedEntries, extractEntry, options)
      return outputPaths
    }
  }
}
