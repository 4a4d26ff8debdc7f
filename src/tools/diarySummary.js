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

/** `entryDayCount` counts the dates that have an entry. */
export function countEntriesByKind(entries) {
  const recordingCount = entries.filter(entry => entry.recording).length
  return {
    entryCount: entries.length,
    recordingCount,
    writtenEntryCount: entries.length - recordingCount,
    entryDayCount: new Set(entries.map(entry => entry.localDate)).size
  }
}

/**
 * Computes every figure that the screens and the PDF show for `entries`, the entries of `range`.
 * `dayCount` counts the dates with noise, including those that a period reaches across midnight.
 */
export function summarizeDiary(entries, { range, nightHours }) {
  const periods = entries.map(getEntryPeriod).filter(period => period.end)
  const { durationMsByHourIndex, ...totals } = summarizeNoisePeriods(periods, {
    ...nightHours,
    range
  })
  const noiseDayIndexes = new Set([
    ...entries.map(entry => Date.parse(entry.localDate) / DAY_MS),
    ...[...durationMsByHourIndex.keys()].map(hourIndex => Math.floor(hourIndex / 24))
  ])

  return {
    ...totals,
    ...countEntriesByKind(entries),
    dayCount: noiseDayIndexes.size,
    hourlyMs: sumByWeekdayAndHour(durationMsByHourIndex),
    likelyWindow: findLikelyWindow(durationMsByHourIndex),
    typeCounts: countByType(entries)
  }
}
