import { addEntries } from '../../../dev/sampleDiary/addEntries'
import { createTestDevice } from '../../../test/support/testDevice'
import { launchStore } from '../../../test/support/testStore'
import { createTimestamp } from '../../tools/timestamps'
import { MAX_SEARCH_RESULTS, searchEntries } from './searchApi'

/** Stores `notes` as written entries, in chronological order, and searches them. */
async function searchNotes(notes, searchText) {
  const device = createTestDevice()
  const entries = notes.map((note, index) => ({
    id: `note${index}`,
    startedAt: createTimestamp(Date.UTC(2027, 0, 1, 0, index)),
    note
  }))
  await addEntries(device, entries)
  const { services } = await launchStore(device)
  return searchEntries(services.db, searchText)
}

async function findIds(notes, searchText) {
  return (await searchNotes(notes, searchText)).entries.map(entry => entry.id)
}

it.each([
  ['a description', { description: 'Loud bass' }, 'bass'],
  ['an effect', { effect: 'Missed work' }, 'missed'],
  ['a type', { noiseType: 'buildingWork' }, 'building work'],
  ['a room', { room: 'livingRoom' }, 'living'],
  ['a loudness', { loudness: 'louderThanTv' }, 'than the tv'],
  ['a chosen effect', { effectTags: ['stressed', 'wokeMeUp'] }, 'woke'],
  ['text in another case', { description: 'ШУМ' }, 'шум'],
  ['accented text without accents', { description: 'Hałas w café' }, 'halas cafe'],
  ['plain text with accents', { description: 'cafe' }, 'cafe\u0301'],
  ['a curly apostrophe with a straight one', { description: 'Couldn’t' }, "couldn't"],
  ['a percent sign literally', { description: '100% sure' }, '%'],
  ['an underscore literally', { description: 'flat_2' }, '_'],
  ['quotes literally', { description: `said "stop" '--` }, `"stop" '--`]
])('finds %s', async (name, note, searchText) => {
  expect(await findIds([note, { description: 'Other', noiseType: 'dog' }], searchText)).toEqual([
    'note0'
  ])
})

it('requires every word, across fields', async () => {
  const notes = [{ description: 'Bass', room: 'bedroom' }, { description: 'Bass' }]

  expect(await findIds(notes, ' bedroom  bass ')).toEqual(['note0'])
})

it('lists the newest entry first', async () => {
  expect(await findIds([{ description: 'Bass' }, { description: 'Bass' }], 'bass')).toEqual([
    'note1',
    'note0'
  ])
})

it('finds nothing for blank text', async () => {
  expect(await findIds([{ description: 'Bass' }], '  ')).toEqual([])
})

it('reports matches beyond the limit', async () => {
  const notes = new Array(MAX_SEARCH_RESULTS + 1).fill({ description: 'Bass' })

  const { entries, hasMore } = await searchNotes(notes, 'bass')

  expect([entries.length, hasMore]).toEqual([MAX_SEARCH_RESULTS, true])
})
