import { HOUR_MS, createTimestamp } from '../../src/tools/timestamps'
import { createAdtsFrames } from '../device/audioBytes'
import { createSampleEntries } from './sampleEntries'
import { getJitter } from './scriptedLevels'

const ENTRY_INTERVAL_MS = 2 * HOUR_MS
const FRAMES_PER_TWO_SECONDS = 86
const SMALLEST_FRAME_BYTES = 13

/** Two seconds of silent ADTS in 1.5 kB. `index` goes in a frame's padding, to make the hash unique. */
export function createUniqueAudio(index) {
  const bytes = createAdtsFrames(FRAMES_PER_TWO_SECONDS, SMALLEST_FRAME_BYTES + 4)
  new DataView(bytes.buffer).setUint32(SMALLEST_FRAME_BYTES, index)
  return bytes
}

/** `count` entries, about one every two hours up to now, with very small audio files. */
export function createLargeDiaryEntries(count) {
  const notes = createSampleEntries().map(({ note: { noiseStart, noiseEnd, ...note } }) => note)
  return Array.from({ length: count }, (_, index) => {
    const startedAtMs = Date.now() - (index + 0.5 + getJitter(index) / 2) * ENTRY_INTERVAL_MS
    const recording = {
      bytes: createUniqueAudio(index),
      durationMs: 2000,
      peakLevel: 50 + (index % 60)
    }
    return {
      startedAt: createTimestamp(Math.round(startedAtMs)),
      recording: index % 5 === 4 ? undefined : recording,
      note: {
        ...notes[index % notes.length],
        noiseEnd: createTimestamp(Math.round(startedAtMs + HOUR_MS / 4))
      }
    }
  })
}
