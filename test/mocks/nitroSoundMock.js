// react-native-nitro-sound, with its patch applied.
import { Platform } from 'react-native'

import { startAudioPlayback } from '../../dev/device/audioPlayback'
import { startMicrophoneCapture } from '../../dev/device/microphoneCapture'
import { applyInterruptionCause } from './interruptionCause'
import { getMockDevice } from './mockDevice'

const isAndroid = Platform.OS === 'android'

export const AudioSourceAndroidType = { VOICE_RECOGNITION: 6 }
export const OutputFormatAndroidType = { MPEG_4: 2, AAC_ADTS: 6 }
export const AudioEncoderAndroidType = { AAC: 3 }

/** The simulated microphone writes only 44.1 kHz mono AAC, so any other request is an error. */
function selectFormat(path, options) {
  if (!isAndroid) {
    if (options) throw new Error('An iOS release build can corrupt the options object')
    return path.endsWith('.aac') ? 'AAC' : 'M4A'
  }
  const { OutputFormatAndroid, ...encodingOptions } = options
  expect(encodingOptions).toEqual({
    AudioSourceAndroid: 6,
    AudioEncoderAndroid: 3,
    AudioSamplingRate: 44100,
    AudioChannels: 1,
    AudioEncodingBitRate: 128000
  })
  return OutputFormatAndroid === OutputFormatAndroidType.AAC_ADTS ? 'AAC' : 'M4A'
}

function createRecorderMethods(device) {
  let listener = null
  let capture = null
  let positionMs = 0

  function emitLevel(currentMetering) {
    listener?.({ isRecording: true, currentPosition: positionMs, currentMetering })
  }

  function onInterrupt(reason) {
    applyInterruptionCause(device, reason)
    if (!isAndroid || reason === 'microphoneError') {
      capture.release()
      listener?.({ isRecording: false, currentPosition: 0 })
    } else if (reason === 'call') {
      capture.mute()
    } else {
      capture.stopWriting()
    }
  }

  return {
    addRecordBackListener(callback) {
      listener = callback
    },

    removeRecordBackListener() {
      listener = null
    },

    async startRecorder(path, options, isMeteringEnabled) {
      const format = selectFormat(path, options)
      function onWindow({ dbfs, elapsedMs }) {
        positionMs = elapsedMs
        emitLevel(isMeteringEnabled ? dbfs : 0)
      }
      try {
        capture = startMicrophoneCapture(device, { path, format, onWindow, onInterrupt })
      } catch (error) {
        // Its errors have no code.
        throw new Error(error.message)
      }
      // MediaRecorder's first amplitude is always 0.
      if (isAndroid) emitLevel(-160)
    },

    async stopRecorder() {
      // The timer can fire once more after metering is disabled.
      emitLevel(0)
      await capture?.close()
      if (isAndroid && positionMs === 0) throw new Error('stop failed.')
    }
  }
}

function createPlayerMethods(device) {
  const listeners = {}
  let playback = null

  const createEvent = ({ durationMs, positionMs }) => ({
    duration: durationMs,
    currentPosition: positionMs
  })

  return {
    addPlayBackListener(callback) {
      listeners.progress = callback
    },

    addPlaybackEndListener(callback) {
      listeners.end = callback
    },

    async startPlayer(path) {
      try {
        playback = await startAudioPlayback(device, {
          path,
          positionMs: 0,
          onProgress: state => listeners.progress?.(createEvent(state)),
          onEnd: state => listeners.end?.(createEvent(state))
        })
      } catch {
        throw new Error(`Playback error: ${path}`)
      }
      // The iOS playback session has no input.
      if (!isAndroid) device.microphone.capture?.mute()
      // Android's timer fires at once, before any seek.
      if (isAndroid) listeners.progress?.(createEvent(playback))
    },

    async seekToPlayer(positionMs) {
      if (!playback) throw new Error('No player instance')
      playback.positionMs = positionMs
    },

    async stopPlayer() {
      playback?.release()
      playback = null
    }
  }
}

export function createSound() {
  const device = getMockDevice()
  return {
    ...createRecorderMethods(device),
    ...createPlayerMethods(device),

    setSubscriptionDuration(seconds) {
      if (seconds !== 0.1) throw new RangeError(`The mock supports only 0.1 s, not ${seconds} s`)
    }
  }
}
