import { AUDIO_FORMATS } from '../../../tools/audioFormats'
import { calculateLevel } from '../../../tools/levels'
import { recorderErrorChanged, silenceChanged } from '../captureSlice'
import { saveCheckpoint } from '../checkpoint'
import { stopRecording, stopSession } from './stopRecording'
import { syncMeter } from './syncMeter'

const CHECKPOINT_INTERVAL_MS = 5000

function addSessionSample(context, session, { dbfs, elapsedMs }) {
  const { dispatch, captureRuntime } = context
  const { statistics, recording } = session
  const wasSilenced = statistics.isSilenced()
  statistics.addSample({ dbfs, elapsedMs })
  if (statistics.isSilenced() !== wasSilenced) dispatch(silenceChanged(!wasSilenced))

  if (elapsedMs >= AUDIO_FORMATS[recording.format].maxDurationMs) {
    dispatch(stopSession(session, { interruptionReason: 'lengthLimit' }))
  } else if (elapsedMs >= session.autoStopPositionMs) {
    dispatch(stopSession(session, { isAutoStop: true }))
  } else if (elapsedMs - session.lastCheckpointMs >= CHECKPOINT_INTERVAL_MS) {
    session.lastCheckpointMs = elapsedMs
    saveCheckpoint(context, session).then(cause => cause && dispatch(stopSession(session, cause)))
  }

  const level = calculateLevel(dbfs)
  session.latestSample = { level, elapsedMs, peakLevel: statistics.getPeakLevel() }
  captureRuntime.levelEmitter.emit(session.latestSample)
}

function handleLevel(context, sample) {
  const { session, levelEmitter } = context.captureRuntime
  if (!session) {
    levelEmitter.emit({ level: calculateLevel(sample.dbfs), elapsedMs: null, peakLevel: null })
  } else if (!session.isStopRequested) {
    // A recorder that is closing can emit a false 0 dBFS.
    addSessionSample(context, session, sample)
  }
}

function handleInterruption({ dispatch, captureRuntime: { session } }, { reason }) {
  if (session) {
    dispatch(stopSession(session, { interruptionReason: reason }))
    return
  }
  // Restarting a meter that has failed could repeat without end, so the user retries instead.
  if (reason !== 'call') dispatch(recorderErrorChanged('recorderUnavailable'))
  dispatch(syncMeter())
}

/** Adds the store's listeners, once. They stay for the life of the process. */
export function listenToRecorder() {
  return (dispatch, getState, services) => {
    const { recorder, foregroundService, captureRuntime } = services
    if (captureRuntime.isListening) return
    captureRuntime.isListening = true

    const context = { ...services, dispatch }
    recorder.addLevelListener(sample => handleLevel(context, sample))
    recorder.addInterruptionListener(event => handleInterruption(context, event))
    foregroundService.addStopListener(() => dispatch(stopRecording()))
  }
}
