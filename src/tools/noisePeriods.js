import { DAY_MS, HOUR_MS, getOffsetMs } from './timestamps'

// A period stores only the offsets of its two ends. If they differ, the clock changed during the
// night, so it is taken to have changed at this hour: after every evening boundary and before every
// morning one.
const CLOCK_CHANGE_HOUR = 2

const clamp = (value, minimum, maximum) => Math.min(maximum, Math.max(minimum, value))

/** Splits a period into segments `{ startMs, endMs, offsetMs }`, each with a single UTC offset. */
function splitAtClockChange({ start, end }) {
  const startMs = Date.parse(start)
  const endMs = Date.parse(end)
  const offsetMs = getOffsetMs(start)
  const endOffsetMs = getOffsetMs(end)
  if (offsetMs === endOffsetMs) return [{ startMs, endMs, offsetMs }]

  const phaseMs = CLOCK_CHANGE_HOUR * HOUR_MS - offsetMs
  const nearestDayIndex = Math.round(((startMs + endMs) / 2 - phaseMs) / DAY_MS)
  const changeMs = clamp(nearestDayIndex * DAY_MS + phaseMs, startMs, endMs)
  return [
    { startMs, endMs: changeMs, offsetMs },
    { startMs: changeMs, endMs, offsetMs: endOffsetMs }
  ]
}

function clipToRange({ startMs, endMs, offsetMs }, { fromDate, toDate }) {
  return {
    startMs: Math.max(startMs, Date.parse(fromDate) - offsetMs),
    endMs: Math.min(endMs, Date.parse(toDate) + DAY_MS - offsetMs),
    offsetMs
  }
}

/** Returns the segments in order, each trimmed so that it overlaps no earlier one. */
function removeOverlaps(segments) {
  const sortedSegments = [...segments].sort(
    (first, second) => first.startMs - second.startMs || first.offsetMs - second.offsetMs
  )
  const disjointSegments = []
  let coveredUntilMs = -Infinity
  for (const { startMs, endMs, offsetMs } of sortedSegments) {
    const uncoveredStartMs = Math.max(startMs, coveredUntilMs)
    if (endMs <= uncoveredStartMs) continue
    disjointSegments.push({ startMs: uncoveredStartMs, endMs, offsetMs })
    coveredUntilMs = endMs
  }
  return disjointSegments
}

function measureLongestRun(disjointSegments) {
  let longestMs = 0
  let runStartMs
  let runEndMs
  for (const { startMs, endMs } of disjointSegments) {
    if (startMs !== runEndMs) runStartMs = startMs
    runEndMs = endMs
    longestMs = Math.max(longestMs, runEndMs - runStartMs)
  }
  return longestMs
}

function sumByWallClockHour(disjointSegments) {
  const durationMsByHourIndex = new Map()
  for (const { startMs, endMs, offsetMs } of disjointSegments) {
    const wallStartMs = startMs + offsetMs
    const wallEndMs = endMs + offsetMs
    for (let index = Math.floor(wallStartMs / HOUR_MS); index * HOUR_MS < wallEndMs; index++) {
      const durationMs =
        Math.min(wallEndMs, (index + 1) * HOUR_MS) - Math.max(wallStartMs, index * HOUR_MS)
      durationMsByHourIndex.set(index, (durationMsByHourIndex.get(index) ?? 0) + durationMs)
    }
  }
  return durationMsByHourIndex
}

function isNightHour(hour, { nightStartHour, nightEndHour }) {
  return (hour - nightStartHour + 24) % 24 < (nightEndHour - nightStartHour + 24) % 24
}

/**
 * Totals `periods`, each `{ start, end }`, in elapsed time. Time that several periods cover counts
 * once. Night and the optional `range` are in each period's own wall-clock time.
 *
 * `durationMsByHourIndex` is keyed by wall-clock hours since 1970-01-01 00:00.
 */
export function summarizeNoisePeriods(periods, { range, ...nightHours }) {
  const segments = periods.flatMap(splitAtClockChange)
  const disjointSegments = removeOverlaps(
    range ? segments.map(segment => clipToRange(segment, range)) : segments
  )
  const durationMsByHourIndex = sumByWallClockHour(disjointSegments)

  let totalMs = 0
  let nightMs = 0
  for (const [hourIndex, durationMs] of durationMsByHourIndex) {
    totalMs += durationMs
    if (isNightHour(hourIndex % 24, nightHours)) nightMs += durationMs
  }
  const longestPeriodMs = measureLongestRun(disjointSegments)
  return { totalMs, nightMs, longestPeriodMs, durationMsByHourIndex }
}
