import { HOUR_MS } from './timestamps'

export const SAMPLE_RATE = 44100
export const CHANNEL_COUNT = 1

const AAC_BYTES_PER_SECOND = 128_000 / 8

// `headerBytes` is the size of the largest file that cannot contain a sample.
export const AUDIO_FORMATS = {
  AAC: { bytesPerSecond: AAC_BYTES_PER_SECOND, headerBytes: 7, maxDurationMs: 10 * HOUR_MS },
  M4A: { bytesPerSecond: AAC_BYTES_PER_SECOND, headerBytes: 8, maxDurationMs: 10 * HOUR_MS },
  WAV: { bytesPerSecond: SAMPLE_RATE * 2, headerBytes: 44, maxDurationMs: 6 * HOUR_MS }
}

/** The duration of `sizeBytes` of audio at the nominal bit rate of `format`. */
export function estimateDurationMs(sizeBytes, format) {
  return Math.round((sizeBytes / AUDIO_FORMATS[format].bytesPerSecond) * 1000)
}

/** Returns `fileName` with the extension of `format`. */
export function replaceExtension(fileName, format) {
  return fileName.replace(/\.[^.]+$/, `.${format.toLowerCase()}`)
}

export const SIGNATURE_BYTES = 8

export const readAscii = (bytes, start, end) => String.fromCharCode(...bytes.subarray(start, end))

/** Returns the format that the first SIGNATURE_BYTES of a file indicate, or null. */
export function detectFormat(bytes) {
  if (bytes[0] === 0xff && (bytes[1] & 0xf6) === 0xf0) return 'AAC'
  if (readAscii(bytes, 0, 4) === 'RIFF') return 'WAV'
  return readAscii(bytes, 4, 8) === 'ftyp' ? 'M4A' : null
}
