import { summarizeDiary } from '../../tools/diarySummary'
import { listEntries } from '../db/entriesView'
import { getDiarySettings } from '../db/settingsTable'
import { defineDiaryQuery, diaryApi } from './diaryApi'

/** Resolves to the `summarizeDiary` result of `range`, with the `nightHours` that it used. */
async function getSummary(db, range) {
  const { nightHours } = await getDiarySettings(db)
  return { ...summarizeDiary(await listEntries(db, range), { range, nightHours }), nightHours }
}

export const { useGetSummaryQuery } = diaryApi.injectEndpoints({
  endpoints: build => ({
    getSummary: defineDiaryQuery(build, ({ db }, range) => getSummary(db, range))
  })
})
