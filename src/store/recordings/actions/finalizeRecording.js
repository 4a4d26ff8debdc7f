import { updateRecording } from '../../db/recordingsTable'
import { MIN_DURATION_MS, isTooShort, measureDurationMs, openRecordingSource } from '../audioFiles'
import { discardRecording } from '../discardRecording'
import { createDurationFields, getFinishedStatus } from '../recordingRows'

// Saving must be immediate. `resumePendingWork` measures longer ADTS files afterwards.
const MAX_PARSED_MS = 30_000

/** Resolves to `{ hasFile, sizeBytes, durationMs, isDiscardable }`, also if the file is unreadable. */
async function inspectAudio(files, recording, isDurationFinal) {
  const { format, durationMs: reportedMs } = recording
  let source
  try {
    source = await openRecordingSource(files, recording)
    if (!source) {
      return { hasFile: false, durationMs: reportedMs, isDiscardable: reportedMs < MIN_DURATION_MS }
    }
    const { sizeBytes } = source
    const durationMs = await measureDurationMs(recording, source, MAX_PARSED_MS)
    const isDiscardable = isTooShort({ format, durationMs, sizeBytes })
    return { hasFile: true, sizeBytes, durationMs, isDiscardable }
  } catch (error) {
    const sizeBytes = source?.sizeBytes
    // An encoder that is stopped at once can leave an invalid file.
    const isDiscardable =
      isDurationFinal &&
      error.code === 'unreadableAudio' &&
      isTooShort({ format, durationMs: reportedMs, sizeBytes })
    return { hasFile: true, sizeBytes, durationMs: reportedMs, isDiscardable }
  }
}

/**
 * Takes a row out of status 'recording' once its file is closed. `changes` are the row's newer
 * values; without a `durationMs` among them, the row's own is only a checkpoint. The caller
 * dispatches `diaryChanged`.
 *
 * Resolves to `{ recording }` if it is kept, and to `{ writtenEntryId }` if it is discarded. Rejects
 * if the database write fails; the next launch then recovers the row.
 */
export function finalizeRecording(row, changes) {
  return async (dispatch, getState, services) => {
    const recording = { ...row, ...changes }
    const audio = await inspectAudio(services.files, recording, 'durationMs' in changes)
    if (audio.isDiscardable) return { writtenEntryId: await discardRecording(services, recording) }

    const fields = {
      ...changes,
      ...createDurationFields(recording, audio.durationMs),
      fileSizeBytes: audio.sizeBytes,
      status: getFinishedStatus(recording, audio.hasFile)
    }
    await updateRecording(services.db, recording.id, fields)
    return { recording: { ...recording, ...fields } }
  }
}
