import { parseNoteRow } from './notesTable'
import { parseRecordingRow } from './recordingsTable'
import { listSettingRows } from './settingsTable'

/** Resolves to every row except the recording in progress and its note. Call it in a transaction. */
export async function readDiaryRows(db) {
  const recordings = await db.execute(
    `SELECT * FROM recordings WHERE status != 'recording' ORDER BY startedAtMs, id`
  )
  const notes = await db.execute(
    `SELECT notes.* FROM notes LEFT JOIN recordings ON recordings.id = notes.recordingId
      WHERE recordings.status IS NOT 'recording' ORDER BY notes.createdAtMs, notes.id`
  )
  return {
    recordings: recordings.rows.map(parseRecordingRow),
    notes: notes.rows.map(row => parseNoteRow(row)),
    settings: await listSettingRows(db)
  }
}

/** Resolves to the columns that identify each recording and its audio. */
export async function listRecordingIdentities(db) {
  const { rows } = await db.execute(
    'SELECT id, fileName, format, targetFormat, durationMs, sha256 FROM recordings'
  )
  return rows
}

export async function listNotes(db) {
  const { rows } = await db.execute('SELECT * FROM notes')
  return rows.map(row => parseNoteRow(row))
}

/** Counts the entries made after `afterMs`, up to `untilMs`. Both halves read only an index range. */
export async function countEntriesMadeBetween(db, afterMs, untilMs) {
  // `localDate` can be a day before the UTC date. The unary plus selects the index on createdAtMs.
  const { rows } = await db.execute(
    `SELECT
      (SELECT COUNT(*) FROM recordings
        WHERE localDate >= date(?1 / 1000, 'unixepoch', '-1 day')
          AND startedAtMs > ?1 AND startedAtMs <= ?2) +
      (SELECT COUNT(*) FROM notes
        WHERE createdAtMs > ?1 AND createdAtMs <= ?2 AND +recordingId IS NULL) AS entryCount`,
    [afterMs, untilMs]
  )
  return rows[0].entryCount
}

/** Resolves to the size of the audio files and the database. */
export async function getDiarySizeBytes(db) {
  const { rows } = await db.execute(
    `SELECT
      (SELECT TOTAL(fileSizeBytes) FROM recordings WHERE status != 'missingFile') +
      (SELECT page_count * page_size FROM pragma_page_count(), pragma_page_size()) AS sizeBytes`
  )
  return rows[0].sizeBytes
}
