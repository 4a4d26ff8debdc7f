import { getControl, getVisibleText, openCalendar, pressControls } from '../../e2e/preview.mjs'

/** A state that pressing the buttons `names` on the Calendar reaches. It shows `expectedText`. */
function defineState(name, scenario, names, expectedText) {
  async function reach(page) {
    await openCalendar(page)
    await pressControls(page, ...names)
    await getVisibleText(page, expectedText).scrollIntoViewIfNeeded()
  }
  return { name, scenario, reach }
}

function defineSearchState(name, searchText, expectedText) {
  async function reach(page) {
    await openCalendar(page)
    await pressControls(page, 'Search')
    await getControl(page, 'Search your notes', 'textbox').fill(searchText)
    await getVisibleText(page, expectedText).waitFor()
  }
  return { name, scenario: 'sample', reach }
}

const SATURDAY = /^Saturday 16 January 2027/
const SHOUTING_ROW = /Bass and shouting/

export const STATES = [
  defineState('calendar-empty', 'empty', [], 'No recordings this month.'),
  defineState('calendar-filled', 'sample', [SATURDAY], 'Saturday 16 January'),
  defineState('calendar-empty-day', 'sample', [/^Sunday 17/], 'Nothing recorded on this day.'),
  defineState('calendar-six-weeks', 'empty', Array(4).fill('Next month'), 'May 2027'),
  defineState('calendar-entry-states', 'unusual', [], 'File missing'),
  {
    name: 'calendar-unreadable',
    scenario: 'empty',
    async reach(page) {
      await getControl(page, 'Start recording').waitFor()
      await page.evaluate(() => window.preview.device.database.execute('DROP VIEW diaryEntries'))
      await openCalendar(page)
      await getVisibleText(page, 'Retry').scrollIntoViewIfNeeded()
    }
  },
  defineState(
    'entry-playing',
    'sample',
    [SATURDAY, SHOUTING_ROW, 'Forward 10 seconds', 'Play'],
    '00:11'
  ),
  defineState('entry-file', 'sample', [SHOUTING_ROW], 'identical to this recording'),
  defineState('entry-written', 'sample', [SATURDAY, /Furniture/], 'Written entry'),
  defineState('entry-no-note', 'unusual', [/No note yet/], 'Add note'),
  defineState('entry-interrupted', 'unusual', [/Barking/], 'took the microphone'),
  defineState('entry-missing-file', 'unusual', [/Drilling/], 'Audio file not found'),
  defineState('entry-long-text', 'unusual', [/Long note/], 'UnbrokenUnbroken'),
  defineState('entry-delete', 'sample', [SHOUTING_ROW, 'Delete'], 'Delete this recording?'),
  {
    name: 'entry-while-recording',
    scenario: 'sample',
    async reach(page) {
      await pressControls(page, 'Start recording')
      await openCalendar(page)
      await pressControls(page, SHOUTING_ROW)
      await getVisibleText(page, 'Playback is off').waitFor()
    }
  },
  {
    name: 'entry-converting',
    scenario: 'unusual',
    async reach(page) {
      await openCalendar(page)
      await pressControls(page, /Long note/)
      await page.evaluate(() => {
        const { device, store } = window.preview
        const [{ id }] = device.database.execute(
          'SELECT id FROM recordings WHERE peakLevel = 45'
        ).rows
        store.dispatch({
          type: 'recordings/remuxProgressed',
          payload: { recordingId: id, progress: 0.4 }
        })
      })
      await getVisibleText(page, 'Converting to M4A').scrollIntoViewIfNeeded()
    }
  },
  defineState('patterns-filled', 'sample', [/^Patterns/], 'days with noise'),
  defineState('patterns-chart', 'sample', [/^Patterns/], 'What it is'),
  defineState('patterns-few-days', 'unusual', [/^Patterns/], 'No regular time yet'),
  {
    name: 'patterns-empty',
    scenario: 'sample',
    async reach(page) {
      await openCalendar(page)
      await pressControls(page, /^Patterns/)
      await page.evaluate(() => window.preview.device.database.execute('DELETE FROM recordings'))
      await page.evaluate(() => window.preview.device.database.execute('DELETE FROM notes'))
      await getControl(page, '14 days', 'radio').click()
      await getVisibleText(page, 'Nothing in this period').waitFor()
    }
  },
  defineSearchState('search-prompt', '', 'Find an entry'),
  defineSearchState('search-results', 'bedroom bass', /\d+ entries$/),
  defineSearchState('search-no-match', 'trombone', 'No entries match')
]
