import { removeStaleBackupFiles } from '../../backup'
import { migrateDatabase } from '../../db/migrations'
import { recoverRecordings } from '../../recordings'
import { removeExpiredShares } from '../../sharing'
import { launchFailed, launchStarted, launchSucceeded } from '../launchSlice'

/** Opens the database and shows the app. Resolves after the maintenance that runs behind it. */
export function launchApp() {
  return async (dispatch, getState, { db, preferencesLoaded }) => {
    dispatch(launchStarted())
    try {
      await db.open()
      await migrateDatabase(db)
    } catch (error) {
      dispatch(launchFailed(error.code ?? 'databaseError'))
      return
    }
    await preferencesLoaded
    dispatch(launchSucceeded())

    await Promise.all([
      dispatch(removeExpiredShares()),
      dispatch(removeStaleBackupFiles()),
      dispatch(recoverRecordings())
    ])
  }
}
