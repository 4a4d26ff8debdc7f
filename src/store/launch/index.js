export * from './actions/launchApp'
export * from './launchSlice'
