export * from './SearchScreen'
