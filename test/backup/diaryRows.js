// Builders of complete rows. `index` makes the id, the time and the audio of each one distinct.
import { createHash } from 'node:crypto'

import { HOUR_MS, createTimestamp } from '../../src/tools/timestamps'
import { buildNoteRow, buildRecordingRow } from '../support/rows'

const FIRST_START_MS = Date.UTC(2025, 0, 6, 1)

export const EARLIER = '2025-03-01T10:00:00.000+00:00'
export const LATER = '2025-03-02T10:00:00.000+00:00'

export const computeSha256 = bytes => createHash('sha256').update(bytes).digest('hex')

const getStart = index => createTimestamp(FIRST_START_MS + index * HOUR_MS, 0)

/** `audio` is the bytes of the recording's file, or null for none. It is not a column. */
export function buildRecording(index, fields = {}) {
  const { audio = new TextEncoder().encode(`audio of recording ${index}`) } = fields
  return buildRecordingRow({
    id: `recording-${index}`,
    startedAt: getStart(index),
    durationMs: 5000,
    fileSizeBytes: audio?.length ?? 0,
    sha256: audio && computeSha256(audio),
    status: audio ? 'saved' : 'missingFile',
    audio,
    ...fields
  })
}

export function buildNote(index, fields) {
  return buildNoteRow({
    id: `note-${index}`,
    recordingId: `recording-${index}`,
    description: `Note ${index}`,
    createdAt: EARLIER,
    ...fields
  })
}

export const buildWrittenEntry = (index, fields) =>
  buildNote(index, { recordingId: null, noiseStart: getStart(index), ...fields })

export const buildNightHours = (nightStartHour, updatedAt = EARLIER) => ({
  key: 'nightHours',
  value: { nightStartHour, nightEndHour: 7 },
  updatedAt
})

/** Three recordings, two of them with notes, one written entry and one setting. */
export const buildDiary = () => ({
  recordings: [0, 1, 2].map(index => buildRecording(index)),
  notes: [buildNote(0), buildNote(1), buildWrittenEntry(3)],
  settings: [buildNightHours(22)]
})
