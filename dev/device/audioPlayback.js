import { readAudioDurationMs } from '../../src/tools/audioDuration'

const PROGRESS_INTERVAL_MS = 100

/** Plays `path` on the device's speaker. Rejects if the file is absent or has no readable audio. */
export async function startAudioPlayback(device, { path, positionMs, onProgress, onEnd }) {
  const durationMs = await readAudioDurationMs({
    sizeBytes: device.disk.stat(path).sizeBytes,
    readBytes: async (start, end) => device.disk.read(path, start, end)
  })
  device.playback?.release()

  const timer = setInterval(() => {
    playback.positionMs = Math.min(durationMs, playback.positionMs + PROGRESS_INTERVAL_MS)
    onProgress(playback)
    if (playback.positionMs < durationMs) return
    playback.release()
    onEnd(playback)
  }, PROGRESS_INTERVAL_MS)

  const playback = {
    path,
    positionMs,
    durationMs,
    release() {
      clearInterval(timer)
      if (device.playback === playback) device.playback = null
    }
  }
  device.playback = playback
  return playback
}
