import { createSlice } from '@reduxjs/toolkit'

export const captureSlice = createSlice({
  name: 'capture',
  initialState: { status: 'idle' },
  reducers: {},
  selectors: {
    selectCapture: state => state,
    selectIsCapturing: state => state.status !== 'idle'
  }
})

export const { selectCapture, selectIsCapturing } = captureSlice.selectors
