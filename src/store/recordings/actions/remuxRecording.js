import { readAudioDurationMs, readAudioFormat } from '../../../tools/audioDuration'
import { getAudioPath } from '../../../tools/audioPaths'
import { CodedError } from '../../../tools/errors'
import { remuxAdtsToM4a } from '../../../tools/remux'
import { hasRecordingNamed } from '../../db/recordingMaintenance'
import { getRecording, updateRecording } from '../../db/recordingsTable'
import { diaryChanged } from '../../diary'
import { showToast } from '../../toasts'
import { MAX_PARSED_ADTS_MS, MIN_FREE_BYTES, openAudioSource } from '../audioFiles'
import { createDurationFields } from '../recordingRows'
import { remuxEnded, remuxProgressed } from '../recordingsSlice'
import { createNotice } from '../recordingToasts'
import { getRedundantFileName, getStagingDirectory, removeRedundantFile } from '../remuxFiles'

// After these errors the recording stays AAC. After any other, the next launch retries.
const ABANDONMENT_MESSAGE_KEYS = {
  audioTooLong: 'capture.keptAsAac.tooLong',
  storageFull: 'capture.keptAsAac.storageFull',
  unreadableAudio: 'capture.keptAsAac.failed',
  emptyAudio: 'capture.keptAsAac.failed',
  remuxMismatch: 'capture.keptAsAac.failed',
  fileNameTaken: 'capture.keptAsAac.failed'
}

/** Resolves to the duration of the source. */
async function writeStagedFile(files, { recording, source, stagedPath, onProgress }) {
  if (recording.durationMs > MAX_PARSED_ADTS_MS) {
    throw new CodedError('audioTooLong', `durationMs ${recording.durationMs} is too long to remux`)
  }
  if ((await files.getFreeBytes()) < source.sizeBytes + MIN_FREE_BYTES) {
    throw new CodedError('storageFull', `No space for a copy of ${source.sizeBytes} bytes`)
  }

  await files.remove(stagedPath)
  await files.makeDirectory(getStagingDirectory(files))
  // A recorder that cannot write ADTS has already written M4A, under the wrong extension.
  if ((await readAudioFormat(source)) === 'M4A') {
    await files.copyFile(getAudioPath(files, recording.fileName), stagedPath)
    return readAudioDurationMs(source)
  }
  return remuxAdtsToM4a({
    source,
    appendBytes: bytes => files.appendBytes(stagedPath, bytes),
    maxDurationMs: MAX_PARSED_ADTS_MS,
    onProgress
  })
}

/** Resolves to the size of the staged file. */
async function verifyStagedFile(files, stagedPath, expectedDurationMs) {
  const staged = await openAudioSource(files, stagedPath)
  const durationMs = await readAudioDurationMs(staged)
  // The two containers can round the same duration differently.
  if (Math.abs(durationMs - expectedDurationMs) > 1) {
    throw new CodedError(
      'remuxMismatch',
      `Expected ${expectedDurationMs} ms, read ${durationMs} ms`
    )
  }
  return staged.sizeBytes
}

/** Removes the file that the row does not refer to, which ends the remux in either format. */
async function clearTargetFormat({ db, files }, recording) {
  await removeRedundantFile({ db, files }, recording)
  return updateRecording(db, recording.id, { targetFormat: null })
}

async function switchToStagedFile({ db, files }, recording, { stagedPath, sizeBytes, durationMs }) {
  const fileName = getRedundantFileName(recording)
  const targetPath = getAudioPath(files, fileName)
  if (await hasRecordingNamed(db, [fileName])) {
    throw new CodedError('fileNameTaken', `Another recording has fileName ${fileName}`)
  }
  await removeRedundantFile({ db, files }, recording)
  await files.moveFile(stagedPath, targetPath)
  if ((await files.getSize(targetPath)) !== sizeBytes) {
    throw new CodedError('remuxMismatch', `${fileName} does not have ${sizeBytes} bytes`)
  }

  const changes = { fileName, format: 'M4A', fileSizeBytes: sizeBytes, sha256: null }
  await updateRecording(db, recording.id, {
    ...changes,
    ...createDurationFields(recording, durationMs)
  })
  await clearTargetFormat({ db, files }, { ...recording, ...changes })
}

/** Runs `changeFiles(recording)` while no one uses the audio, unless the row has been deleted. */
function runWithExclusiveAccess(recordingId, changeFiles) {
  return (dispatch, getState, { db, audioFileLock, captureRuntime }) =>
    audioFileLock.runExclusive(() =>
      captureRuntime.fileQueue(async () => {
        const recording = await getRecording(db, recordingId)
        if (!recording?.targetFormat) return
        try {
          await changeFiles(recording)
        } finally {
          dispatch(diaryChanged())
        }
      })
    )
}

function abandonRemux(recordingId, messageKey) {
  return (dispatch, getState, services) =>
    services.captureRuntime.fileQueue(async () => {
      const recording = await getRecording(services.db, recordingId)
      if (recording?.format !== 'AAC') return
      await clearTargetFormat(services, recording)
      dispatch(showToast(createNotice(messageKey, recordingId)))
    })
}

/**
 * Brings a recording with a `targetFormat` to its final format: M4A, or AAC if remuxing is not
 * possible. Call it in `workQueue`. Rejects after an error that a retry may not meet.
 */
export function remuxRecording(recording, source) {
  return async (dispatch, getState, services) => {
    const { files } = services
    const { id: recordingId } = recording
    if (recording.format === 'M4A') {
      return dispatch(runWithExclusiveAccess(recordingId, row => clearTargetFormat(services, row)))
    }

    const stagedPath = `${getStagingDirectory(files)}/${getRedundantFileName(recording)}`
    const onProgress = progress => dispatch(remuxProgressed({ recordingId, progress }))
    let abandonmentKey
    try {
      onProgress(0)
      const durationMs = await writeStagedFile(files, { recording, source, stagedPath, onProgress })
      const sizeBytes = await verifyStagedFile(files, stagedPath, durationMs)
      onProgress(1)
      await dispatch(
        runWithExclusiveAccess(recordingId, row =>
          switchToStagedFile(services, row, { stagedPath, sizeBytes, durationMs })
        )
      )
    } catch (error) {
      abandonmentKey = ABANDONMENT_MESSAGE_KEYS[error.code]
      if (!abandonmentKey) throw error
    } finally {
      dispatch(remuxEnded())
      await files.remove(stagedPath).catch(() => {})
    }
    if (abandonmentKey) await dispatch(abandonRemux(recordingId, abandonmentKey))
  }
}
