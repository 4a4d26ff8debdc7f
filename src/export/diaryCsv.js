import Papa from 'papaparse'

import { getChoiceLabel, getLevelName, listEffectLabels } from '../i18n/entryText'
import { i18n } from '../i18n/i18n'
import { getReportedPeriod } from '../tools/entryPeriods'
import { MINUTE_MS } from '../tools/timestamps'
import { encodeTextFile } from './textFile'

const { t } = i18n

// Papa Parse prefixes a matching cell with an apostrophe. Its default pattern misses cells with a
// line break, leading white space and full-width signs.
const FORMULA_START = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/

/** 2027-01-16 02:14:09, which spreadsheets read as a date and time in every locale. */
const formatDateTime = timestamp => timestamp?.slice(0, 19).replace('T', ' ')

function formatOffset(timestamp) {
  return `UTC${timestamp.endsWith('Z') ? '+00:00' : timestamp.slice(-6)}`
}

function describeChoice(note, field) {
  return note?.[field] && getChoiceLabel(field, note[field])
}

function describeStatus(recording) {
  if (!recording) return t('export.csv.status.written')
  if (recording.isMissing) return t('export.csv.status.missing')
  return t(recording.isInterrupted ? 'export.csv.status.interrupted' : 'export.csv.status.saved')
}

/** Returns the cells by column, in order. The headings are the `export.csv.columns` strings. */
function createRow(entry, number, formatters) {
  const { recording, note } = entry
  const { start, end } = getReportedPeriod(entry)
  const peakLevel = recording?.peakLevel ?? null
  return {
    number,
    date: entry.localDate,
    weekday: formatters.formatShortWeekday(entry.localDate),
    noiseStart: formatDateTime(start),
    noiseEnd: note?.isOngoing ? t('export.csv.ongoing') : formatDateTime(end),
    noiseMinutes: end && Math.floor((Date.parse(end) - Date.parse(start)) / MINUTE_MS),
    timeZone: formatOffset(start),
    noiseType: describeChoice(note, 'noiseType'),
    room: describeChoice(note, 'room'),
    loudness: describeChoice(note, 'loudness'),
    description: note?.description,
    effectTags: note && listEffectLabels(note).join('; '),
    effect: note?.effect,
    status: describeStatus(recording),
    recordingStart: formatDateTime(recording?.startedAt),
    recordingEnd: formatDateTime(recording?.endedAt),
    recordingSeconds: recording && Math.floor(recording.durationMs / 1000),
    silencedSeconds: recording && Math.floor(recording.silencedMs / 1000),
    format: recording?.format,
    peakLevel,
    peakName: peakLevel === null ? null : getLevelName(peakLevel),
    fileName: recording?.fileName,
    sha256: recording?.sha256,
    noteWritten: formatDateTime(note?.createdAt),
    noteEdited: note?.updatedAt === note?.createdAt ? null : formatDateTime(note.updatedAt)
  }
}

/** Returns an RFC 4180 file with one row for each of `entries`, numbered as in the PDF. */
export function createDiaryCsv({ entries }, formatters) {
  const rows = entries.map((entry, index) => createRow(entry, index + 1, formatters))
  const fields = Object.keys(rows[0]).map(column => t(`export.csv.columns.${column}`))
  const csv = Papa.unparse(
    { fields, data: rows.map(Object.values) },
    { escapeFormulae: FORMULA_START }
  )
  return encodeTextFile(`${csv}\r\n`)
}
