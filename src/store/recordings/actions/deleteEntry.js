import { getAudioPath } from '../../../tools/audioPaths'
import { CodedError } from '../../../tools/errors'
import { deleteNoteRow } from '../../db/notesTable'
import { deleteRecordingRow, getRecording } from '../../db/recordingsTable'
import { diaryChanged } from '../../diary'
import { showToast } from '../../toasts'
import { removeRedundantFile } from '../remuxFiles'
import { checkAudioFile } from './checkAudioFile'

async function deleteRowAndFiles({ db, files }, entryId) {
  const recording = await getRecording(db, entryId)
  if (!recording) return deleteNoteRow(db, entryId)
  if (recording.status === 'recording') {
    throw new CodedError('recordingInProgress', `Recording ${entryId} is in progress`)
  }

  if (recording.targetFormat) await removeRedundantFile({ db, files }, recording)
  // The deletion of the row commits only after the file is gone.
  await db.runTransaction(async transaction => {
    await deleteRecordingRow(transaction, entryId)
    await files.remove(getAudioPath(files, recording.fileName))
  })
}

/** Deletes a written entry, or a recording with its file and note. Resolves to whether it did. */
export function deleteEntry(entryId) {
  return async (dispatch, getState, services) => {
    try {
      await services.captureRuntime.fileQueue(() => deleteRowAndFiles(services, entryId))
      return true
    } catch (error) {
      const isInProgress = error.code === 'recordingInProgress'
      dispatch(
        showToast({
          messageKey: isInProgress ? 'capture.delete.inProgress' : 'capture.delete.failed'
        })
      )
      await dispatch(checkAudioFile(entryId))
      return false
    } finally {
      dispatch(diaryChanged())
    }
  }
}
