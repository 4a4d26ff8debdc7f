import pLimit from 'p-limit'

import { createEmitter } from '../../src/tools/emitter'
import { CodedError } from '../../src/tools/errors'
import { startAudioPlayback } from '../device/audioPlayback'

export function createFakePlayer(device) {
  const progressEmitter = createEmitter()
  const endEmitter = createEmitter()
  const enqueue = pLimit(1)

  function stop() {
    device.playback?.release()
  }

  async function play({ path, positionMs }) {
    stop()
    try {
      await startAudioPlayback(device, {
        path,
        positionMs,
        onProgress: playback => progressEmitter.emit({ positionMs: playback.positionMs }),
        onEnd: () => endEmitter.emit()
      })
    } catch (cause) {
      throw new CodedError('playbackFailed', `Cannot play ${path}`, { cause })
    }
  }

  function seek(positionMs) {
    if (device.playback) device.playback.positionMs = positionMs
  }

  return {
    addProgressListener: progressEmitter.addListener,
    addEndListener: endEmitter.addListener,
    play: request => enqueue(play, request),
    seek: positionMs => enqueue(seek, positionMs),
    stop: () => enqueue(stop)
  }
}
