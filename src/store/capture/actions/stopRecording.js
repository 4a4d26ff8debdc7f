import { readAudioFormat } from '../../../tools/audioDuration'
import { SIGNATURE_BYTES } from '../../../tools/audioFormats'
import { getRecordingNote } from '../../db/notesTable'
import { diaryChanged } from '../../diary'
import { selectPreferences, setPreferences } from '../../preferences'
import {
  MIN_DURATION_MS,
  finalizeRecording,
  openRecordingSource,
  resumePendingWork
} from '../../recordings'
import { showToast } from '../../toasts'
import { captureEnded, captureStopping } from '../captureSlice'
import { createDiscardedToast, createSavedToast } from '../stopToasts'
import { syncMeter } from './syncMeter'

/** A failed stop could leave the microphone open, so it is repeated. The audio is saved either way. */
function stopWithRetry(stop) {
  return stop()
    .catch(stop)
    .catch(() => {})
}

export const closeRecorder = recorder => stopWithRetry(() => recorder.stopRecording())

export const closeForegroundService = service => stopWithRetry(() => service.stop())

/**
 * Records M4A directly from now on if the recorder wrote something other than ADTS. Resolves to the
 * changes that the recording needs.
 */
function checkAdtsSupport(recording) {
  return async (dispatch, getState, { files }) => {
    const source = recording.format === 'AAC' && (await openRecordingSource(files, recording))
    if (!source || source.sizeBytes < SIGNATURE_BYTES) return {}
    const writtenFormat = await readAudioFormat(source)
    if (writtenFormat === 'AAC') return {}

    const { lastFormat } = selectPreferences(getState())
    dispatch(
      setPreferences({ supportsAdts: false, lastFormat: lastFormat === 'AAC' ? 'M4A' : lastFormat })
    )
    return writtenFormat === 'M4A' ? { targetFormat: 'M4A' } : {}
  }
}

/** Resolves to the toast that reports the result. */
function saveSession(session, { isAutoStop = false, ...causeFields }) {
  return async (dispatch, getState, { db }) => {
    const changes = {
      ...session.statistics.getFields(),
      ...(await dispatch(checkAdtsSupport(session.recording)).catch(() => ({}))),
      ...causeFields
    }
    try {
      const result = await dispatch(finalizeRecording(session.recording, changes))
      if (!result.recording) return createDiscardedToast(changes, result.writtenEntryId)
      const note = await getRecordingNote(db, session.recording.id).catch(() => null)
      return createSavedToast(result.recording, { hasNote: note !== null, isAutoStop })
    } catch {
      if (changes.durationMs < MIN_DURATION_MS) return createDiscardedToast(changes)
      return { messageKey: 'capture.saveDelayed', isPersistent: true }
    }
  }
}

function closeSession(session, cause) {
  return async (dispatch, getState, { recorder, foregroundService, captureRuntime }) => {
    session.isStopRequested = true
    dispatch(captureStopping())
    await closeRecorder(recorder)
    const toast = await dispatch(saveSession(session, cause))
    // Last, because the service keeps the process alive.
    await closeForegroundService(foregroundService)

    captureRuntime.session = null
    dispatch(captureEnded())
    dispatch(diaryChanged())
    dispatch(showToast(toast))
    dispatch(resumePendingWork())
  }
}

/**
 * Stops `session`, unless it has already stopped. `cause` is `{ isAutoStop }`, or fields of the row
 * that include `interruptionReason`.
 */
export function stopSession(session, cause) {
  return async (dispatch, getState, { captureRuntime }) => {
    session.isStopRequested = true
    await captureRuntime.captureQueue(async () => {
      if (captureRuntime.session === session) await dispatch(closeSession(session, cause))
    })
    await dispatch(syncMeter())
  }
}

/**
 * Stops the recording in progress, or the one whose start is queued. Resolves once it is saved;
 * remuxing and hashing follow in the background.
 */
export function stopRecording() {
  return async (dispatch, getState, { captureRuntime }) => {
    if (captureRuntime.session) captureRuntime.session.isStopRequested = true
    await captureRuntime.captureQueue(async () => {
      if (captureRuntime.session) await dispatch(closeSession(captureRuntime.session, {}))
    })
    await dispatch(syncMeter())
  }
}
