export * from './actions/saveNote'
export * from './noteDraftSlice'
