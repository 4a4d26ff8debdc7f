import pLimit from 'p-limit'
import { createSound } from 'react-native-nitro-sound'

import { createEmitter } from '../tools/emitter'
import { CodedError } from '../tools/errors'

const PROGRESS_INTERVAL_SECONDS = 0.1

export function createPlayer() {
  const progressEmitter = createEmitter()
  const endEmitter = createEmitter()
  // A stop that overtakes a start would leave the audio playing.
  const enqueue = pLimit(1)
  const sound = createSound()
  // 'idle', 'starting' or 'playing'
  let state = 'idle'

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS)
  sound.addPlayBackListener(({ currentPosition }) => {
    // While starting, the position is the one before the seek.
    if (state === 'playing') progressEmitter.emit({ positionMs: Math.round(currentPosition) })
  })
  sound.addPlaybackEndListener(() => {
    if (state === 'idle') return
    state = 'idle'
    endEmitter.emit()
  })

  async function stop() {
    state = 'idle'
    await sound.stopPlayer()
  }

  async function play({ path, positionMs }) {
    await stop()
    state = 'starting'
    try {
      // The library cannot load a file without playing it.
      await sound.startPlayer(path)
      if (positionMs > 0) await sound.seekToPlayer(positionMs)
    } catch (cause) {
      await stop()
      throw new CodedError('playbackFailed', `Cannot play ${path}`, { cause })
    }
    if (state === 'starting') state = 'playing'
  }

  async function seek(positionMs) {
    if (state === 'playing') await sound.seekToPlayer(positionMs)
  }

  return {
    addProgressListener: progressEmitter.addListener,
    addEndListener: endEmitter.addListener,
    play: request => enqueue(play, request),
    seek: positionMs => enqueue(seek, positionMs),
    stop: () => enqueue(stop)
  }
}
