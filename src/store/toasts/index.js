export * from './toastsSlice'
