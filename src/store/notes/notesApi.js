import { getEntry } from '../db/entriesView'
import { getLatestNoteWithChoices, getOngoingEntryId } from '../db/notesTable'
import { defineDiaryQuery, diaryApi } from '../diary'

async function getOngoingEntry({ db }) {
  const entryId = await getOngoingEntryId(db)
  return entryId && getEntry(db, entryId)
}

/** `entryId` is undefined for a new written entry. */
async function getNoteContext({ db }, { entryId }) {
  return {
    entry: entryId ? await getEntry(db, entryId) : null,
    latestNote: await getLatestNoteWithChoices(db)
  }
}

export const { useGetNoteContextQuery, useGetOngoingEntryQuery } = diaryApi.injectEndpoints({
  endpoints: build => ({
    getNoteContext: defineDiaryQuery(build, getNoteContext),
    getOngoingEntry: defineDiaryQuery(build, getOngoingEntry)
  })
})
