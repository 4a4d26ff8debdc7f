import { createSlice } from '@reduxjs/toolkit'

export const recordingsSlice = createSlice({
  name: 'recordings',
  // `remux` is `{ recordingId, progress }` while a recording is being remuxed.
  initialState: { remux: null },
  reducers: {
    remuxProgressed: (state, { payload: remux }) => ({ remux }),
    remuxEnded: () => ({ remux: null })
  },
  selectors: {
    selectRemuxProgress: ({ remux }, recordingId) =>
      remux && remux.recordingId === recordingId ? remux.progress : null
  }
})

export const { remuxEnded, remuxProgressed } = recordingsSlice.actions
export const { selectRemuxProgress } = recordingsSlice.selectors
