import pLimit from 'p-limit'

import { getAudioPath } from '../tools/audioPaths'
import { createEmitter } from '../tools/emitter'
import { CodedError } from '../tools/errors'
import { startAacCapture } from './aacCapture'
import { isStorageFull } from './freeSpace'
import { startPcmCapture } from './pcmCapture'

export function createRecorder(files) {
  const levelEmitter = createEmitter()
  const interruptionEmitter = createEmitter()
  // The microphone serves one capture at a time, so starts and stops never overlap.
  const enqueue = pLimit(1)
  // `{ isRecording, isStopping, stop() }`, from the start of a capture until it is stopped.
  let activeCapture = null

  async function startCapture({ fileName = null, format = 'WAV' } = {}) {
    const capture = { isRecording: fileName !== null, isStopping: false }
    const listeners = {
      onLevel(sample) {
        // An event during a stop can carry a false 0 dBFS.
        if (!capture.isStopping) levelEmitter.emit(sample)
      },
      onError: reason => handleCaptureError(capture, reason)
    }

    activeCapture = capture
    try {
      capture.stop = await (format === 'WAV'
        ? startPcmCapture({ fileName, ...listeners })
        : startAacCapture({ path: getAudioPath(files, fileName), format, ...listeners }))
    } catch (cause) {
      activeCapture = null
      const code = (await isOutOfSpace(capture)) ? 'storageFull' : 'recorderUnavailable'
      throw new CodedError(code, `Cannot start capturing ${fileName ?? 'the meter'}`, { cause })
    }
  }

  async function stopCapture() {
    const capture = activeCapture
    if (!capture) return
    capture.isStopping = true
    activeCapture = null
    await capture.stop()
  }

  const isOutOfSpace = async capture => capture.isRecording && (await isStorageFull())

  function handleCaptureError(capture, reason) {
    if (capture.isStopping) return
    capture.isStopping = true
    enqueue(async () => {
      if (activeCapture !== capture) return
      // The interruption is reported even if the stop fails.
      await stopCapture().catch(() => {})
      interruptionEmitter.emit({ reason: (await isOutOfSpace(capture)) ? 'storageFull' : reason })
    })
  }

  return {
    addLevelListener: levelEmitter.addListener,
    addInterruptionListener: interruptionEmitter.addListener,

    startMeter: () =>
      enqueue(async () => {
        if (!activeCapture) await startCapture()
      }),

    stopMeter: () =>
      enqueue(async () => {
        if (!activeCapture?.isRecording) await stopCapture()
      }),

    startRecording: ({ fileName, format }) =>
      enqueue(async () => {
        if (activeCapture?.isRecording) {
          throw new CodedError('recorderBusy', `Cannot start ${fileName} during a recording`)
        }
        await stopCapture()
        await startCapture({ fileName, format })
      }),

    stopRecording() {
      // Level events end at the call, not when the queue reaches it.
      if (activeCapture?.isRecording) activeCapture.isStopping = true
      return enqueue(async () => {
        if (activeCapture?.isRecording) await stopCapture()
      })
    }
  }
}
