// An audio source is `{ sizeBytes, readBytes }`. `readBytes(start, end)` resolves to a Uint8Array.
import { ADTS, CustomSource, Input, MP4 } from 'mediabunny'

import { CodedError } from './errors'

const READ_CACHE_BYTES = 512 * 1024

/**
 * Resolves to the result of `readInput(input)`, where `input` is a mediabunny Input of the ADTS or
 * M4A source. Rejects with `readFailed` if `readBytes` fails, and with `unreadableAudio` if the
 * content is invalid. A CodedError from `readInput` passes through.
 */
export async function withAudioInput({ sizeBytes, readBytes }, readInput) {
  async function read(start, end) {
    try {
      return await readBytes(start, end)
    } catch (cause) {
      throw new CodedError('readFailed', `Cannot read bytes ${start} to ${end}`, { cause })
    }
  }

  const source = new CustomSource({
    getSize: () => sizeBytes,
    read,
    maxCacheSize: READ_CACHE_BYTES,
    // Reads 64 KiB blocks. Each read is a native call, so it also yields to the event loop.
    prefetchProfile: 'fileSystem',
    // A block whose prefetch failed is read again when it is needed.
    handleUnhandledError: () => {}
  })
  const input = new Input({ source, formats: [MP4, ADTS] })
  try {
    return await readInput(input)
  } catch (cause) {
    if (cause instanceof CodedError) throw cause
    throw new CodedError('unreadableAudio', `The file has no readable audio: ${cause.message}`, {
      cause
    })
  } finally {
    input.dispose()
  }
}
