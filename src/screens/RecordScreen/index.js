export * from './RecordScreen'
