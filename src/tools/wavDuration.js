import { readAscii } from './audioFormats'
import { CodedError } from './errors'

const RIFF_HEADER_BYTES = 12
const CHUNK_HEADER_BYTES = 8
const BYTE_RATE_OFFSET = 8

const readUint32 = (bytes, offset) =>
  new DataView(bytes.buffer, bytes.byteOffset).getUint32(offset, true)

/** Resolves to `{ id, start, end }` for the body of the chunk at `offset`, or null if there is none. */
async function readChunk({ sizeBytes, readBytes }, offset) {
  const start = offset + CHUNK_HEADER_BYTES
  if (start > sizeBytes) return null
  const header = await readBytes(offset, start)
  const id = readAscii(header, 0, 4)
  return /^[\w ]{4}$/.test(id) ? { id, start, end: start + readUint32(header, 4) } : null
}

const readNextChunk = (source, { end }) => readChunk(source, end + (end % 2))

/**
 * The header of an interrupted recording can declare too few or too many bytes. So the samples
 * extend to the end of the file, unless a complete chunk follows their declared end.
 */
async function countDataBytes(source, dataChunk) {
  const nextChunk = await readNextChunk(source, dataChunk)
  const isDeclaredEndValid = nextChunk !== null && nextChunk.end <= source.sizeBytes
  return (isDeclaredEndValid ? dataChunk.end : source.sizeBytes) - dataChunk.start
}

/** Rejects with `unreadableAudio` unless the source has a `fmt ` chunk and then a `data` chunk. */
export async function readWavDurationSeconds(source) {
  let bytesPerSecond = 0
  let chunk = await readChunk(source, RIFF_HEADER_BYTES)
  while (chunk && chunk.id !== 'data') {
    const byteRateStart = chunk.start + BYTE_RATE_OFFSET
    if (chunk.id === 'fmt ' && byteRateStart + 4 <= source.sizeBytes) {
      bytesPerSecond = readUint32(await source.readBytes(byteRateStart, byteRateStart + 4), 0)
    }
    chunk = await readNextChunk(source, chunk)
  }
  if (!chunk || bytesPerSecond === 0) {
    throw new CodedError('unreadableAudio', 'The WAV file has no "fmt " chunk or no "data" chunk')
  }
  return (await countDataBytes(source, chunk)) / bytesPerSecond
}
