import { createApi } from '@reduxjs/toolkit/query/react'

import { getEntry, listDaySummaries, listEntries } from '../db/entriesView'
import { getDiarySettings } from '../db/settingsTable'

const DIARY_TAG = 'diary'

/** Runs `read(services)`, the function that an endpoint's `query` returns. */
async function runRead(read, { extra: services }) {
  try {
    return { data: await read(services) }
  } catch (error) {
    return { error: { message: error.message } }
  }
}

/** Defines an endpoint that calls `read(services, argument)`, again after each `diaryChanged`. */
export function defineDiaryQuery(build, read) {
  return build.query({
    query: argument => services => read(services, argument),
    providesTags: [DIARY_TAG]
  })
}

// SQLite is the source of truth. This caches only what the mounted screens show.
export const diaryApi = createApi({
  reducerPath: 'diary',
  baseQuery: runRead,
  tagTypes: [DIARY_TAG],
  keepUnusedDataFor: 0,
  endpoints: build => ({
    getEntry: defineDiaryQuery(build, ({ db }, id) => getEntry(db, id)),
    listEntries: defineDiaryQuery(build, ({ db }, range) => listEntries(db, range)),
    listDaySummaries: defineDiaryQuery(build, ({ db }, range) => listDaySummaries(db, range)),
    getDiarySettings: defineDiaryQuery(build, ({ db }) => getDiarySettings(db))
  })
})

/** Dispatch after every write to the database, so that the screens reload. */
export const diaryChanged = () => diaryApi.util.invalidateTags([DIARY_TAG])

export const {
  useGetDiarySettingsQuery,
  useGetEntryQuery,
  useListDaySummariesQuery,
  useListEntriesQuery
} = diaryApi
