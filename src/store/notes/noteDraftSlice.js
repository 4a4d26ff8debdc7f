import { createSlice } from '@reduxjs/toolkit'

// The contents of the Note sheet while it has unsaved changes, or null. It persists in key-value
// storage, so a half-typed note survives the death of the process.
export const noteDraftSlice = createSlice({
  name: 'noteDraft',
  initialState: { draft: null },
  reducers: {
    storeNoteDraft: (state, { payload: draft }) => ({ draft }),
    clearNoteDraft: () => ({ draft: null })
  },
  selectors: {
    selectNoteDraft: state => state.draft
  }
})

export const { clearNoteDraft, storeNoteDraft } = noteDraftSlice.actions
export const { selectNoteDraft } = noteDraftSlice.selectors
