import { recorderErrorChanged, selectCapture } from '../captureSlice'
import { checkMicrophone } from './microphonePermission'
import { listenToRecorder } from './recorderEvents'
import { syncMeter } from './syncMeter'

/** Requests the idle meter, which then runs whenever it can. Also retries after a recorder error. */
export function startMeter() {
  return (dispatch, getState, { captureRuntime }) => {
    captureRuntime.isMeterRequested = true
    dispatch(listenToRecorder())
    dispatch(recorderErrorChanged(null))
    const isPermissionKnown = selectCapture(getState()).microphonePermission !== 'unknown'
    return dispatch(isPermissionKnown ? syncMeter() : checkMicrophone())
  }
}

/** Withdraws the request for the idle meter. A recording continues. */
export function stopMeter() {
  return (dispatch, getState, { captureRuntime }) => {
    captureRuntime.isMeterRequested = false
    return dispatch(syncMeter())
  }
}

/**
 * Calls `listener({ level, elapsedMs, peakLevel })` for each sample, and at once with the latest
 * sample of a recording. The idle meter's `elapsedMs` and `peakLevel` are null. Returns a function
 * that removes the listener.
 */
export function subscribeToLevels(listener) {
  return (dispatch, getState, { captureRuntime }) => {
    const latestSample = captureRuntime.session?.latestSample
    if (latestSample) listener(latestSample)
    return captureRuntime.levelEmitter.addListener(listener)
  }
}
