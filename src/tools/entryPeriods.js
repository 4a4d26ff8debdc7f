/**
 * The period that the user reported: each end is the note's time, else the recording's. `end` is
 * null while the noise is ongoing, and when no stop time at or after the start is known.
 */
export function getReportedPeriod({ recording, note }) {
  const start = note?.noiseStart ?? recording.startedAt
  const end = note?.isOngoing ? null : (note?.noiseEnd ?? recording?.endedAt ?? null)
  return { start, end: end && Date.parse(end) >= Date.parse(start) ? end : null }
}

/** The period that counts in totals. Without a reported end, only the recorded length counts. */
export function getEntryPeriod(entry) {
  const period = getReportedPeriod(entry)
  if (period.end || !entry.recording) return period
  return { start: entry.recording.startedAt, end: entry.recording.endedAt }
}
