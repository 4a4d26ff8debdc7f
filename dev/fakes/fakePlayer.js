import { readAudioDurationMs } from '../../src/tools/audioDuration'
import { createEmitter } from '../../src/tools/emitter'
import { CodedError } from '../../src/tools/errors'

const PROGRESS_INTERVAL_MS = 100

export function createFakePlayer(device) {
  const progressEmitter = createEmitter()
  const endEmitter = createEmitter()

  async function readDurationMs(path) {
    try {
      return await readAudioDurationMs({
        sizeBytes: device.disk.stat(path).sizeBytes,
        readBytes: async (start, end) => device.disk.read(path, start, end)
      })
    } catch (cause) {
      throw new CodedError('playbackFailed', `Cannot play ${path}`, { cause })
    }
  }

  return {
    addProgressListener: progressEmitter.addListener,
    addEndListener: endEmitter.addListener,

    async play({ path, positionMs }) {
      device.playback?.release()
      const durationMs = await readDurationMs(path)
      const timer = setInterval(() => {
        playback.positionMs = Math.min(durationMs, playback.positionMs + PROGRESS_INTERVAL_MS)
        progressEmitter.emit({ positionMs: playback.positionMs })
        if (playback.positionMs < durationMs) return
        playback.release()
        endEmitter.emit()
      }, PROGRESS_INTERVAL_MS)
      const playback = {
        path,
        positionMs,
        release() {
          clearInterval(timer)
          device.playback = null
        }
      }
      device.playback = playback
    },

    async seek(positionMs) {
      if (device.playback) device.playback.positionMs = positionMs
    },

    async stop() {
      device.playback?.release()
    }
  }
}
