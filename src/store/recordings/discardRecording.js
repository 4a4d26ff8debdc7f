import { getAudioPath } from '../../tools/audioPaths'
import { createTimestamp } from '../../tools/timestamps'
import { getRecordingNote, upsertNote } from '../db/notesTable'
import { deleteRecordingRow } from '../db/recordingsTable'

/**
 * Removes a recording that is empty or too short. Its note becomes a written entry. Resolves to the
 * id of that entry, or null.
 */
export async function discardRecording({ db, files }, recording) {
  // A file that remains has no row, so the next launch finds it and discards it again.
  await files.remove(getAudioPath(files, recording.fileName)).catch(() => {})

  return db.runTransaction(async transaction => {
    const note = await getRecordingNote(transaction, recording.id)
    if (note) {
      await upsertNote(transaction, {
        ...note,
        recordingId: null,
        noiseStart: note.noiseStart ?? recording.startedAt,
        updatedAt: createTimestamp()
      })
    }
    await deleteRecordingRow(transaction, recording.id)
    return note?.id ?? null
  })
}
