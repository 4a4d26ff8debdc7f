import { createSlice } from '@reduxjs/toolkit'

// The unsaved contents of each Note sheet, `{ params, values }`, by the key of what it edits. They
// persist in key-value storage, so a half-typed note survives the death of the process.
export const noteDraftSlice = createSlice({
  name: 'noteDrafts',
  initialState: { draftsByKey: {} },
  reducers: {
    storeNoteDraft(state, { payload: { params, values } }) {
      state.draftsByKey[getDraftKey(params)] = { params, values }
    },
    clearNoteDraft(state, { payload: params }) {
      delete state.draftsByKey[getDraftKey(params)]
    }
  },
  selectors: {
    selectNoteDraftValues: (state, params) => state.draftsByKey[getDraftKey(params)]?.values,
    selectFirstNoteDraftParams: state => Object.values(state.draftsByKey)[0]?.params
  }
})

/** `params` are the Note route's. */
function getDraftKey({ recordingId, noteId, localDate }) {
  return recordingId ?? noteId ?? localDate ?? 'new'
}

export const { clearNoteDraft, storeNoteDraft } = noteDraftSlice.actions
export const { selectFirstNoteDraftParams, selectNoteDraftValues } = noteDraftSlice.selectors
