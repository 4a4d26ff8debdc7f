import { listInProgressIds } from '../../db/recordingMaintenance'
import { getRecording } from '../../db/recordingsTable'
import { diaryChanged } from '../../diary'
import { showToast } from '../../toasts'
import { createNotice } from '../recordingToasts'
import { getStagingDirectory } from '../remuxFiles'
import { finalizeRecording } from './finalizeRecording'
import { reconcileFiles } from './reconcileFiles'
import { resumePendingWork } from './resumePendingWork'

/** Resolves to the result of `finalizeRecording`, or to `{}` if the row needs no recovery. */
function recoverRow(recordingId) {
  return (dispatch, getState, { db, captureRuntime }) =>
    captureRuntime.fileQueue(async () => {
      // Android launches the app again, in the same process, after it destroys the Activity.
      if (captureRuntime.session?.recording.id === recordingId) return {}
      const recording = await getRecording(db, recordingId)
      if (recording?.status !== 'recording') return {}
      const interruptionReason = recording.interruptionReason ?? 'processKilled'
      return dispatch(finalizeRecording(recording, { interruptionReason }))
    })
}

function createRecoveryNotice(recordings, formatters) {
  const { id, startedAt, status, interruptionReason } = recordings.at(-1)
  const values = { count: recordings.length, time: formatters.formatDayAndTime(startedAt) }
  if (status === 'missingFile') return createNotice('capture.fileMissing', id)
  const wasFound = interruptionReason === 'foundFile'
  return createNotice(wasFound ? 'capture.recovery.found' : 'capture.recovery.saved', id, values)
}

function recoverRows() {
  return async (dispatch, getState, { db, formatters }) => {
    const results = []
    for (const id of await listInProgressIds(db)) {
      // One failed row does not stop the others.
      results.push(await dispatch(recoverRow(id)).catch(() => ({})))
    }
    if (results.length > 0) dispatch(diaryChanged())

    const { writtenEntryId } = results.find(result => result.writtenEntryId) ?? {}
    if (writtenEntryId)
      dispatch(showToast(createNotice('capture.recovery.noteKept', writtenEntryId)))
    const recordings = results.flatMap(result => result.recording ?? [])
    if (recordings.length > 0) dispatch(showToast(createRecoveryNotice(recordings, formatters)))
  }
}

/** The maintenance that follows a launch. Never rejects: the next launch repeats a failed step. */
export function recoverRecordings() {
  return async (dispatch, getState, { files, captureRuntime }) => {
    const steps = [
      // First, because it frees the space that the database may need.
      () => captureRuntime.workQueue(() => files.remove(getStagingDirectory(files))),
      () => dispatch(reconcileFiles()),
      () => dispatch(recoverRows()),
      () => dispatch(resumePendingWork())
    ]
    for (const runStep of steps) await runStep().catch(() => {})
  }
}
