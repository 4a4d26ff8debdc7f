import { countEntriesMadeBetween, getDiarySizeBytes } from '../db/backupQueries'
import { defineDiaryQuery, diaryApi } from '../diary'

const REMINDER_ENTRY_COUNT = 10
// Counting stops here, so the Calendar does not slow down as the diary grows.
const MAX_COUNTED_ENTRIES = 100

const toEpochMs = timestamp => (timestamp ? Date.parse(timestamp) : 0)

/** After a dismissal, the reminder is due again once as many new entries have been made. */
async function readBackupReminder({ db }, { lastBackupAt, dismissedAt }) {
  const countEntriesSince = afterMs =>
    countEntriesMadeBetween(db, { afterMs, untilMs: Date.now(), limit: MAX_COUNTED_ENTRIES })
  const lastBackupMs = toEpochMs(lastBackupAt)
  const newEntryCount = await countEntriesSince(Math.max(lastBackupMs, toEpochMs(dismissedAt)))
  if (newEntryCount < REMINDER_ENTRY_COUNT) return null
  const entryCount = await countEntriesSince(lastBackupMs)
  return { entryCount, isLowerBound: entryCount === MAX_COUNTED_ENTRIES }
}

async function readStorageUsage({ db, files }) {
  return { usedBytes: await getDiarySizeBytes(db), freeBytes: await files.getFreeBytes() }
}

const backupApi = diaryApi.injectEndpoints({
  endpoints: build => ({
    getBackupReminder: defineDiaryQuery(build, readBackupReminder),
    getStorageUsage: defineDiaryQuery(build, readStorageUsage)
  })
})

export const { useGetBackupReminderQuery, useGetStorageUsageQuery } = backupApi
