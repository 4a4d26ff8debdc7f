export * from './actions/endOngoingNoise'
export * from './actions/saveNote'
export * from './noteDraftSlice'
export * from './notesApi'
