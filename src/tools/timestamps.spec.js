import { HOUR_MS, addElapsedMs, createTimestamp, fromPickerDate, toPickerDate } from './timestamps'

it.each([
  ['Europe/London', '2027-07-10T00:30:00.000+01:00'],
  ['America/St_Johns', '2027-07-09T21:00:00.000-02:30'],
  ['Asia/Kathmandu', '2027-07-10T05:15:00.000+05:45']
])('writes the wall clock and offset of %s', (timeZone, expectedTimestamp) => {
  setTimeZone(timeZone)

  expect(createTimestamp(Date.parse('2027-07-09T23:30Z'))).toBe(expectedTimestamp)
})

it('follows a clock change when adding time in the zone of the phone', () => {
  expect(addElapsedMs('2027-10-31T01:30:00.000+01:00', HOUR_MS)).toBe(
    '2027-10-31T01:30:00.000+00:00'
  )
})

it('keeps the offset when adding time to a timestamp from another zone', () => {
  expect(addElapsedMs('2027-01-16T02:00:00.000+09:00', -HOUR_MS)).toBe(
    '2027-01-16T01:00:00.000+09:00'
  )
})

it('edits a timestamp from another zone in its own wall-clock time', () => {
  const timestamp = '2027-01-16T02:00:00.000+09:00'
  const date = toPickerDate(timestamp)

  date.setHours(date.getHours() + 1)

  expect([date.getHours(), fromPickerDate(date, timestamp)]).toEqual([
    3,
    '2027-01-16T03:00:00.000+09:00'
  ])
})
