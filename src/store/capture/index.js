export * from './captureRuntime'
export * from './captureSlice'
