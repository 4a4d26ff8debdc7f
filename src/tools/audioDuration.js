import { SIGNATURE_BYTES, detectFormat } from './audioFormats'
import { withAudioInput } from './audioInput'
import { CodedError } from './errors'
import { readWavDurationSeconds } from './wavDuration'

/** Resolves to 'AAC', 'WAV', 'M4A' or null, from the content of an audio source. */
export async function readAudioFormat({ sizeBytes, readBytes }) {
  return sizeBytes < SIGNATURE_BYTES ? null : detectFormat(await readBytes(0, SIGNATURE_BYTES))
}

/**
 * Resolves to the duration of a WAV, ADTS or M4A file, which may be truncated. Rejects with
 * `unreadableAudio` if the content is invalid, and with `emptyAudio` if it is valid and has no
 * samples. Any other rejection is a failed read.
 *
 * ADTS has no index, so the whole file is read, using about 1.2 MB of memory a minute of audio.
 */
export async function readAudioDurationMs(source) {
  const durationSeconds =
    (await readAudioFormat(source)) === 'WAV'
      ? await readWavDurationSeconds(source)
      : await withAudioInput(source, input => input.computeDuration())
  if (durationSeconds === 0) throw new CodedError('emptyAudio', 'The file has no audio samples')
  return Math.round(durationSeconds * 1000)
}
