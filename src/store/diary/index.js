export * from './actions/saveDiarySetting'
export * from './diaryApi'
