const SAMPLE_RATE = 44100
const ADTS_HEADER_BYTES = 7
const AAC_SAMPLES_PER_FRAME = 1024
// The average frame size at 128 kbit/s.
const ADTS_FRAME_BYTES = 372
// One silent AAC-LC mono frame.
export const SILENT_AAC_PAYLOAD = [0x00, 0xc8, 0x00, 0x80, 0x23, 0x80]

export const WAV_HEADER_BYTES = 44

export function createWavHeader(dataBytes) {
  const header = new Uint8Array(WAV_HEADER_BYTES)
  const view = new DataView(header.buffer)
  header.set(new TextEncoder().encode('RIFF....WAVEfmt ....................data'))
  view.setUint32(4, dataBytes + 36, true)
  view.setUint32(16, 16, true)
  view.setUint16(20, 1, true)
  view.setUint16(22, 1, true)
  view.setUint32(24, SAMPLE_RATE, true)
  view.setUint32(28, SAMPLE_RATE * 2, true)
  view.setUint16(32, 2, true)
  view.setUint16(34, 16, true)
  view.setUint32(40, dataBytes, true)
  return header
}

/** 16-bit PCM of a square wave, whose peak and RMS both equal `dbfs`. */
export function createPcmBytes({ durationMs, dbfs }) {
  const amplitude = Math.min(32767, Math.round(32768 * 10 ** (dbfs / 20)))
  const samples = new Int16Array(Math.round((durationMs * SAMPLE_RATE) / 1000))
  for (let index = 0; index < samples.length; index++) {
    samples[index] = index & 128 ? amplitude : -amplitude
  }
  return new Uint8Array(samples.buffer)
}

export function createWavFile({ durationMs, dbfs = -30 }) {
  const pcmBytes = createPcmBytes({ durationMs, dbfs })
  const file = new Uint8Array(WAV_HEADER_BYTES + pcmBytes.length)
  file.set(createWavHeader(pcmBytes.length))
  file.set(pcmBytes, WAV_HEADER_BYTES)
  return file
}

export function countAdtsFrames(durationMs) {
  return Math.round((durationMs * SAMPLE_RATE) / 1000 / AAC_SAMPLES_PER_FRAME)
}

/** Silent 44.1 kHz mono ADTS frames, zero-padded to `frameBytes` (at least 13). */
export function createAdtsFrames(frameCount, frameBytes = ADTS_FRAME_BYTES) {
  const lengthField = [frameBytes >> 3, ((frameBytes & 7) << 5) | 0x1f]
  const header = [0xff, 0xf1, 0x50, 0x40, ...lengthField, 0xfc]
  const frames = new Uint8Array(frameCount * frameBytes)
  for (let offset = 0; offset < frames.length; offset += frameBytes) {
    frames.set(header, offset)
    frames.set(SILENT_AAC_PAYLOAD, offset + ADTS_HEADER_BYTES)
  }
  return frames
}

export function createAdtsFile({ durationMs }) {
  return createAdtsFrames(countAdtsFrames(durationMs))
}
