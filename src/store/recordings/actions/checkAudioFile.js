import { getRecording, updateRecording } from '../../db/recordingsTable'
import { diaryChanged } from '../../diary'
import { openRecordingSource } from '../audioFiles'
import { getFinishedStatus } from '../recordingRows'

/** Resolves to whether the status changed. Rejects if the file or the row cannot be read. */
export function updateFileStatus({ db, files, captureRuntime }, recordingId) {
  return captureRuntime.fileQueue(async () => {
    const recording = await getRecording(db, recordingId)
    if (!recording || recording.status === 'recording') return false
    const hasFile = (await openRecordingSource(files, recording)) !== null
    const isMarkedPresent = recording.status !== 'missingFile'
    if (hasFile === isMarkedPresent) return false
    return updateRecording(db, recordingId, { status: getFinishedStatus(recording, hasFile) })
  })
}

/** Sets status 'missingFile' if the file is absent, and restores the earlier status if it is back. */
export function checkAudioFile(recordingId) {
  return async (dispatch, getState, services) => {
    // A failed check is no evidence that the file is missing.
    const hasChanged = await updateFileStatus(services, recordingId).catch(() => false)
    if (hasChanged) dispatch(diaryChanged())
  }
}
