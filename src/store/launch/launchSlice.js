import { createSlice } from '@reduxjs/toolkit'

export const launchSlice = createSlice({
  name: 'launch',
  // `status` is 'opening', 'ready' or 'failed'.
  initialState: { status: 'opening', errorCode: null },
  reducers: {
    launchStarted: () => ({ status: 'opening', errorCode: null }),
    launchSucceeded: () => ({ status: 'ready', errorCode: null }),
    launchFailed: (state, { payload: errorCode }) => ({ status: 'failed', errorCode })
  },
  selectors: {
    selectLaunch: state => state
  }
})

export const { launchFailed, launchStarted, launchSucceeded } = launchSlice.actions
export const { selectLaunch } = launchSlice.selectors
