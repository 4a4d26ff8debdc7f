import { getControl, getVisibleText, pressControls } from '../../e2e/preview.mjs'

async function typeDescription(page, text) {
  await pressControls(page, 'Write entry')
  await getControl(page, 'Description', 'textbox').fill(text)
}

export const STATES = [
  { name: 'note-empty', scenario: 'empty', reach: page => pressControls(page, 'Write entry') },
  {
    name: 'note-while-recording',
    scenario: 'sample',
    async reach(page) {
      await pressControls(page, 'Start recording', 'Add note', 'Same as last time', '1 h earlier')
      await getControl(page, 'Still going', 'checkbox').click()
      await getControl(page, 'Description', 'textbox').fill(
        'Bass and shouting from the flat above.'
      )
    }
  },
  {
    name: 'note-too-long',
    scenario: 'empty',
    async reach(page) {
      await typeDescription(page, 'Bass again. '.repeat(170))
      await pressControls(page, 'Save')
    }
  },
  {
    name: 'note-time-picker',
    scenario: 'empty',
    reach: page => pressControls(page, 'Write entry', /^Noise stopped/)
  },
  {
    name: 'note-time-error',
    scenario: 'empty',
    async reach(page) {
      await pressControls(page, 'Write entry', /^Noise stopped/)
      await page.getByLabel('Date').fill('2027-01-18T19:00')
      await pressControls(page, 'Done', 'Save')
    }
  },
  {
    name: 'note-save-failed',
    scenario: 'empty',
    async reach(page) {
      await typeDescription(page, 'Drilling')
      await page.evaluate(() => window.preview.device.database.execute('DROP TABLE notes'))
      await pressControls(page, 'Save')
      await getVisibleText(page, 'could not be saved').waitFor()
    }
  },
  {
    name: 'note-discard',
    scenario: 'empty',
    async reach(page) {
      await typeDescription(page, 'Drilling')
      await pressControls(page, 'Cancel')
    }
  }
]
