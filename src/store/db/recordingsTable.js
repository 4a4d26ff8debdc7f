// In every table module, `db` is the Db service or a transaction.
import { createTimestamp } from '../../tools/timestamps'
import { createPlaceholders, pickColumns } from './sql'

const RECORDING_COLUMNS = [
  'id',
  'fileName',
  'format',
  'targetFormat',
  'sampleRate',
  'channels',
  'startedAt',
  'startedAtMs',
  'localDate',
  'endedAt',
  'durationMs',
  'peakLevel',
  'peakAmplitudeDbfs',
  'levelHistory',
  'silencedMs',
  'fileSizeBytes',
  'sha256',
  'status',
  'interruptionReason',
  'createdAt',
  'updatedAt'
]

export function parseRecordingRow(row) {
  return { ...pickColumns(row, RECORDING_COLUMNS), levelHistory: JSON.parse(row.levelHistory) }
}

function serializeFields(fields) {
  const columns = RECORDING_COLUMNS.filter(column => fields[column] !== undefined)
  const values = columns.map(column =>
    column === 'levelHistory' ? JSON.stringify(fields[column]) : fields[column]
  )
  return { columns, values }
}

export async function insertRecording(db, recording) {
  const { columns, values } = serializeFields(recording)
  await db.execute(
    `INSERT INTO recordings (${columns}) VALUES (${createPlaceholders(values)})`,
    values
  )
}

/** Resolves to whether the row exists. */
export async function updateRecording(db, id, changes) {
  const { columns, values } = serializeFields({ updatedAt: createTimestamp(), ...changes })
  const { rowsAffected } = await db.execute(
    `UPDATE recordings SET ${columns.map(column => `${column} = ?`)} WHERE id = ?`,
    [...values, id]
  )
  return rowsAffected > 0
}

export async function getRecording(db, id) {
  const { rows } = await db.execute('SELECT * FROM recordings WHERE id = ?', [id])
  return rows.length > 0 ? parseRecordingRow(rows[0]) : null
}

/** Also deletes the recording's note, by cascade. */
export async function deleteRecordingRow(db, id) {
  await db.execute('DELETE FROM recordings WHERE id = ?', [id])
}
