export * from './actions/saveDiarySetting'
export * from './diaryApi'
export * from './searchApi'
export * from './summaryApi'
