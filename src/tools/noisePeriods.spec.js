import fc from 'fast-check'

import { summarizeNoisePeriods } from './noisePeriods'
import { HOUR_MS, MINUTE_MS, createTimestamp } from './timestamps'

const NIGHT_HOURS = { nightStartHour: 23, nightEndHour: 7 }

const createJanuaryPeriod = (start, end) => ({
  start: `2027-01-${start}:00+00:00`,
  end: `2027-01-${end}:00+00:00`
})

function summarizeInMinutes(periods, options) {
  const summary = summarizeNoisePeriods(periods, { ...NIGHT_HOURS, ...options })
  return {
    total: summary.totalMs / MINUTE_MS,
    night: summary.nightMs / MINUTE_MS,
    longest: summary.longestPeriodMs / MINUTE_MS
  }
}

it('gives zero for no periods', () => {
  expect(summarizeInMinutes([])).toEqual({ total: 0, night: 0, longest: 0 })
})

it('counts overlapping time once, in any order', () => {
  const periods = [
    createJanuaryPeriod('05T12:30', '05T14:00'),
    createJanuaryPeriod('05T12:00', '05T13:00')
  ]

  expect(summarizeInMinutes(periods).total).toBe(120)
})

it('joins touching periods into one stretch', () => {
  const periods = [
    createJanuaryPeriod('05T12:00', '05T13:00'),
    createJanuaryPeriod('05T13:00', '05T13:30')
  ]

  expect(summarizeInMinutes(periods).longest).toBe(90)
})

it('counts only the night hours of a period across midnight as night', () => {
  expect(summarizeInMinutes([createJanuaryPeriod('05T22:00', '06T08:00')]).night).toBe(480)
})

it('accepts night hours that do not cross midnight', () => {
  const periods = [createJanuaryPeriod('05T22:00', '06T08:00')]

  expect(summarizeInMinutes(periods, { nightStartHour: 0, nightEndHour: 6 }).night).toBe(360)
})

it('clips periods to the range', () => {
  const range = { fromDate: '2027-01-06', toDate: '2027-01-06' }

  expect(summarizeInMinutes([createJanuaryPeriod('05T23:00', '07T01:00')], { range }).total).toBe(
    1440
  )
})

it('ignores a period that ends before it starts', () => {
  expect(summarizeInMinutes([createJanuaryPeriod('05T13:00', '05T12:00')]).total).toBe(0)
})

it('takes night from the stored wall clock, not from the zone of the phone', () => {
  setTimeZone('Asia/Tokyo')
  const period = { start: '2027-07-05T22:00:00-04:00', end: '2027-07-06T00:00:00-04:00' }

  expect(summarizeInMinutes([period]).night).toBe(60)
})

it('counts elapsed time when the clocks go back', () => {
  const period = { start: '2027-10-31T00:30:00+01:00', end: '2027-10-31T08:00:00+00:00' }

  expect(summarizeInMinutes([period])).toEqual({ total: 510, night: 450, longest: 510 })
})

it('counts elapsed time when the clocks go forward', () => {
  const period = { start: '2027-03-27T22:00:00+00:00', end: '2027-03-28T08:00:00+01:00' }

  expect(summarizeInMinutes([period])).toEqual({ total: 540, night: 420, longest: 540 })
})

function countMinuteByMinute(periods, { nightStartHour, nightEndHour, range }, firstMs) {
  const counts = { total: 0, night: 0, longest: 0 }
  const bounds = periods.map(({ start, end }) => [Date.parse(start), Date.parse(end)])
  let runLength = 0
  for (let timeMs = firstMs; timeMs < firstMs + 96 * HOUR_MS; timeMs += MINUTE_MS) {
    const timestamp = createTimestamp(timeMs)
    const date = timestamp.slice(0, 10)
    const hour = Number(timestamp.slice(11, 13))
    const isNoisy =
      date >= range.fromDate &&
      date <= range.toDate &&
      bounds.some(([startMs, endMs]) => startMs <= timeMs && timeMs < endMs)
    runLength = isNoisy ? runLength + 1 : 0
    counts.longest = Math.max(counts.longest, runLength)
    if (isNoisy) counts.total++
    if (isNoisy && (hour >= nightStartHour || hour < nightEndHour)) counts.night++
  }
  return counts
}

it.each([
  ['an ordinary week', '2027-01-14', { fromDate: '2027-01-15', toDate: '2027-01-16' }],
  ['the spring clock change', '2027-03-26', { fromDate: '2027-03-27', toDate: '2027-03-28' }],
  ['the autumn clock change', '2027-10-29', { fromDate: '2027-10-30', toDate: '2027-10-31' }]
])('agrees with a minute-by-minute count in %s', (name, firstDate, range) => {
  const firstMs = Date.parse(firstDate)
  const periodArbitrary = fc
    .tuple(fc.integer({ min: 0, max: 72 * 60 }), fc.integer({ min: 0, max: 16 * 60 }))
    .map(([startMinute, minuteCount]) => ({
      start: createTimestamp(firstMs + startMinute * MINUTE_MS),
      end: createTimestamp(firstMs + (startMinute + minuteCount) * MINUTE_MS)
    }))
  const optionsArbitrary = fc.record({
    nightStartHour: fc.integer({ min: 20, max: 23 }),
    nightEndHour: fc.integer({ min: 4, max: 9 }),
    range: fc.constant(range)
  })

  fc.assert(
    fc.property(
      fc.array(periodArbitrary, { maxLength: 8 }),
      optionsArbitrary,
      (periods, options) => {
        expect(summarizeInMinutes(periods, options)).toEqual(
          countMinuteByMinute(periods, options, firstMs)
        )
      }
    ),
    { seed: 4, numRuns: 60 }
  )
})
