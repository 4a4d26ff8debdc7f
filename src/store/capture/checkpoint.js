// While Android records AAC it reports neither a full disk nor a failed write, and level events
// continue. So each checkpoint also looks for both.
import { getAudioPath } from '../../tools/audioPaths'
import { updateRecording } from '../db/recordingsTable'
import { MIN_FREE_BYTES } from '../recordings'

// Far longer than an encoder buffers sound before it writes.
const WRITE_TIMEOUT_MS = 30_000

async function hasStoppedWriting(files, session) {
  const { recording, statistics } = session
  if (recording.format !== 'AAC') return false
  const sizeBytes = await files.getSize(getAudioPath(files, recording.fileName))
  // Digital silence encodes to so few bytes that a buffer can hold minutes of it.
  if (sizeBytes > session.lastSizeBytes || statistics.isSilenced()) {
    session.lastSizeBytes = sizeBytes
    session.lastGrowthMs = statistics.getDurationMs()
  }
  return statistics.getDurationMs() - session.lastGrowthMs >= WRITE_TIMEOUT_MS
}

/**
 * Stores the statistics so far. Resolves to the cause for `stopSession` if the recording must stop,
 * else to null. A failed step is no reason to stop, because the audio is still being written.
 */
export async function saveCheckpoint({ db, files }, session) {
  const [freeBytes, isStalled] = await Promise.all([
    files.getFreeBytes().catch(() => Infinity),
    hasStoppedWriting(files, session).catch(() => false),
    updateRecording(db, session.recording.id, session.statistics.getFields()).catch(() => {})
  ])
  if (freeBytes < MIN_FREE_BYTES) return { interruptionReason: 'storageFull' }
  return isStalled ? { interruptionReason: 'writeError', durationMs: session.lastGrowthMs } : null
}
