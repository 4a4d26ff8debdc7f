import { createEmitter } from '../../src/tools/emitter'
import { CodedError } from '../../src/tools/errors'
import { DOCUMENT_DIRECTORY } from '../device/memoryDisk'
import { startMicrophoneCapture } from '../device/microphoneCapture'

export function createFakeRecorder(device) {
  const { microphone } = device
  const levelEmitter = createEmitter()
  const interruptionEmitter = createEmitter()

  function startCapture({ path = null, format } = {}) {
    const capture = startMicrophoneCapture(device, {
      path,
      format,
      onWindow: ({ dbfs, elapsedMs }) => levelEmitter.emit({ dbfs, elapsedMs }),
      async onInterrupt(reason) {
        await capture.close()
        interruptionEmitter.emit({ reason })
      }
    })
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
      startCapture({ path: `${DOCUMENT_DIRECTORY}/${fileName}`, format })
    },

    async stopRecording() {
      if (isRecording()) await microphone.capture.close()
    }
  }
}
