import { getEntryPeriod } from './entryPeriods'
import { summarizeNoisePeriods } from './noisePeriods'
import { DAY_MS } from './timestamps'
import { findLikelyWindow, sumByWeekdayAndHour } from './weeklyPattern'

/** Returns `{ noiseType, count }` by descending count. Entries without a type come last, as null. */
function countByType(entries) {
  const counts = new Map()
  for (const { note } of entries) {
    const noiseType = note?.noiseType ?? null
    counts.set(noiseType, (counts.get(noiseType) ?? 0) + 1)
  }
  return [...counts]
    .map(([noiseType, count]) => ({ noiseType, count }))
    .sort((first, second) => !first.noiseType - !second.noiseType || second.count - first.count)
}

/**
 * Computes every figure that the screens and the PDF show for `entries`, the entries of `range`.
 * `entryDayCount` counts the dates that have an entry. `dayCount` counts the dates with noise, which
 * include those that a period reaches across midnight.
 */
export function summarizeDiary(entries, { range, nightHours }) {
  const periods = entries.map(getEntryPeriod).filter(period => period.end)
  const { durationMsByHourIndex, ...totals } = summarizeNoisePeriods(periods, {
    ...nightHours,
    range
  })
  const entryDates = new Set(entries.map(entry => entry.localDate))
  const noiseDayIndexes = new Set([
    ...[...entryDates].map(localDate => Date.parse(localDate) / DAY_MS),
    ...[...durationMsByHourIndex.keys()].map(hourIndex => Math.floor(hourIndex / 24))
  ])
  const recordingCount = entries.filter(entry => entry.recording).length

  return {
    ...totals,
    entryCount: entries.length,
    recordingCount,
    writtenEntryCount: entries.length - recordingCount,
    entryDayCount: entryDates.size,
    dayCount: noiseDayIndexes.size,
    hourlyMs: sumByWeekdayAndHour(durationMsByHourIndex),
    likelyWindow: findLikelyWindow(durationMsByHourIndex),
    typeCounts: countByType(entries)
  }
}
