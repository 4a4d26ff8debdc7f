// Reads and writes ZIP archives in memory, for the fake archiver and the library mock. An archive
// must be under 4 GB, so only the low 32 bits of a Zip64 value are read.
import { crc32 } from '@exodus/bytes/crc.js'
import { inflateSync, strFromU8, zipSync } from 'fflate'

const CENTRAL_HEADER_SIGNATURE = 0x02014b50
const END_RECORD_SIGNATURE = 0x06054b50
const END_RECORD_BYTES = 22
const ZIP64_MARKER = 0xffffffff
const ZIP64_EXTRA_ID = 1
const STORED_METHOD = 0

const createView = bytes => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)

/** `entries` is an array of `[path, bytes]`. */
export const createZipBytes = entries => zipSync(Object.fromEntries(entries), { level: 0 })

function findCentralDirectory(view) {
  for (let offset = view.byteLength - END_RECORD_BYTES; offset >= 0; offset--) {
    if (view.getUint32(offset, true) !== END_RECORD_SIGNATURE) continue
    const directoryOffset = view.getUint32(offset + 16, true)
    // The Zip64 end record ends with the offset, and its 20-byte locator follows it.
    return directoryOffset === ZIP64_MARKER ? view.getUint32(offset - 28, true) : directoryOffset
  }
  throw new Error('The archive has no end of central directory record')
}

function findZip64Values(view, extraOffset) {
  if (view.getUint16(extraOffset, true) === ZIP64_EXTRA_ID) return extraOffset + 4
  return findZip64Values(view, extraOffset + 4 + view.getUint16(extraOffset + 2, true))
}

/** Reads the three fields of a central header whose values can be in its Zip64 extra field. */
function readEntryExtent(view, offset, extraOffset) {
  let zip64Count = 0
  const readField = fieldOffset => {
    const value = view.getUint32(offset + fieldOffset, true)
    if (value !== ZIP64_MARKER) return value
    return view.getUint32(findZip64Values(view, extraOffset) + 8 * zip64Count++, true)
  }
  return { size: readField(24), compressedSize: readField(20), headerOffset: readField(42) }
}

/** Throws if `archiveBytes` has no central directory. */
export function listZipEntries(archiveBytes) {
  const view = createView(archiveBytes)
  const entries = []
  let offset = findCentralDirectory(view)
  while (view.getUint32(offset, true) === CENTRAL_HEADER_SIGNATURE) {
    const nameEnd = offset + 46 + view.getUint16(offset + 28, true)
    const path = strFromU8(archiveBytes.subarray(offset + 46, nameEnd))
    entries.push({
      path,
      isDirectory: /[/\\]$/.test(path),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      method: view.getUint16(offset + 10, true),
      checksum: view.getUint32(offset + 16, true),
      ...readEntryExtent(view, offset, nameEnd)
    })
    offset = nameEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true)
  }
  return entries
}

/** Returns the contents of an entry of `listZipEntries`, or null if it is damaged. */
export function readZipEntry(archiveBytes, { method, checksum, compressedSize, headerOffset }) {
  try {
    const view = createView(archiveBytes)
    const nameAndExtraBytes =
      view.getUint16(headerOffset + 26, true) + view.getUint16(headerOffset + 28, true)
    const start = headerOffset + 30 + nameAndExtraBytes
    const storedBytes = archiveBytes.subarray(start, start + compressedSize)
    const bytes = method === STORED_METHOD ? storedBytes : inflateSync(storedBytes)
    return crc32(bytes) === checksum ? bytes : null
  } catch {
    return null
  }
}

/** Writes an extracted entry to the simulated disk, creating its parent directories. */
export function writeExtractedFile(disk, path, bytes) {
  disk.makeDirectory(path.slice(0, path.lastIndexOf('/')))
  disk.write(path, bytes)
}
