import { upsertSetting } from '../../db/settingsTable'
import { diaryChanged } from '../diaryApi'

/** `key` is a key of DEFAULT_DIARY_SETTINGS. Rejects if the write fails. */
export function saveDiarySetting(key, value) {
  return async (dispatch, getState, { db }) => {
    await upsertSetting(db, { key, value })
    dispatch(diaryChanged())
  }
}
