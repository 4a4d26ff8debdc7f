export * from './NoteScreen'
