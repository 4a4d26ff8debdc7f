// The input of this module is the `durationMsByHourIndex` of `summarizeNoisePeriods`.

const HOURS_PER_WEEK = 7 * 24
// Hour index 0 is a Thursday, and the week starts on Monday.
const EPOCH_WEEK_HOUR = 3 * 24
const MINIMUM_SUPPORTING_DAYS = 3

/** Folds the hours onto a cycle of 24 or 168 slots, each `{ dayCount, durationMs }`. */
function foldOntoCycle(durationMsByHourIndex, slotCount) {
  const slots = Array.from({ length: slotCount }, () => ({ dayCount: 0, durationMs: 0 }))
  for (const [hourIndex, durationMs] of durationMsByHourIndex) {
    const slot = slots[(hourIndex + EPOCH_WEEK_HOUR) % slotCount]
    slot.dayCount++
    slot.durationMs += durationMs
  }
  return slots
}

/** Returns the run of slots around the most frequent one that are at least half as frequent. */
function findPeakRun(slots) {
  const peak = slots.reduce((best, slot) =>
    (slot.dayCount - best.dayCount || slot.durationMs - best.durationMs) > 0 ? slot : best
  )
  const requiredDayCount = Math.max(MINIMUM_SUPPORTING_DAYS, peak.dayCount / 2)
  if (peak.dayCount < requiredDayCount) return null

  const isSupported = index => slots.at(index % slots.length).dayCount >= requiredDayCount
  let start = slots.indexOf(peak)
  let end = start + 1
  while (end - start < slots.length && isSupported(start - 1)) start--
  while (end - start < slots.length && isSupported(end)) end++
  return {
    start: (start + slots.length) % slots.length,
    end: end % slots.length,
    dayCount: peak.dayCount
  }
}

/** Returns the noise duration of each weekday, from Monday, and hour. */
export function sumByWeekdayAndHour(durationMsByHourIndex) {
  const slots = foldOntoCycle(durationMsByHourIndex, HOURS_PER_WEEK)
  return Array.from({ length: 7 }, (_, weekday) =>
    slots.slice(weekday * 24, (weekday + 1) * 24).map(slot => slot.durationMs)
  )
}

/**
 * Returns the hours in which the noise is most likely, `{ startHour, endHour }`, or null if no hour
 * had noise on three days. Equal hours mean all day. If most of those days are the same weekday,
 * the result also has `startWeekday` and `endWeekday` (0 is Monday).
 */
export function findLikelyWindow(durationMsByHourIndex) {
  const dailyRun = findPeakRun(foldOntoCycle(durationMsByHourIndex, 24))
  if (!dailyRun) return null

  const weeklyRun = findPeakRun(foldOntoCycle(durationMsByHourIndex, HOURS_PER_WEEK))
  if (!weeklyRun || weeklyRun.dayCount <= dailyRun.dayCount / 2) {
    return { startHour: dailyRun.start, endHour: dailyRun.end }
  }
  return {
    startWeekday: Math.floor(weeklyRun.start / 24),
    startHour: weeklyRun.start % 24,
    endWeekday: Math.floor(weeklyRun.end / 24),
    endHour: weeklyRun.end % 24
  }
}

/** Maps a chart cell to 0 for no noise, else to a shade from 1 to `shadeCount`. */
export function getShadeIndex(durationMs, maximumMs, shadeCount) {
  return durationMs === 0 ? 0 : Math.ceil((durationMs / maximumMs) * shadeCount)
}

/** Returns `{ startHour, endHour }` for each run of consecutive hours of one weekday with noise. */
export function listActiveHourRuns(hourDurationsMs) {
  const runs = []
  hourDurationsMs.forEach((durationMs, hour) => {
    if (durationMs === 0) return
    if (runs.at(-1)?.endHour === hour) runs.at(-1).endHour++
    else runs.push({ startHour: hour, endHour: hour + 1 })
  })
  return runs
}
