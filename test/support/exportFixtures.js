import { createFormatters } from '../../src/i18n/formatters'
import { DEFAULT_DIARY_SETTINGS } from '../../src/store/db/settingsTable'
import { HOUR_MS, addElapsedMs, getLocalDate } from '../../src/tools/timestamps'
import { buildNoteRow, buildRecordingRow } from './rows'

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

/** An entry as the exports receive it. Other `fields` override those of the recording. */
export function createRecordedEntry({ startedAt = DEFAULT_START, note, ...fields } = {}) {
  const id = `recording-${startedAt}`
  return {
    id,
    localDate: getLocalDate(startedAt),
    startedAt,
    recording: buildRecordingRow({
      id,
      startedAt,
      isMissing: false,
      isInterrupted: false,
      ...fields
    }),
    note: note
      ? buildNoteRow({ id: `note-${startedAt}`, recordingId: id, createdAt: startedAt, ...note })
      : null
  }
}

export function createWrittenEntry({ noiseStart = DEFAULT_START, ...values } = {}) {
  const id = `written-${noiseStart}`
  const note = buildNoteRow({ id, recordingId: null, noiseStart, createdAt: noiseStart, ...values })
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
