import { createSlice } from '@reduxjs/toolkit'

// The settings that belong to this phone. They persist in key-value storage, not in a backup.
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    lastFormat: 'M4A',
    meterPeakHoldMs: 1500,
    // 'system', 'light' or 'dark'
    appearance: 'system',
    isMicrophoneBlocked: false,
    supportsAdts: true,
    includesUserDetails: true,
    lastBackupAt: null,
    backupReminderDismissedAt: null
  },
  reducers: {
    setPreferences: (state, { payload }) => ({ ...state, ...payload })
  },
  selectors: {
    selectPreferences: state => state
  }
})

export const { setPreferences } = preferencesSlice.actions
export const { selectPreferences } = preferencesSlice.selectors
