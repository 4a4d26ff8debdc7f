import { DAY_MS, MINUTE_MS, getLocalDate, padTwoDigits } from '../tools/timestamps'
import { i18n } from './i18n'

const { t } = i18n

const MONDAY_EPOCH_MS = Date.UTC(2024, 0, 1)

/** The app's text is English, so dates use the phone's variety of English. */
function getDateLocale({ languageTag, countryCode }) {
  if (languageTag.startsWith('en')) return languageTag
  return countryCode === 'US' ? 'en-US' : 'en-GB'
}

/** Returns a formatter of the date part of a timestamp or local date. Intl is slow, so it caches. */
function createDateFormatter(dateLocale, options) {
  const cache = new Map()
  let dateTimeFormat
  return value => {
    const localDate = getLocalDate(value)
    if (!cache.has(localDate)) {
      dateTimeFormat ??= new Intl.DateTimeFormat(dateLocale, { ...options, timeZone: 'UTC' })
      cache.set(localDate, dateTimeFormat.format(Date.parse(localDate)))
    }
    return cache.get(localDate)
  }
}

/** 03:12, or 1:03:12 from one hour. */
export function formatDuration(durationMs) {
  const totalSeconds = Math.floor(durationMs / 1000)
  const hours = Math.floor(totalSeconds / 3600)
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60].map(
    padTwoDigits
  )
  return (hours > 0 ? [hours, ...minutesAndSeconds] : minutesAndSeconds).join(':')
}

/** 40 s, 20 min, 2 h or 4 h 05 min. Rounds down, so that a figure never overstates the noise. */
export function formatTimeSpan(durationMs) {
  if (durationMs >= 1000 && durationMs < MINUTE_MS) {
    return t('general.units.seconds', { seconds: Math.floor(durationMs / 1000) })
  }
  const totalMinutes = Math.floor(durationMs / MINUTE_MS)
  const hours = Math.floor(totalMinutes / 60)
  const minutes = totalMinutes % 60
  if (hours === 0) return t('general.units.minutes', { minutes })
  if (minutes === 0) return t('general.units.hours', { hours })
  return t('general.units.hoursAndMinutes', { hours, minutes: padTwoDigits(minutes) })
}

/** Decimal units, as phones and mail services show them. */
export function formatFileSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / 1e3)
  if (kilobytes < 1000) return t('general.units.kilobytes', { size: kilobytes })
  const megabytes = (sizeBytes / 1e6).toFixed(1)
  if (Number(megabytes) < 1000) return t('general.units.megabytes', { size: megabytes })
  return t('general.units.gigabytes', { size: (sizeBytes / 1e9).toFixed(1) })
}

/**
 * Returns the formatters that depend on the `locale` service. They show the wall-clock reading stored
 * in a timestamp, whatever zone the phone is in. Date formatters also accept a local date.
 */
export function createFormatters(locale) {
  const createFormatter = options => createDateFormatter(getDateLocale(locale), options)
  const formatShortWeekday = createFormatter({ weekday: 'short' })
  const formatWeekday = createFormatter({ weekday: 'long' })
  const formatShortDay = createFormatter({ day: 'numeric', month: 'short' })
  const formatDay = createFormatter({ day: 'numeric', month: 'long' })
  const formatShortDate = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' })
  const formatDate = createFormatter({ day: 'numeric', month: 'long', year: 'numeric' })

  function formatClock(hour, minute) {
    if (locale.uses24HourClock) return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`
    const time = `${hour % 12 || 12}:${padTwoDigits(minute)}`
    return t(hour < 12 ? 'general.units.am' : 'general.units.pm', { time })
  }

  const formatTime = timestamp =>
    formatClock(Number(timestamp.slice(11, 13)), Number(timestamp.slice(14, 16)))

  const getDateOfWeekday = index => new Date(MONDAY_EPOCH_MS + index * DAY_MS).toISOString()

  return {
    /** 02:14, or 2:14 am */
    formatTime,
    /** 23:00, or 11:00 pm */
    formatHour: hour => formatClock(hour % 24, 0),
    /** Sat */
    formatShortWeekday,
    /** Monday for index 0 */
    formatWeekdayIndex: index => formatWeekday(getDateOfWeekday(index)),
    /** Mon for index 0 */
    formatShortWeekdayIndex: index => formatShortWeekday(getDateOfWeekday(index)),
    /** January */
    formatMonthName: createFormatter({ month: 'long' }),
    /** January 2027 */
    formatMonth: createFormatter({ month: 'long', year: 'numeric' }),
    /** 16 January 2027 */
    formatDate,
    /** 16 Jan 2027 */
    formatShortDate,
    /** Saturday 16 January */
    formatWeekdayAndDay: value => `${formatWeekday(value)} ${formatDay(value)}`,
    /** Saturday 16 January 2027 */
    formatWeekdayAndDate: value => `${formatWeekday(value)} ${formatDate(value)}`,
    /** Sat 16 Jan 2027 */
    formatShortWeekdayAndDate: value => `${formatShortWeekday(value)} ${formatShortDate(value)}`,
    /** Sat 16 Jan, 02:14 */
    formatDayAndTime: timestamp =>
      `${formatShortWeekday(timestamp)} ${formatShortDay(timestamp)}, ${formatTime(timestamp)}`
  }
}
