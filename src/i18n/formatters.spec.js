import { createFormatters, formatDuration, formatFileSize, formatTimeSpan } from './formatters'

const BRITISH = { languageTag: 'en-GB', countryCode: 'GB', uses24HourClock: true }
const AMERICAN = { languageTag: 'en-US', countryCode: 'US', uses24HourClock: false }
const TIMESTAMP = '2027-07-10T00:30:00.000+01:00'

it.each([
  [999, '00:00'],
  [192_000, '03:12'],
  [3_600_000, '1:00:00']
])('formats a duration of %d ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText)
})

it.each([
  [0, '0 min'],
  [40_000, '40 s'],
  [119_000, '1 min'],
  [7_200_000, '2 h'],
  [39_900_000, '11 h 05 min']
])('formats a time span of %d ms as %s', (durationMs, expectedText) => {
  expect(formatTimeSpan(durationMs)).toBe(expectedText)
})

it.each([
  [1, '1 kB'],
  [999_500, '1.0 MB'],
  [3_100_000, '3.1 MB'],
  [999_990_000, '1.0 GB']
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText)
})

it('shows the stored wall clock in any zone', () => {
  setTimeZone('America/Los_Angeles')

  expect(createFormatters(BRITISH).formatDayAndTime(TIMESTAMP)).toBe('Sat 10 Jul, 00:30')
})

it('follows the date order and clock of the phone', () => {
  expect(createFormatters(AMERICAN).formatDayAndTime(TIMESTAMP)).toBe('Sat Jul 10, 12:30 am')
})

it('keeps dates in English on a phone in another language', () => {
  const locale = { languageTag: 'ja-JP', countryCode: 'JP', uses24HourClock: true }

  expect(createFormatters(locale).formatDate(TIMESTAMP)).toBe('10 July 2027')
})
