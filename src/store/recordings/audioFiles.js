import { readAudioDurationMs } from '../../tools/audioDuration'
import { AUDIO_FORMATS, estimateDurationMs } from '../../tools/audioFormats'
import { getAudioPath } from '../../tools/audioPaths'
import { HOUR_MS } from '../../tools/timestamps'

export const MIN_DURATION_MS = 1000
export const MIN_FREE_BYTES = 10_000_000

// Parsing ADTS uses memory in proportion to its duration. The margin admits a recording that the
// 2 h auto-stop ended.
export const MAX_PARSED_ADTS_MS = 2 * HOUR_MS + 10_000

// ADTS headers and the encoder's rate control make a file larger than its nominal bit rate implies.
const MAX_SIZE_RATIO = 1.5

/** Resolves to the audio source of the file at `path`, or null if it is absent. */
export async function openAudioSource(files, path) {
  const sizeBytes = await files.getSize(path)
  if (sizeBytes === null) return null
  return { sizeBytes, readBytes: (start, end) => files.readBytes(path, start, end) }
}

export function openRecordingSource(files, { fileName }) {
  return openAudioSource(files, getAudioPath(files, fileName))
}

function isLargerThan(maxDurationMs, sizeBytes, format) {
  return estimateDurationMs(sizeBytes, format) > maxDurationMs * MAX_SIZE_RATIO
}

/**
 * Resolves to the duration of the recording's audio. For ADTS longer than `maxParsedMs` that is the
 * duration that the recorder last reported. Rejects if the file cannot be read.
 */
export async function measureDurationMs(recording, source, maxParsedMs) {
  const { format, durationMs } = recording
  const { sizeBytes } = source
  if (sizeBytes <= AUDIO_FORMATS[format].headerBytes) return 0
  if (
    format === 'AAC' &&
    (durationMs > maxParsedMs || isLargerThan(maxParsedMs, sizeBytes, format))
  ) {
    return durationMs || estimateDurationMs(sizeBytes, format)
  }
  try {
    return await readAudioDurationMs(source)
  } catch (error) {
    if (error.code === 'emptyAudio') return 0
    throw error
  }
}

/** A large file with a short duration is damaged, not short, so it must not be discarded. */
export function isTooShort({ format, durationMs, sizeBytes }) {
  return durationMs < MIN_DURATION_MS && !isLargerThan(MIN_DURATION_MS, sizeBytes, format)
}
