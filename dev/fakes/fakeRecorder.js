import { createEmitter } from '../../src/tools/emitter'
import { CodedError } from '../../src/tools/errors'
import {
  WAV_HEADER_BYTES,
  countAdtsFrames,
  createAdtsFrames,
  createPcmBytes,
  createWavHeader
} from '../device/audioBytes'
import { DOCUMENT_DIRECTORY } from '../device/memoryDisk'

const SAMPLE_INTERVAL_MS = 100

export function createFakeRecorder({ disk, microphone }) {
  const levelEmitter = createEmitter()
  const interruptionEmitter = createEmitter()

  function appendAudio({ path, format, dbfs, elapsedMs }) {
    if (format === 'WAV') {
      disk.append(path, createPcmBytes({ durationMs: SAMPLE_INTERVAL_MS, dbfs }))
      disk.writeAt(path, 0, createWavHeader(disk.stat(path).sizeBytes - WAV_HEADER_BYTES))
    } else {
      const frameCount =
        countAdtsFrames(elapsedMs) - countAdtsFrames(elapsedMs - SAMPLE_INTERVAL_MS)
      disk.append(path, createAdtsFrames(frameCount))
    }
  }

  function startCapture({ fileName = null, format } = {}) {
    if (microphone.permission !== 'granted' || !microphone.isAvailable) {
      throw new CodedError('recorderUnavailable', 'The microphone cannot be opened')
    }
    const path = fileName && `${DOCUMENT_DIRECTORY}/${fileName}`
    if (path) disk.write(path, format === 'WAV' ? createWavHeader(0) : new Uint8Array(0))

    let sampleIndex = 0
    const timer = setInterval(() => {
      const dbfs = microphone.getDbfs(sampleIndex++)
      const elapsedMs = sampleIndex * SAMPLE_INTERVAL_MS
      try {
        if (path) appendAudio({ path, format, dbfs, elapsedMs })
      } catch {
        interrupt('storageFull')
        return
      }
      levelEmitter.emit({ dbfs, elapsedMs })
    }, SAMPLE_INTERVAL_MS)

    function release() {
      clearInterval(timer)
      microphone.capture = null
    }

    function interrupt(reason) {
      release()
      interruptionEmitter.emit({ reason })
    }

    microphone.capture = { fileName, interrupt, release }
  }

  const isRecording = () => Boolean(microphone.capture?.fileName)

  return {
    addLevelListener: levelEmitter.addListener,
    addInterruptionListener: interruptionEmitter.addListener,

    async startMeter() {
      if (!microphone.capture) startCapture()
    },

    async stopMeter() {
      if (!isRecording()) microphone.capture?.release()
    },

    async startRecording({ fileName, format }) {
      if (isRecording()) throw new CodedError('recorderBusy', 'A recording is in progress')
      microphone.capture?.release()
      startCapture({ fileName, format })
    },

    async stopRecording() {
      if (isRecording()) microphone.capture.release()
    }
  }
}
