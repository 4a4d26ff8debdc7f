export * from './EntryDetailScreen'
