import { getReportedPeriod } from '../../../tools/entryPeriods'
import { findNoteTimeError } from '../../../tools/noteSchema'
import { createOpenAction } from '../../recordings'
import { showToast } from '../../toasts'
import { saveNote } from './saveNote'

/** Gives the ongoing noise of `entry` its stop time, and reports the outcome in a toast. */
export function endOngoingNoise(entry, noiseEnd) {
  return async dispatch => {
    const { note } = entry
    const timeError = findNoteTimeError({ noiseStart: getReportedPeriod(entry).start, noiseEnd })
    if (timeError) {
      dispatch(showToast({ messageKey: timeError.message }))
      return
    }

    try {
      const values = { ...note, isOngoing: false, noiseEnd }
      await dispatch(saveNote({ noteId: note.id, recordingId: note.recordingId, values }))
      dispatch(
        showToast({ messageKey: 'record.ongoing.ended', action: createOpenAction(entry.id) })
      )
    } catch {
      dispatch(showToast({ messageKey: 'record.ongoing.failed' }))
    }
  }
}
