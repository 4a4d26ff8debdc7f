import { summarizeDiary } from './diarySummary'
import { EMPTY_NOTE_VALUES } from './noteValues'
import { MINUTE_MS } from './timestamps'

const OPTIONS = {
  range: { fromDate: '2027-01-01', toDate: '2027-01-31' },
  nightHours: { nightStartHour: 23, nightEndHour: 7 }
}

/** `dayAndTime` is DDTHH:mm in January 2027, whose first day is a Friday. */
const toTimestamp = dayAndTime => dayAndTime && `2027-01-${dayAndTime}:00.000+00:00`

function createEntry({ recorded, start = null, end = null, ...values }) {
  const [startedAt, endedAt] = (recorded ?? []).map(toTimestamp)
  const times = { noiseStart: toTimestamp(start), noiseEnd: toTimestamp(end) }
  return {
    localDate: (startedAt ?? times.noiseStart).slice(0, 10),
    recording: recorded ? { startedAt, endedAt } : null,
    note: { ...EMPTY_NOTE_VALUES, ...times, ...values }
  }
}

const summarizeEntries = (...entries) => summarizeDiary(entries.map(createEntry), OPTIONS)
const getTotalMinutes = entry => summarizeEntries(entry).totalMs / MINUTE_MS

describe('the period of an entry', () => {
  const recorded = ['16T02:00', '16T02:01']

  it('is the recording when the note has no times', () => {
    expect(getTotalMinutes({ recorded })).toBe(1)
  })

  it('takes its start from the note', () => {
    expect(getTotalMinutes({ recorded, start: '15T23:00' })).toBe(181)
  })

  it('takes its end from the note', () => {
    expect(getTotalMinutes({ recorded, end: '16T04:00' })).toBe(120)
  })

  it('is only the recording while the noise is still going', () => {
    expect(getTotalMinutes({ recorded, start: '15T23:00', isOngoing: true })).toBe(1)
  })

  it('is only the recording when the note starts after the recording ended', () => {
    expect(getTotalMinutes({ recorded, start: '16T03:00' })).toBe(1)
  })
})

it('counts a written entry with no end as an entry and a day, with no minutes', () => {
  expect(summarizeEntries({ start: '16T02:00' })).toMatchObject({
    entryCount: 1,
    dayCount: 1,
    totalMs: 0
  })
})

it('counts both days of a period across midnight as days with noise', () => {
  expect(summarizeEntries({ start: '15T23:00', end: '16T01:00' })).toMatchObject({
    dayCount: 2,
    entryDayCount: 1
  })
})

it('does not count a day outside the range', () => {
  const entry = createEntry({ start: '31T23:00' })
  entry.note.noiseEnd = '2027-02-01T02:00:00.000+00:00'

  expect(summarizeDiary([entry], OPTIONS)).toMatchObject({ dayCount: 1, totalMs: 60 * MINUTE_MS })
})

it('splits a period across midnight between the weekdays of the chart', () => {
  const { hourlyMs } = summarizeEntries({ start: '15T23:40', end: '16T00:30' })

  expect([hourlyMs[4][23], hourlyMs[5][0]]).toEqual([20 * MINUTE_MS, 30 * MINUTE_MS])
})

it('counts types by descending count, with entries of no type last', () => {
  const types = [null, null, null, 'dog', 'music', 'music']

  const { typeCounts } = summarizeEntries(
    ...types.map(noiseType => ({ start: '16T02:00', noiseType }))
  )

  expect(typeCounts).toEqual([
    { noiseType: 'music', count: 2 },
    { noiseType: 'dog', count: 1 },
    { noiseType: null, count: 3 }
  ])
})

describe('the likely window', () => {
  const findWindow = (...periods) =>
    summarizeEntries(...periods.map(([start, end]) => ({ start, end }))).likelyWindow

  it('is absent when two days support it', () => {
    expect(findWindow(['01T20:00', '01T22:00'], ['08T20:00', '08T22:00'])).toBeNull()
  })

  it('does not take three entries of one day as three days', () => {
    expect(
      findWindow(['01T20:00', '01T20:10'], ['01T20:20', '01T20:30'], ['01T20:40', '01T20:50'])
    ).toBeNull()
  })

  it('names the weekdays when the noise keeps to them', () => {
    expect(
      findWindow(['01T23:00', '02T02:00'], ['08T22:00', '09T02:00'], ['15T23:30', '16T03:00'])
    ).toEqual({ startWeekday: 4, startHour: 23, endWeekday: 5, endHour: 2 })
  })

  it('names only the hours when the weekdays vary', () => {
    expect(
      findWindow(['04T07:00', '04T09:00'], ['05T07:00', '05T09:00'], ['07T07:30', '07T08:30'])
    ).toEqual({ startHour: 7, endHour: 9 })
  })
})
