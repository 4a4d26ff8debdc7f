import { CodedError } from '../../src/tools/errors'
import { createPcmBytes } from './audioBytes'
import { createAudioFileWriter } from './audioFileWriters'

const WINDOW_MS = 100
const SILENCE_DBFS = -160

/**
 * Opens the device's microphone, and writes to `path` unless it is null. Every 100 ms it calls
 * `onWindow({ dbfs, elapsedMs, pcmBytes })`, where `pcmBytes` is set for the format 'WAV' only.
 *
 * `onInterrupt(reason)` fires on a full disk and for `microphone.capture.interrupt(reason)`. The
 * caller responds as its platform does, with `release()`, `mute()` or `stopWriting()`.
 */
export function startMicrophoneCapture(device, { path, format, onWindow, onInterrupt }) {
  const { microphone } = device
  if (microphone.permission !== 'granted' || !microphone.isAvailable || microphone.capture) {
    throw new CodedError('recorderUnavailable', 'The microphone cannot be opened')
  }
  const writer = path && createAudioFileWriter(device, { path, format })
  let isWriting = Boolean(writer)
  let isMuted = false
  let windowIndex = 0

  function readPcmBytes(dbfs) {
    if (microphone.getPcmBytes && !isMuted) return microphone.getPcmBytes(windowIndex)
    return createPcmBytes({ durationMs: WINDOW_MS, dbfs })
  }

  const timer = setInterval(() => {
    const dbfs = isMuted ? SILENCE_DBFS : microphone.getDbfs(windowIndex)
    const pcmBytes = format === 'WAV' ? readPcmBytes(dbfs) : null
    windowIndex++
    const audioWindow = { dbfs, pcmBytes, elapsedMs: windowIndex * WINDOW_MS }
    try {
      if (isWriting) writer.append(audioWindow)
    } catch {
      onInterrupt('storageFull')
      return
    }
    onWindow(audioWindow)
  }, WINDOW_MS)

  const capture = {
    fileName: path?.split('/').pop() ?? null,
    interrupt: onInterrupt,

    mute() {
      isMuted = true
    },

    stopWriting() {
      isWriting = false
    },

    /** Frees the microphone and leaves the file as it is, as the death of the process does. */
    release() {
      clearInterval(timer)
      if (microphone.capture === capture) microphone.capture = null
    },

    /** Frees the microphone and finishes the file. */
    async close() {
      capture.release()
      await writer?.finish()
    }
  }
  microphone.capture = capture
  return capture
}
