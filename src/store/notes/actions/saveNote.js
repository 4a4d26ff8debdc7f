import { nanoid } from 'nanoid'

import { EMPTY_NOTE_VALUES, getRecordingEnd, hasNoteContent } from '../../../tools/noteValues'
import { createTimestamp, getEpochMinute } from '../../../tools/timestamps'
import { deleteNoteRow, getNote, getRecordingNote, upsertNote } from '../../db/notesTable'
import { getRecording } from '../../db/recordingsTable'
import { diaryChanged } from '../../diary'

/** A time in the same minute as the recording's own is stored as null, and follows the recording. */
function omitDefaultTime(timestamp, recordingTimestamp) {
  const isDefault =
    timestamp &&
    recordingTimestamp &&
    getEpochMinute(timestamp) === getEpochMinute(recordingTimestamp)
  return isDefault ? null : timestamp
}

function resolveNoteTimes(values, recording, fallbackStart) {
  if (!recording) return { noiseStart: values.noiseStart ?? fallbackStart }
  return {
    noiseStart: omitDefaultTime(values.noiseStart, recording.startedAt),
    noiseEnd: omitDefaultTime(values.noiseEnd, getRecordingEnd(recording))
  }
}

/**
 * Stores `values` as the note of `recordingId` or, without one, as the written entry `noteId`. An
 * empty note of a recording is removed. If the recording no longer exists, the note becomes a
 * written entry, which starts at `fallbackStart` unless `values` has a start.
 *
 * Resolves to the stored note, or null. Rejects if the write fails.
 */
export function saveNote({ noteId = nanoid(), recordingId, values, fallbackStart }) {
  return async (dispatch, getState, { db }) => {
    const savedNote = await db.runTransaction(async transaction => {
      const now = createTimestamp()
      const recording = recordingId ? await getRecording(transaction, recordingId) : null
      const existingNote = recording
        ? await getRecordingNote(transaction, recordingId)
        : await getNote(transaction, noteId)
      const completeValues = { ...EMPTY_NOTE_VALUES, ...values }
      const note = {
        ...completeValues,
        ...resolveNoteTimes(completeValues, recording, fallbackStart ?? now),
        description: completeValues.description.trim(),
        effect: completeValues.effect.trim(),
        id: existingNote?.id ?? noteId,
        recordingId: recording?.id ?? null,
        createdAt: existingNote?.createdAt ?? now,
        updatedAt: now
      }

      if (hasNoteContent(note) || note.noiseStart || note.noiseEnd || note.isOngoing) {
        await upsertNote(transaction, note)
        return note
      }
      await deleteNoteRow(transaction, note.id)
      return null
    })
    dispatch(diaryChanged())
    return savedNote
  }
}
