import { HOUR_MS, MINUTE_MS, createTimestamp } from '../../../tools/timestamps'
import { autoStopChanged, selectCapture } from '../captureSlice'

// The durations that the user can choose besides null, which is off.
export const AUTO_STOP_OPTIONS_MS = [5 * MINUTE_MS, 30 * MINUTE_MS, 2 * HOUR_MS]

/** Applies to later recordings from their start, and to the one in progress from now. */
export function setAutoStop(autoStopMs) {
  return (dispatch, getState, { captureRuntime: { session } }) => {
    const isRecording = selectCapture(getState()).status === 'recording'
    if (isRecording) {
      session.autoStopPositionMs = session.statistics.getDurationMs() + (autoStopMs ?? Infinity)
    }
    const autoStopAt = isRecording && autoStopMs ? createTimestamp(Date.now() + autoStopMs) : null
    dispatch(autoStopChanged({ autoStopMs, autoStopAt }))
  }
}
