import { createPlaceholders } from './sql'

async function listIds(db, condition) {
  const { rows } = await db.execute(
    `SELECT id FROM recordings WHERE ${condition} ORDER BY startedAtMs`
  )
  return rows.map(row => row.id)
}

export const listInProgressIds = db => listIds(db, "status = 'recording'")

/** The recordings that await remuxing or hashing. */
export function listPendingIds(db) {
  return listIds(
    db,
    "(targetFormat NOT NULL OR sha256 IS NULL) AND +status IN ('saved', 'interrupted')"
  )
}

/** Resolves to `{ id, fileName, format, targetFormat, status }` for every recording. */
export async function listRecordingFiles(db) {
  const { rows } = await db.execute(
    'SELECT id, fileName, format, targetFormat, status FROM recordings'
  )
  return rows
}

export async function hasRecordingNamed(db, fileNames) {
  const { rows } = await db.execute(
    `SELECT 1 FROM recordings WHERE fileName IN (${createPlaceholders(fileNames)}) LIMIT 1`,
    fileNames
  )
  return rows.length > 0
}
