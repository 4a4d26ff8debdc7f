import { CodedError } from '../../src/tools/errors'

export const DOCUMENT_DIRECTORY = '/app/documents'
export const CACHE_DIRECTORY = '/app/cache'

const DEFAULT_CAPACITY_BYTES = 8_000_000_000

const getParentPath = path => path.slice(0, path.lastIndexOf('/'))

/**
 * A synchronous in-memory file system. `onChange(path)` fires after each mutation of `path`.
 * Assign `capacityBytes` to simulate a full disk.
 */
export function createMemoryDisk({ onChange = () => {} } = {}) {
  const files = new Map()
  const directories = new Set(['', '/app', DOCUMENT_DIRECTORY, CACHE_DIRECTORY])
  let usedBytes = 0

  function getFile(path) {
    if (!files.has(path)) throw new CodedError('fileNotFound', `No file at ${path}`)
    return files.get(path)
  }

  function requireParentDirectory(path) {
    if (!directories.has(getParentPath(path))) {
      throw new CodedError('fileNotFound', `No parent directory for ${path}`)
    }
  }

  const disk = {
    capacityBytes: DEFAULT_CAPACITY_BYTES,

    getFreeBytes: () => Math.max(0, disk.capacityBytes - usedBytes),

    setFreeBytes(freeBytes) {
      disk.capacityBytes = usedBytes + freeBytes
    },

    /** Returns `{ name, isDirectory, sizeBytes, modifiedAtMs }`, or null if `path` is absent. */
    stat(path) {
      const isDirectory = directories.has(path)
      if (!isDirectory && !files.has(path)) return null
      const { sizeBytes = 0, modifiedAtMs = 0 } = files.get(path) ?? {}
      return { name: path.split('/').pop(), isDirectory, sizeBytes, modifiedAtMs }
    },

    listDirectory: path =>
      [...directories, ...files.keys()]
        .filter(childPath => childPath !== path && getParentPath(childPath) === path)
        .map(disk.stat),

    /** Returns the paths of all files below `path`, at any depth. */
    listFilePaths: path => [...files.keys()].filter(filePath => filePath.startsWith(`${path}/`)),

    makeDirectory(path) {
      if (directories.has(path)) return
      disk.makeDirectory(getParentPath(path))
      directories.add(path)
    },

    read(path, start = 0, end = Infinity) {
      const { buffer, sizeBytes } = getFile(path)
      return buffer.slice(start, Math.min(end, sizeBytes))
    },

    /** Creates the file if it is absent. On a full disk, writes the bytes that fit and throws. */
    writeAt(path, offset, bytes) {
      requireParentDirectory(path)
      const file = files.get(path) ?? { buffer: new Uint8Array(0), sizeBytes: 0 }
      const end = Math.min(offset + bytes.length, file.sizeBytes + disk.getFreeBytes())
      if (end > file.buffer.length) {
        const grownBuffer = new Uint8Array(Math.max(end, file.buffer.length * 2))
        grownBuffer.set(file.buffer)
        file.buffer = grownBuffer
      }
      file.buffer.set(bytes.subarray(0, end - offset), offset)
      usedBytes += Math.max(0, end - file.sizeBytes)
      file.sizeBytes = Math.max(file.sizeBytes, end)
      file.modifiedAtMs = Date.now()
      files.set(path, file)
      onChange(path)
      if (end < offset + bytes.length) throw new CodedError('storageFull', `No space for ${path}`)
    },

    append: (path, bytes) => disk.writeAt(path, files.get(path)?.sizeBytes ?? 0, bytes),

    /** Creates or replaces the file. */
    write(path, bytes) {
      disk.remove(path)
      disk.append(path, bytes)
    },

    /** Renames a file, replacing any file at `targetPath`. */
    move(sourcePath, targetPath) {
      const file = getFile(sourcePath)
      requireParentDirectory(targetPath)
      disk.remove(targetPath)
      files.delete(sourcePath)
      files.set(targetPath, file)
      onChange(sourcePath)
      onChange(targetPath)
    },

    /** Removes a file, or a directory with its contents. An absent `path` is not an error. */
    remove(path) {
      if (directories.has(path)) {
        disk.listDirectory(path).forEach(({ name }) => disk.remove(`${path}/${name}`))
        directories.delete(path)
      } else if (files.has(path)) {
        usedBytes -= files.get(path).sizeBytes
        files.delete(path)
        onChange(path)
      }
    }
  }
  return disk
}
