import { parseNoteRow } from './notesTable'
import { parseRecordingRow } from './recordingsTable'

const PAGE_SIZE = 500

/** Awaits `visitPage(rows)` at least once, for consecutive pages of the rows that meet `condition`. */
async function visitPages(db, { table, condition, parseRow }, visitPage) {
  let rows = []
  do {
    const result = await db.execute(
      `SELECT rowid AS rowNumber, * FROM ${table} WHERE rowid > ? AND ${condition}
        ORDER BY rowid LIMIT ${PAGE_SIZE}`,
      [rows.at(-1)?.rowNumber ?? 0]
    )
    rows = result.rows
    await visitPage(rows.map(row => parseRow(row)))
  } while (rows.length === PAGE_SIZE)
}

// The next three leave out the recording in progress and its note.

export async function countFinishedEntries(db) {
  const { rows } = await db.execute(
    'SELECT COUNT(*) AS entryCount FROM diaryEntries WHERE NOT isInProgress'
  )
  return rows[0].entryCount
}

export function visitRecordingPages(db, visitPage) {
  const condition = `status != 'recording'`
  return visitPages(db, { table: 'recordings', condition, parseRow: parseRecordingRow }, visitPage)
}

export function visitNotePages(db, visitPage) {
  const condition = `(recordingId IS NULL OR
    recordingId NOT IN (SELECT id FROM recordings WHERE status = 'recording'))`
  return visitPages(db, { table: 'notes', condition, parseRow: parseNoteRow }, visitPage)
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

/**
 * Raises the limit of the connection's page cache from 2 MB to 32 MB. The indexes on ids and hashes
 * are written at random positions, so a large restore would otherwise evict a page for each row.
 */
export async function enlargePageCache(db) {
  await db.execute('PRAGMA cache_size = -32000')
}

/** Counts the entries made after `afterMs`, up to `untilMs`. Reads at most `limit` index entries. */
export async function countEntriesMadeBetween(db, { afterMs, untilMs, limit }) {
  // `localDate` can be a day before the UTC date. The unary plus selects the index on createdAtMs.
  const { rows } = await db.execute(
    `SELECT COUNT(*) AS entryCount FROM (
      SELECT 1 FROM recordings
        WHERE localDate >= date(?1 / 1000, 'unixepoch', '-1 day')
          AND startedAtMs > ?1 AND startedAtMs <= ?2
      UNION ALL
      SELECT 1 FROM notes WHERE createdAtMs > ?1 AND createdAtMs <= ?2 AND +recordingId IS NULL
      LIMIT ?3)`,
    [afterMs, untilMs, limit]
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
