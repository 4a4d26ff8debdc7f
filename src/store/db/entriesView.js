// A diary entry is `{ id, localDate, startedAt, recording, note }`. `recording` is null for a
// written entry and `note` is null for a recording without one. `id` is the recording's id, else
// the note's. Lists and counts exclude the recording in progress.
import { NOTE_COLUMNS, parseNoteRow } from './notesTable'
import { parseRecordingRow } from './recordingsTable'

const NOTE_PREFIX = 'note_'

const SELECT_ENTRIES = `
  SELECT entries.id AS entryId, entries.localDate AS entryDate, entries.startedAt AS entryStartedAt,
    recordings.*, ${NOTE_COLUMNS.map(column => `notes.${column} AS ${NOTE_PREFIX}${column}`)}
  FROM diaryEntries AS entries
  LEFT JOIN recordings ON recordings.id = entries.recordingId
  LEFT JOIN notes ON notes.id = entries.noteId`

const IN_RANGE = 'entries.localDate BETWEEN ? AND ? AND NOT isInProgress'

function parseEntryRow(row) {
  return {
    id: row.entryId,
    localDate: row.entryDate,
    startedAt: row.entryStartedAt,
    recording: row.id === null ? null : parseRecordingRow(row),
    note: row.note_id === null ? null : parseNoteRow(row, NOTE_PREFIX)
  }
}

/** `clauses` starts at WHERE, and can refer to the tables `entries`, `recordings` and `notes`. */
export async function selectEntries(db, clauses, parameters) {
  const { rows } = await db.execute(`${SELECT_ENTRIES} ${clauses}`, parameters)
  return rows.map(parseEntryRow)
}

export async function getEntry(db, id) {
  const [entry = null] = await selectEntries(db, 'WHERE entries.id = ?', [id])
  return entry
}

/** Resolves to the entries of the range in chronological order. */
export function listEntries(db, { fromDate, toDate }) {
  return selectEntries(db, `WHERE ${IN_RANGE} ORDER BY entries.startedAtMs, entries.id`, [
    fromDate,
    toDate
  ])
}

/** Resolves to one `{ date, count }` for each date of the range that has entries. */
export async function listDaySummaries(db, { fromDate, toDate }) {
  const { rows } = await db.execute(
    `SELECT localDate AS date, COUNT(*) AS count FROM diaryEntries AS entries
      WHERE ${IN_RANGE} GROUP BY localDate`,
    [fromDate, toDate]
  )
  return rows
}
