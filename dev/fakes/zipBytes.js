// Reads and writes ZIP archives in memory, for the fake archiver and the library mock. It has no
// Zip64 support, so an archive must be under 4 GB.
import { crc32 } from '@exodus/bytes/crc.js'
import { inflateSync, strFromU8, zipSync } from 'fflate'

const CENTRAL_HEADER_SIGNATURE = 0x02014b50
const END_RECORD_SIGNATURE = 0x06054b50
const END_RECORD_BYTES = 22
const STORED_METHOD = 0

const createView = bytes => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)

/** `entries` is an array of `[path, bytes]`. */
export const createZipBytes = entries => zipSync(Object.fromEntries(entries), { level: 0 })

function findCentralDirectory(view) {
  for (let offset = view.byteLength - END_RECORD_BYTES; offset >= 0; offset--) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      return view.getUint32(offset + 16, true)
    }
  }
  throw new Error('The archive has no end of central directory record')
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
      compressedSize: view.getUint32(offset + 20, true),
      size: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true)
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
