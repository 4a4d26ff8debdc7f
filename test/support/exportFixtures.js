import { createFormatters } from '../../src/i18n/formatters'
import { DEFAULT_DIARY_SETTINGS } from '../../src/store/db/settingsTable'
import { EMPTY_NOTE_VALUES } from '../../src/tools/noteValues'
import { HOUR_MS, addElapsedMs, getLocalDate } from '../../src/tools/timestamps'

export const JANUARY = { fromDate: '2027-01-01', toDate: '2027-01-31' }

export const UK_FORMATTERS = createFormatters({
  languageTag: 'en-GB',
  countryCode: 'GB',
  uses24HourClock: true
})

export const USER_DETAILS = {
  name: 'Test Name',
  address: 'Flat 2\n10 Test Road',
  contact: 'keeper@example.org',
  noiseSource: 'The flat above',
  caseReference: 'NN-2027-0142',
  recipient: 'Environmental Health'
}

const DEFAULT_START = '2027-01-16T02:14:09.000+00:00'

function createNote(id, timestamp, values) {
  return { ...EMPTY_NOTE_VALUES, id, createdAt: timestamp, updatedAt: timestamp, ...values }
}

/** An entry as the exports receive it. Other `fields` override those of the recording. */
export function createRecordedEntry({ startedAt = DEFAULT_START, note, ...fields } = {}) {
  const stamp = startedAt.slice(0, 19).replace('T', '_').replaceAll(':', '-')
  const id = `recording-${stamp}`
  const localDate = getLocalDate(startedAt)
  const recording = {
    id,
    fileName: `noise_${stamp}.m4a`,
    format: 'M4A',
    targetFormat: null,
    sampleRate: 44100,
    channels: 1,
    startedAt,
    startedAtMs: Date.parse(startedAt),
    localDate,
    endedAt: addElapsedMs(startedAt, 192_000),
    durationMs: 192_000,
    peakLevel: 91,
    peakAmplitudeDbfs: -29,
    levelHistory: [60, 74, 91, 68],
    silencedMs: 0,
    fileSizeBytes: 3_100_000,
    sha256: '9f40b89b'.repeat(8),
    status: 'saved',
    interruptionReason: null,
    createdAt: startedAt,
    updatedAt: startedAt,
    isMissing: false,
    isInterrupted: false,
    ...fields
  }
  const storedNote = note
    ? createNote(`note-${stamp}`, startedAt, { recordingId: id, ...note })
    : null
  return { id, localDate, startedAt, recording, note: storedNote }
}

export function createWrittenEntry({ noiseStart = DEFAULT_START, ...values } = {}) {
  const id = `written-${noiseStart}`
  const note = createNote(id, noiseStart, { recordingId: null, noiseStart, ...values })
  return { id, localDate: getLocalDate(noiseStart), startedAt: noiseStart, recording: null, note }
}

/** Recordings two hours apart from 1 January. `getFields(index)` overrides the fields of each. */
export function createRecordedEntries(count, getFields = () => ({})) {
  return Array.from({ length: count }, (_, index) =>
    createRecordedEntry({
      startedAt: addElapsedMs('2027-01-01T00:30:00.000+00:00', index * 2 * HOUR_MS),
      ...getFields(index)
    })
  )
}

export function createDiary(entries, overrides) {
  return {
    ...DEFAULT_DIARY_SETTINGS,
    range: JANUARY,
    entries,
    includedIds: new Set(),
    createdAt: '2027-02-01T09:00:00.000+00:00',
    ...overrides
  }
}
