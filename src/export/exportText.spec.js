import { UK_FORMATTERS } from '../../test/support/exportFixtures'
import { createFormatters } from '../i18n/formatters'
import { describeRange } from './exportText'

it.each([
  ['2027-01-16', '2027-01-16', '16 January 2027'],
  ['2027-01-01', '2027-01-31', '1 to 31 January 2027'],
  ['2026-12-29', '2027-01-11', '29 December 2026 to 11 January 2027']
])('describes %s to %s as "%s"', (fromDate, toDate, expectedText) => {
  expect(describeRange({ fromDate, toDate }, UK_FORMATTERS)).toBe(expectedText)
})

it('writes both dates in full where the month comes first', () => {
  const formatters = createFormatters({ languageTag: 'en-US', countryCode: 'US' })
  expect(describeRange({ fromDate: '2027-01-01', toDate: '2027-01-31' }, formatters)).toBe(
    'January 1, 2027 to January 31, 2027'
  )
})
