import { showToast } from '../../toasts'
import { selectBackupState, selectRestoreState } from '../backupSlice'
import { getStagingRoot, getUnfinishedRestoreMarker } from '../staging'

/** Removes what a killed process staged, and tells the user if it was part-way through a restore. */
export function removeStaleBackupFiles() {
  return async (dispatch, getState, { documentPicker, files }) => {
    // On Android the app can launch again in a process that is still working.
    const states = [selectBackupState(getState()), selectRestoreState(getState())]
    if (states.some(({ status }) => status !== 'idle')) return

    try {
      const stagedEntries = await files.listDirectory(getStagingRoot(files))
      const paths = stagedEntries.map(({ name }) => `${getStagingRoot(files)}/${name}`)
      if (paths.includes(getUnfinishedRestoreMarker(files))) {
        const action = { labelKey: 'backup.restore.action', screen: 'Restore' }
        dispatch(
          showToast({ messageKey: 'backup.restore.interrupted', action, isPersistent: true })
        )
      }
      await documentPicker.removeCopies()
      for (const path of paths) await files.remove(path)
    } catch {
      // The next launch retries.
    }
  }
}
