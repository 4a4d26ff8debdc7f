import { setPreferences } from '../../preferences'
import { createShareDirectory, openShareSheet } from '../../sharing'
import { showToast } from '../../toasts'
import { selectBackupState, setBackupState } from '../backupSlice'
import { removeStagingPath } from '../staging'

/** Ends the backup and removes its staged file. */
export function closeBackup() {
  return async (dispatch, getState, { files }) => {
    const { status, file } = selectBackupState(getState())
    if (status === 'running' || status === 'saving') return
    dispatch(setBackupState({ status: 'idle' }))
    if (file) await removeStagingPath(files, file.directory)
  }
}

/** `sendFile(file)` resolves to whether the file left the app. Only then does it count as a backup. */
function deliverBackup(sendFile) {
  return async (dispatch, getState) => {
    const { status, file } = selectBackupState(getState())
    if (!file || status === 'saving') return

    dispatch(setBackupState({ status: 'saving', file }))
    try {
      const isDelivered = await sendFile(file)
      dispatch(setBackupState({ status: 'ready', file }))
      if (!isDelivered) return
      dispatch(setPreferences({ lastBackupAt: file.createdAt }))
      await dispatch(closeBackup())
    } catch {
      dispatch(setBackupState({ status: 'saveFailed', file }))
    }
  }
}

/** Opens the system's save dialog. The file stays ready if the user cancels it. */
export function saveBackup() {
  return (dispatch, getState, { documentPicker }) =>
    dispatch(
      deliverBackup(async ({ path }) => {
        const isSaved = await documentPicker.saveFile({ path, mimeType: 'application/zip' })
        if (isSaved) dispatch(showToast({ messageKey: 'backup.saved' }))
        return isSaved
      })
    )
}

/** Opens the share sheet, which does not report whether the file was sent. */
export function shareBackup() {
  return (dispatch, getState, { files }) =>
    dispatch(
      deliverBackup(async ({ name, path }) => {
        const sharedPath = `${await createShareDirectory(files)}/${name}`
        await files.moveFile(path, sharedPath)
        dispatch(openShareSheet({ paths: [sharedPath] }))
        return true
      })
    )
}
