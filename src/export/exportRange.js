import {
  addMonthsToDate,
  countRangeDays,
  getLastDaysRange,
  getLastMonthsRange,
  getMonthRange
} from '../tools/dateRanges'

export const MAX_RANGE_DAYS = 366

/** Returns the ranges by shortcut key, in display order. */
export function getRangeShortcuts(today) {
  return {
    thisMonth: getMonthRange(today),
    last14Days: getLastDaysRange(today, 14),
    lastMonth: getMonthRange(addMonthsToDate(today, -1)),
    last3Months: getLastMonthsRange(today, 3),
    last12Months: getLastMonthsRange(today, 12)
  }
}

/** Returns `reversed`, `tooLong`, or null if `range` can be exported. */
export function getRangeError(range) {
  const dayCount = countRangeDays(range)
  if (dayCount < 1) return 'reversed'
  return dayCount > MAX_RANGE_DAYS ? 'tooLong' : null
}

export function isSameRange(first, second) {
  return first.fromDate === second.fromDate && first.toDate === second.toDate
}
