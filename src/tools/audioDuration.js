import { ADTS, Input, MP4, StreamSource, WAVE } from 'mediabunny'

/** Resolves to the duration of a WAV, ADTS or M4A file. Rejects if it has no readable audio. */
export async function readAudioDurationMs({ sizeBytes, readBytes }) {
  const source = new StreamSource({ getSize: () => sizeBytes, read: readBytes })
  const input = new Input({ source, formats: [WAVE, ADTS, MP4] })
  return Math.round((await input.computeDuration()) * 1000)
}
