import { getChoiceLabel } from '../../i18n/entryText'
import { NOTE_CHOICES } from '../../tools/noteChoices'
import { foldSearchText } from '../../tools/searchText'
import { selectMatchingEntries } from '../db/searchQueries'
import { defineDiaryQuery, diaryApi } from './diaryApi'

export const MAX_SEARCH_RESULTS = 500

function createTerm(text) {
  const choiceKeys = Object.entries(NOTE_CHOICES).map(([field, keys]) => [
    field,
    keys.filter(key => foldSearchText(getChoiceLabel(field, key)).includes(text))
  ])
  return { text, choiceKeys: Object.fromEntries(choiceKeys) }
}

/** Resolves to `{ entries, hasMore }`: the newest entries whose notes contain every word. */
export async function searchEntries(db, searchText) {
  const terms = foldSearchText(searchText).split(/\s+/).filter(Boolean).map(createTerm)
  const entries =
    terms.length > 0 ? await selectMatchingEntries(db, terms, MAX_SEARCH_RESULTS + 1) : []
  return {
    entries: entries.slice(0, MAX_SEARCH_RESULTS),
    hasMore: entries.length > MAX_SEARCH_RESULTS
  }
}

export const { useSearchEntriesQuery } = diaryApi.injectEndpoints({
  endpoints: build => ({
    searchEntries: defineDiaryQuery(build, ({ db }, searchText) => searchEntries(db, searchText))
  })
})
