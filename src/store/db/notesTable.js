import { foldSearchText } from '../../tools/searchText'
import { getLocalDate } from '../../tools/timestamps'
import { createPlaceholders, pickColumns } from './sql'

export const NOTE_COLUMNS = [
  'id',
  'recordingId',
  'noiseStart',
  'noiseEnd',
  'isOngoing',
  'description',
  'effect',
  'noiseType',
  'room',
  'loudness',
  'effectTags',
  'createdAt',
  'updatedAt'
]

export function parseNoteRow(row, prefix = '') {
  const note = pickColumns(row, NOTE_COLUMNS, prefix)
  return { ...note, isOngoing: note.isOngoing === 1, effectTags: JSON.parse(note.effectTags) }
}

/** Inserts `note`, which has every field of NOTE_COLUMNS, or replaces the note with its `id`. */
export async function upsertNote(db, note) {
  const row = {
    ...pickColumns(note, NOTE_COLUMNS),
    isOngoing: note.isOngoing ? 1 : 0,
    effectTags: JSON.stringify(note.effectTags),
    noiseStartMs: note.noiseStart && Date.parse(note.noiseStart),
    localDate: note.noiseStart && getLocalDate(note.noiseStart),
    createdAtMs: Date.parse(note.createdAt),
    searchText: foldSearchText(`${note.description}\n${note.effect}`)
  }
  const columns = Object.keys(row)
  await db.execute(
    `INSERT INTO notes (${columns}) VALUES (${createPlaceholders(columns)})
      ON CONFLICT (id) DO UPDATE SET ${columns.map(column => `${column} = excluded.${column}`)}`,
    Object.values(row)
  )
}

async function findNote(db, condition, parameters) {
  const { rows } = await db.execute(`SELECT * FROM notes WHERE ${condition} LIMIT 1`, parameters)
  return rows.length > 0 ? parseNoteRow(rows[0]) : null
}

export const getNote = (db, id) => findNote(db, 'id = ?', [id])

export const getRecordingNote = (db, recordingId) => findNote(db, 'recordingId = ?', [recordingId])

export function getLatestNoteWithChoices(db) {
  return findNote(
    db,
    `(COALESCE(noiseType, room, loudness) NOT NULL OR effectTags != '[]') ORDER BY createdAtMs DESC`
  )
}

export async function deleteNoteRow(db, id) {
  await db.execute('DELETE FROM notes WHERE id = ?', [id])
}

/** Resolves to the id of the newest entry whose noise is still going, or null. */
export async function getOngoingEntryId(db) {
  const note = await findNote(db, 'isOngoing ORDER BY createdAtMs DESC')
  return note && (note.recordingId ?? note.id)
}
