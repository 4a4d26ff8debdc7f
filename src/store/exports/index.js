export * from './actions/exportDiary'
export * from './exportsApi'
