// react-native-audio-record, with its patch applied.
import { Platform } from 'react-native'

import { DOCUMENT_DIRECTORY } from '../../dev/device/memoryDisk'
import { startMicrophoneCapture } from '../../dev/device/microphoneCapture'
import { applyInterruptionCause } from './interruptionCause'
import { defineProcessState, getMockDevice } from './mockDevice'

const isAndroid = Platform.OS === 'android'
const CHUNK_BYTES = isAndroid ? 3584 : 2048
const ERROR_CODES = {
  call: 'call',
  microphoneError: 'microphoneError',
  storageFull: 'writeError',
  writeError: 'writeError'
}

const getState = defineProcessState(() => ({ options: null, capture: null, listeners: {} }))

function emitChunks(listeners, pcmBytes) {
  const buffer = Buffer.from(pcmBytes.buffer, pcmBytes.byteOffset, pcmBytes.length)
  for (let start = 0; start < buffer.length; start += CHUNK_BYTES) {
    listeners.data?.(buffer.toString('base64', start, start + CHUNK_BYTES))
  }
}

export default {
  init(options) {
    getState().options = options
  },

  /** Replaces the previous listener of `eventName`. */
  on(eventName, listener) {
    const { listeners } = getState()
    listeners[eventName] = listener
    return {
      remove() {
        if (listeners[eventName] === listener) delete listeners[eventName]
      }
    }
  },

  async start() {
    const device = getMockDevice()
    const state = getState()
    const { meterOnly, wavFile = 'audio.wav' } = state.options

    function onInterrupt(reason) {
      if (isAndroid && reason === 'call') {
        state.capture.mute()
        return
      }
      applyInterruptionCause(device, reason)
      state.capture.release()
      state.listeners.error?.(ERROR_CODES[reason])
    }

    try {
      state.capture = startMicrophoneCapture(device, {
        path: meterOnly ? null : `${DOCUMENT_DIRECTORY}/${wavFile}`,
        format: 'WAV',
        onWindow: ({ pcmBytes }) => emitChunks(state.listeners, pcmBytes),
        onInterrupt
      })
    } catch (error) {
      throw Object.assign(new Error(error.message), { code: 'startFailed' })
    }
  },

  async stop() {
    await getState().capture?.close()
  }
}
