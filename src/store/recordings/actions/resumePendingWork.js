import { getAudioPath } from '../../../tools/audioPaths'
import { listPendingIds } from '../../db/recordingMaintenance'
import { getRecording, updateRecording } from '../../db/recordingsTable'
import { diaryChanged } from '../../diary'
import {
  MAX_PARSED_ADTS_MS,
  MIN_DURATION_MS,
  isTooShort,
  measureDurationMs,
  openRecordingSource
} from '../audioFiles'
import { discardRecording } from '../discardRecording'
import { createDurationFields } from '../recordingRows'
import { remuxRecording } from './remuxRecording'

/** Resolves to `{ recording, source }`, or to `{}` if the row or its file is gone. */
async function openRecording({ db, files }, recordingId) {
  const recording = await getRecording(db, recordingId)
  const source = recording && (await openRecordingSource(files, recording))
  return source ? { recording, source } : {}
}

/** Applies the 1 s rule to a recording whose file was unreadable when it was finalised. */
async function discardIfTooShort(services, recording, source) {
  if (recording.durationMs >= MIN_DURATION_MS) return false
  const durationMs = await measureDurationMs(recording, source, MAX_PARSED_ADTS_MS)
  if (!isTooShort({ format: recording.format, durationMs, sizeBytes: source.sizeBytes })) {
    return false
  }
  await services.captureRuntime.fileQueue(() => discardRecording(services, recording))
  return true
}

/** The hash is stored last, so a row without one is measured again at the next launch. */
async function measureAndHash(services, recordingId) {
  const { db, files } = services
  const { recording, source } = await openRecording(services, recordingId)
  if (!recording || recording.sha256) return

  const durationMs = await measureDurationMs(recording, source, MAX_PARSED_ADTS_MS)
  await updateRecording(db, recordingId, {
    ...createDurationFields(recording, durationMs),
    fileSizeBytes: source.sizeBytes,
    sha256: await files.computeSha256(getAudioPath(files, recording.fileName))
  })
}

function completeRecording(recordingId) {
  return async (dispatch, getState, services) => {
    const { recording, source } = await openRecording(services, recordingId)
    if (!recording) return
    try {
      if (await discardIfTooShort(services, recording, source)) return
      if (recording.targetFormat) await dispatch(remuxRecording(recording, source))
      await measureAndHash(services, recordingId)
    } finally {
      dispatch(diaryChanged())
    }
  }
}

/**
 * Remuxes, measures and hashes every finished recording that needs it, one at a time. Never rejects:
 * a recording that fails stays pending for the next call. Do not await it while holding
 * `audioFileLock`.
 */
export function resumePendingWork() {
  return (dispatch, getState, { db, captureRuntime }) =>
    captureRuntime.workQueue(async () => {
      for (const recordingId of await listPendingIds(db).catch(() => [])) {
        await dispatch(completeRecording(recordingId)).catch(() => {})
      }
    })
}
