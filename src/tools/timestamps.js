// A timestamp is an ISO 8601 string with the UTC offset of the place where it happened, such as
// 2027-01-16T02:14:09.000+00:00. Its date and time are the wall-clock reading at that moment, so it
// reads the same in every time zone. A local date is YYYY-MM-DD.

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export const padTwoDigits = number => String(number).padStart(2, '0')

export function getOffsetMs(timestamp) {
  if (timestamp.endsWith('Z')) return 0
  const sign = timestamp.at(-6) === '-' ? -1 : 1
  return (
    sign * (Number(timestamp.slice(-5, -3)) * HOUR_MS + Number(timestamp.slice(-2)) * MINUTE_MS)
  )
}

/** `offsetMs` defaults to the offset of the phone's time zone at `epochMs`. */
export function createTimestamp(
  epochMs = Date.now(),
  offsetMs = -new Date(epochMs).getTimezoneOffset() * MINUTE_MS
) {
  const wallClock = new Date(epochMs + offsetMs).toISOString().slice(0, -1)
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16)
  return `${wallClock}${offsetMs < 0 ? '-' : '+'}${offset}`
}

function isInPhoneZone(timestamp) {
  return getOffsetMs(createTimestamp(Date.parse(timestamp))) === getOffsetMs(timestamp)
}

/**
 * Adds elapsed time. The result follows a clock change if `timestamp` has the offset of the phone's
 * time zone, and otherwise keeps the offset of `timestamp`.
 */
export function addElapsedMs(timestamp, elapsedMs) {
  const offsetMs = isInPhoneZone(timestamp) ? undefined : getOffsetMs(timestamp)
  return createTimestamp(Date.parse(timestamp) + elapsedMs, offsetMs)
}

/** A Date that shows the wall-clock reading of `timestamp` in the phone's zone, for a picker. */
export function toPickerDate(timestamp) {
  return new Date(isInPhoneZone(timestamp) ? timestamp : timestamp.slice(0, 19))
}

/** The inverse of `toPickerDate`: the wall-clock reading of `date` in the zone of `reference`. */
export function fromPickerDate(date, reference) {
  const timestamp = createTimestamp(date.getTime())
  if (isInPhoneZone(reference)) return timestamp
  const offsetMs = getOffsetMs(reference)
  return createTimestamp(getWallClockMs(timestamp) - offsetMs, offsetMs)
}

/** The wall-clock reading as milliseconds, for use with the UTC methods of Date. */
function getWallClockMs(timestamp) {
  return Date.parse(timestamp) + getOffsetMs(timestamp)
}

export function getEpochMinute(timestamp) {
  return Math.floor(Date.parse(timestamp) / MINUTE_MS)
}

export function getLocalDate(timestamp) {
  return timestamp.slice(0, 10)
}

export function getToday() {
  return getLocalDate(createTimestamp())
}
