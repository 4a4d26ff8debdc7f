import { estimateDurationMs } from '../../../tools/audioFormats'
import { MINUTE_MS } from '../../../tools/timestamps'
import { insertRecording } from '../../db/recordingsTable'
import { diaryChanged } from '../../diary'
import { selectPreferences } from '../../preferences'
import { MIN_FREE_BYTES, finalizeRecording } from '../../recordings'
import { showToast } from '../../toasts'
import {
  captureEnded,
  captureStarted,
  captureStarting,
  lowStorageDetected,
  recorderErrorChanged,
  selectCapture
} from '../captureSlice'
import { createSession } from '../session'
import { updatePermission } from './microphonePermission'
import { listenToRecorder } from './recorderEvents'
import { setAutoStop } from './setAutoStop'
import { closeForegroundService, closeRecorder } from './stopRecording'
import { syncMeter } from './syncMeter'

const LOW_STORAGE_BYTES = 50_000_000

/** Resolves to whether the microphone is granted. Android 14 kills a service started without it. */
function ensurePermission() {
  return async dispatch => {
    let permission = await dispatch(updatePermission({ shouldPrompt: false }))
    if (permission === 'undetermined') {
      permission = await dispatch(updatePermission({ shouldPrompt: true }))
    }
    return permission === 'granted'
  }
}

/** Resolves to whether the recording can start. If it cannot, the user has been told why. */
function checkFreeSpace({ format, ignoresLowStorage }) {
  return async (dispatch, getState, { files }) => {
    // An unknown amount of free space is no reason to miss the noise.
    const freeBytes = await files.getFreeBytes().catch(() => Infinity)
    if (freeBytes < MIN_FREE_BYTES) {
      dispatch(showToast({ messageKey: 'capture.start.storageFull' }))
      return false
    }
    if (freeBytes >= LOW_STORAGE_BYTES || ignoresLowStorage) return true

    const minutesLeft = Math.floor(
      estimateDurationMs(freeBytes - MIN_FREE_BYTES, format) / MINUTE_MS
    )
    dispatch(lowStorageDetected({ freeBytes, minutesLeft }))
    return false
  }
}

/** A recording without the service continues while the app is visible. */
function startForegroundService() {
  return async (dispatch, getState, { foregroundService, t }) => {
    try {
      await foregroundService.start({
        channelName: t('capture.notification.channelName'),
        title: t('capture.notification.title'),
        body: t('capture.notification.body'),
        stopLabel: t('capture.notification.stop'),
        startedAtMs: Date.now()
      })
    } catch {
      dispatch(showToast({ messageKey: 'capture.start.foregroundOnly', isPersistent: true }))
    }
  }
}

function openSession({ chosenFormat, supportsAdts }) {
  return async (dispatch, getState, services) => {
    const { db, player, recorder, captureRuntime } = services
    // First, because Android refuses the service once the user has locked the screen.
    const serviceStarted = dispatch(startForegroundService())
    // On iOS, playback silences a recording.
    await player.stop().catch(() => {})
    // From here on, every recorder event belongs to the recording.
    await recorder.stopMeter().catch(() => {})

    captureRuntime.session = await createSession(services, { chosenFormat, supportsAdts })
    const { recording } = captureRuntime.session
    const { id: recordingId, startedAt, fileName, format } = recording
    // The row comes first, so that audio never exists without one.
    await insertRecording(db, recording)
    await recorder.startRecording({ fileName, format })

    dispatch(captureStarted({ recordingId, startedAt, format: chosenFormat }))
    dispatch(setAutoStop(selectCapture(getState()).autoStopMs))
    dispatch(diaryChanged())
    await serviceStarted
  }
}

function handleStartFailure({ code }) {
  return async (dispatch, getState, { recorder, foregroundService, captureRuntime }) => {
    const { session } = captureRuntime
    if (session) {
      session.isStopRequested = true
      await closeRecorder(recorder)
      // Removes the row and its empty file. If this fails, the next launch does.
      const changes = { ...session.statistics.getFields(), interruptionReason: 'microphoneError' }
      await dispatch(finalizeRecording(session.recording, changes)).catch(() => {})
      captureRuntime.session = null
      dispatch(diaryChanged())
    }
    await closeForegroundService(foregroundService)

    if (code === 'recorderUnavailable' || code === 'recorderBusy') {
      dispatch(recorderErrorChanged(code))
    } else {
      const isFull = code === 'storageFull'
      dispatch(
        showToast({ messageKey: isFull ? 'capture.start.storageFull' : 'capture.start.failed' })
      )
    }
  }
}

/** Starts recording in the `lastFormat` preference. Does nothing during a recording. */
export function startRecording({ ignoresLowStorage = false } = {}) {
  return async (dispatch, getState, { captureRuntime }) => {
    dispatch(listenToRecorder())
    await captureRuntime.captureQueue(async () => {
      if (captureRuntime.session) return
      const { lastFormat, supportsAdts } = selectPreferences(getState())
      const format = lastFormat === 'AAC' && !supportsAdts ? 'M4A' : lastFormat
      dispatch(captureStarting())
      try {
        const canStart =
          (await dispatch(ensurePermission())) &&
          (await dispatch(checkFreeSpace({ format, ignoresLowStorage })))
        if (canStart) await dispatch(openSession({ chosenFormat: format, supportsAdts }))
      } catch (error) {
        await dispatch(handleStartFailure(error))
      }
      if (!captureRuntime.session) dispatch(captureEnded())
    })
    await dispatch(syncMeter())
  }
}
