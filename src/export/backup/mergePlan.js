import { countEntries } from './manifest'
import { planRecordings } from './planRecordings'

const isLaterEdit = (row, otherRow) => Date.parse(row.updatedAt) > Date.parse(otherRow.updatedAt)

const indexBy = (rows, field) => new Map(rows.map(row => [row[field], row]))

/**
 * Returns the local version of `note`, if any, and the id and recording that the merged note has.
 * A note that lost its recording on one side has become a written entry there, under the same id.
 */
function locateNote(note, recordingId, { notesById, notesByRecordingId }) {
  const sameNote = notesById.get(note.id)
  if (recordingId === null) {
    return { localNote: sameNote, id: note.id, recordingId: sameNote?.recordingId ?? null }
  }

  const attachedNote = notesByRecordingId.get(recordingId)
  if (sameNote?.recordingId === null) {
    return { localNote: sameNote, id: note.id, recordingId: attachedNote ? null : recordingId }
  }
  if (attachedNote) return { localNote: attachedNote, id: attachedNote.id, recordingId }
  return { id: sameNote ? `${note.id}-${recordingId}` : note.id, recordingId }
}

function planNotes(manifest, localIds, localNotes) {
  const backupRecordings = indexBy(manifest.recordings, 'id')
  const notesById = indexBy(localNotes, 'id')
  const notesByRecordingId = indexBy(localNotes, 'recordingId')
  const changedNotes = new Map()

  for (const note of manifest.notes) {
    const { localNote, id, recordingId } = locateNote(
      note,
      localIds.get(note.recordingId) ?? null,
      {
        notesById,
        notesByRecordingId
      }
    )
    const winner = localNote && !isLaterEdit(note, localNote) ? localNote : note
    if (winner === localNote && recordingId === localNote.recordingId) continue

    const mergedNote = { ...winner, id, recordingId }
    // A written entry needs a start. Null meant the start of its recording.
    if (recordingId === null) {
      mergedNote.noiseStart ??= backupRecordings.get(note.recordingId).startedAt
    }
    changedNotes.set(id, mergedNote)
    notesById.set(id, mergedNote)
    notesByRecordingId.set(recordingId, mergedNote)
  }
  return [...changedNotes.values()]
}

function planSettings(backupSettings, localSettings) {
  const settingsByKey = indexBy(localSettings, 'key')
  return backupSettings.filter(
    setting =>
      !settingsByKey.has(setting.key) || isLaterEdit(setting, settingsByKey.get(setting.key))
  )
}

/**
 * Returns the writes that merge `manifest` into the diary. None deletes a row or replaces a file.
 *
 * `intactFileNames` has the names of the audio files that passed verification. `local` is
 * `{ recordings, notes, settings, fileNames }`, where `fileNames` is the Set of files on disk.
 */
export function planMerge(manifest, intactFileNames, local) {
  const { localIds, ...recordingPlan } = planRecordings(manifest, intactFileNames, local)
  const notes = planNotes(manifest, localIds, local.notes)
  const settings = planSettings(manifest.settings, local.settings)

  const localNoteIds = new Set(local.notes.map(note => note.id))
  const addedRecordingIds = new Set(recordingPlan.addedRecordings.map(recording => recording.id))
  const addedEntryCount = countEntries({
    recordings: recordingPlan.addedRecordings,
    notes: notes.filter(note => !localNoteIds.has(note.id))
  })
  const updatedNotes = notes.filter(
    note =>
      localNoteIds.has(note.id) ||
      (note.recordingId !== null && !addedRecordingIds.has(note.recordingId))
  )

  return {
    ...recordingPlan,
    notes,
    settings,
    hasLocalOnlyEntries: countEntries(local) + addedEntryCount > countEntries(manifest),
    changes: {
      addedEntryCount,
      repairedRecordingCount: recordingPlan.repairedRecordings.length,
      updatedNoteCount: updatedNotes.length,
      settingKeys: settings.map(setting => setting.key)
    }
  }
}
