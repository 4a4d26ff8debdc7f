import { createSlice } from '@reduxjs/toolkit'

const IDLE_STATE = {
  // 'idle', 'starting', 'recording' or 'stopping'
  status: 'idle',
  recordingId: null,
  startedAt: null,
  // The format that the user chose, which is M4A while its ADTS source is captured.
  format: null,
  isSilenced: false,
  autoStopAt: null
}

export const captureSlice = createSlice({
  name: 'capture',
  initialState: {
    ...IDLE_STATE,
    autoStopMs: null,
    // 'unknown', 'undetermined', 'granted' or 'blocked'
    microphonePermission: 'unknown',
    // null, 'recorderUnavailable' or 'recorderBusy'
    recorderError: null,
    // null or `{ freeBytes, minutesLeft }`
    lowStorageWarning: null
  },
  reducers: {
    captureStarting: state => ({ ...state, status: 'starting', lowStorageWarning: null }),
    captureStarted: (state, { payload: { recordingId, startedAt, format } }) => ({
      ...state,
      status: 'recording',
      recordingId,
      startedAt,
      format,
      recorderError: null
    }),
    captureStopping: state => ({ ...state, status: 'stopping' }),
    captureEnded: state => ({ ...state, ...IDLE_STATE }),
    silenceChanged: (state, { payload: isSilenced }) => ({ ...state, isSilenced }),
    autoStopChanged: (state, { payload: { autoStopMs, autoStopAt } }) => ({
      ...state,
      autoStopMs,
      autoStopAt
    }),
    microphonePermissionChanged(state, { payload }) {
      state.microphonePermission = payload
    },
    recorderErrorChanged(state, { payload }) {
      state.recorderError = payload
    },
    lowStorageDetected: (state, { payload }) => ({ ...state, lowStorageWarning: payload }),
    dismissLowStorageWarning: state => ({ ...state, lowStorageWarning: null })
  },
  selectors: {
    selectCapture: state => state,
    selectIsCapturing: state => state.status !== 'idle'
  }
})

export const {
  autoStopChanged,
  captureEnded,
  captureStarted,
  captureStarting,
  captureStopping,
  dismissLowStorageWarning,
  lowStorageDetected,
  microphonePermissionChanged,
  recorderErrorChanged,
  silenceChanged
} = captureSlice.actions
export const { selectCapture, selectIsCapturing } = captureSlice.selectors
