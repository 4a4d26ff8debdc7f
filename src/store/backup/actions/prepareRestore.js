import { planMerge, summarizeManifest } from '../../../export/backup'
import { CodedError, throwIfAborted } from '../../../tools/errors'
import { selectIsCapturing } from '../../capture'
import { createFailedState, selectRestoreState, setRestoreState } from '../backupSlice'
import { throttleProgress } from '../progress'
import { readLocalDiary } from '../readLocalDiary'
import { createStagingPath, removeStagingPath } from '../staging'
import { unpackBackup } from '../unpackBackup'

export function throwIfCapturing(state) {
  if (selectIsCapturing(state)) throw new CodedError('recording', 'A capture is in progress')
}

async function createReview({ audioFileLock, db, files }, { manifest, audioPaths }) {
  const local = await audioFileLock.runShared(() => readLocalDiary(db, files, manifest))
  const { changes, recordingsWithoutAudio } = planMerge(manifest, audioPaths, local)
  return {
    ...summarizeManifest(manifest),
    changes,
    recordingsWithoutAudio: recordingsWithoutAudio.map(({ fileName, startedAt }) => ({
      fileName,
      startedAt
    }))
  }
}

/**
 * Lets the user pick a file, then unpacks and verifies it without changing the diary. The outcome
 * is in `selectRestoreState`. Resolves to the staged backup, which is too large for the store, or
 * to null. Pass it to `applyRestore` or `discardRestore`.
 */
export function prepareRestore({ signal } = {}) {
  return async (dispatch, getState, services) => {
    const { documentPicker, files } = services
    if (!['idle', 'failed', 'done'].includes(selectRestoreState(getState()).status)) return null

    const directory = createStagingPath(files)
    const onProgress = throttleProgress(progress =>
      dispatch(setRestoreState({ status: 'checking', progress }))
    )

    async function pickAndUnpack() {
      try {
        const document = await documentPicker.pickFile()
        if (!document) throw new CodedError('cancelled', 'No file was picked')
        onProgress(0)
        const request = {
          archivePath: document.path,
          targetDirectory: directory,
          onProgress,
          signal
        }
        return await unpackBackup(services, request)
      } finally {
        await documentPicker.removeCopies()
      }
    }

    try {
      throwIfCapturing(getState())
      dispatch(setRestoreState({ status: 'opening' }))
      const unpackedBackup = await pickAndUnpack()
      const review = await createReview(services, unpackedBackup)
      throwIfAborted(signal)
      dispatch(setRestoreState({ status: 'review', review }))
      return { ...unpackedBackup, directory }
    } catch (error) {
      await removeStagingPath(files, directory)
      dispatch(setRestoreState(createFailedState(error)))
      return null
    }
  }
}

/** Ends a restore that is not running. `stagedBackup` is the result of `prepareRestore`. */
export function discardRestore(stagedBackup) {
  return async (dispatch, getState, { files }) => {
    if (!['review', 'failed', 'done'].includes(selectRestoreState(getState()).status)) return
    dispatch(setRestoreState({ status: 'idle' }))
    if (stagedBackup) await removeStagingPath(files, stagedBackup.directory)
  }
}
