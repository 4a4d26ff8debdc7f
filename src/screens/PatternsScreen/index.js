export * from './PatternsScreen'
