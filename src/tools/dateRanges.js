// A range is `{ fromDate, toDate }`: two local dates, both included.
import {
  addDays,
  addMonths,
  differenceInCalendarDays,
  endOfMonth,
  formatISO,
  parseISO
} from 'date-fns'

export const formatLocalDate = date => formatISO(date, { representation: 'date' })

function addDaysToDate(localDate, dayCount) {
  return formatLocalDate(addDays(parseISO(localDate), dayCount))
}

export function addMonthsToDate(localDate, monthCount) {
  return formatLocalDate(addMonths(parseISO(localDate), monthCount))
}

export function countRangeDays({ fromDate, toDate }) {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate)) + 1
}

/** The calendar month that contains `localDate`. */
export function getMonthRange(localDate) {
  return {
    fromDate: `${localDate.slice(0, 7)}-01`,
    toDate: formatLocalDate(endOfMonth(parseISO(localDate)))
  }
}

export function getLastDaysRange(toDate, dayCount) {
  return { fromDate: addDaysToDate(toDate, 1 - dayCount), toDate }
}

export function getLastMonthsRange(toDate, monthCount) {
  return { fromDate: addDaysToDate(addMonthsToDate(toDate, -monthCount), 1), toDate }
}
