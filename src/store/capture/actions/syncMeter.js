import { recorderErrorChanged, selectCapture } from '../captureSlice'

/** Queues starting or stopping the idle meter, whichever the state then calls for. Never rejects. */
export function syncMeter() {
  return (dispatch, getState, { recorder, captureRuntime }) =>
    captureRuntime.captureQueue(async () => {
      if (captureRuntime.session) return
      const { microphonePermission, recorderError } = selectCapture(getState())
      const shouldRun =
        captureRuntime.isMeterRequested && microphonePermission === 'granted' && !recorderError
      try {
        await (shouldRun ? recorder.startMeter() : recorder.stopMeter())
      } catch {
        if (shouldRun) dispatch(recorderErrorChanged('recorderUnavailable'))
      }
    })
}
