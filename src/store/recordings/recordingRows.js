import { nanoid } from 'nanoid'

import { CHANNEL_COUNT, SAMPLE_RATE } from '../../tools/audioFormats'
import { addElapsedMs, createTimestamp, getLocalDate } from '../../tools/timestamps'

/** Returns a new row with status 'recording'. `fields` has at least fileName, format and startedAt. */
export function createRecordingRow(fields) {
  const now = createTimestamp()
  return {
    id: nanoid(),
    targetFormat: null,
    sampleRate: SAMPLE_RATE,
    channels: CHANNEL_COUNT,
    startedAtMs: Date.parse(fields.startedAt),
    localDate: getLocalDate(fields.startedAt),
    durationMs: 0,
    status: 'recording',
    createdAt: now,
    updatedAt: now,
    ...fields
  }
}

/** The end time derives from the audio, so a clock change during the recording cannot alter it. */
export function createDurationFields({ startedAt }, durationMs) {
  return { durationMs, endedAt: addElapsedMs(startedAt, durationMs) }
}

export function getFinishedStatus({ interruptionReason }, hasFile) {
  if (!hasFile) return 'missingFile'
  return interruptionReason ? 'interrupted' : 'saved'
}
