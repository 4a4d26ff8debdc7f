export * from './CalendarScreen'
