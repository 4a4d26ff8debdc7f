import { countEntriesMadeBetween, getDiarySizeBytes } from '../db/backupQueries'
import { defineDiaryQuery, diaryApi } from '../diary'

const REMINDER_ENTRY_COUNT = 10

const toEpochMs = timestamp => (timestamp ? Date.parse(timestamp) : 0)

/** After a dismissal, the reminder is due again once as many new entries have been made. */
async function readBackupReminder({ db }, { lastBackupAt, dismissedAt }) {
  const countEntriesSince = epochMs => countEntriesMadeBetween(db, epochMs, Date.now())
  const lastBackupMs = toEpochMs(lastBackupAt)
  const newEntryCount = await countEntriesSince(Math.max(lastBackupMs, toEpochMs(dismissedAt)))
  if (newEntryCount < REMINDER_ENTRY_COUNT) return null
  return { entryCount: await countEntriesSince(lastBackupMs) }
}

async function readStorageUsage({ db, files }) {
  return { usedBytes: await getDiarySizeBytes(db), freeBytes: await files.getFreeBytes() }
}

export const backupApi = diaryApi.injectEndpoints({
  endpoints: build => ({
    getBackupReminder: defineDiaryQuery(build, readBackupReminder),
    getStorageUsage: defineDiaryQuery(build, readStorageUsage)
  })
})

export const { useGetBackupReminderQuery, useGetStorageUsageQuery } = backupApi
