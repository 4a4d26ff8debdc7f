import { EMPTY_NOTE_VALUES } from '../../src/tools/noteValues'
import { createRecordingFileName } from '../../src/tools/recordingFileNames'
import { addElapsedMs, getLocalDate } from '../../src/tools/timestamps'

/** A complete row of a saved recording. `fields` has at least `id` and `startedAt`. */
export function buildRecordingRow(fields) {
  const { startedAt, format = 'M4A', durationMs = 192_000 } = fields
  return {
    fileName: createRecordingFileName({ startedAt, format }),
    format,
    targetFormat: null,
    sampleRate: 44100,
    channels: 1,
    startedAtMs: Date.parse(startedAt),
    localDate: getLocalDate(startedAt),
    endedAt: addElapsedMs(startedAt, durationMs),
    durationMs,
    peakLevel: 91,
    peakAmplitudeDbfs: -29.25,
    levelHistory: [60, 74, 91, 68],
    silencedMs: 0,
    fileSizeBytes: 3_100_000,
    sha256: '9f40b89b'.repeat(8),
    status: 'saved',
    interruptionReason: null,
    createdAt: startedAt,
    updatedAt: startedAt,
    ...fields
  }
}

/** A complete note. `fields` has at least `id`, `recordingId` and `createdAt`. */
export function buildNoteRow(fields) {
  return { ...EMPTY_NOTE_VALUES, updatedAt: fields.createdAt, ...fields }
}
