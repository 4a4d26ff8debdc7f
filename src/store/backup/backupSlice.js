import { createSlice } from '@reduxjs/toolkit'

const IDLE = { status: 'idle' }

// `backup.status` is 'idle', 'running', 'ready' (with `file`), 'saving', 'saveFailed' or 'failed'.
// `restore.status` is 'idle', 'opening', 'checking', 'review' (with `review`), 'applying', 'done'
// (with `changes` and `withoutAudioCount`) or 'failed'. A long step has `progress`, from 0 to 1,
// and a failure has `error`, which is `{ code, details }`.
export const backupSlice = createSlice({
  name: 'backup',
  initialState: { backup: IDLE, restore: IDLE },
  reducers: {
    setBackupState: (state, { payload: backup }) => ({ ...state, backup }),
    setRestoreState: (state, { payload: restore }) => ({ ...state, restore })
  },
  selectors: {
    selectBackupState: state => state.backup,
    selectRestoreState: state => state.restore
  }
})

export const { setBackupState, setRestoreState } = backupSlice.actions
export const { selectBackupState, selectRestoreState } = backupSlice.selectors

export function createFailedState({ code, details }) {
  return code === 'cancelled' ? IDLE : { status: 'failed', error: { code, details } }
}
