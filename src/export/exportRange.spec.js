import { getRangeError, getRangeShortcuts } from './exportRange'

it.each([
  ['2027-01-16', '2027-01-16', null],
  ['2028-01-01', '2028-12-31', null],
  ['2028-01-01', '2029-01-01', 'tooLong'],
  ['2027-01-17', '2027-01-16', 'reversed']
])('rates %s to %s as %s', (fromDate, toDate, expectedError) => {
  expect(getRangeError({ fromDate, toDate })).toBe(expectedError)
})

it('finds last month from a day that it does not have', () => {
  expect(getRangeShortcuts('2027-03-31').lastMonth).toEqual({
    fromDate: '2027-02-01',
    toDate: '2027-02-28'
  })
})

it.each(['2028-02-29', '2028-03-01', '2029-02-28'])('offers only valid ranges on %s', today => {
  expect(Object.values(getRangeShortcuts(today)).filter(getRangeError)).toEqual([])
})
