import { getControl, getVisibleText, pressControls, waitForStorage } from '../../e2e/preview.mjs'

const waitForText = (page, text) => getVisibleText(page, text).waitFor()

async function recordUntil(page, elapsed) {
  await pressControls(page, 'Start recording')
  await waitForText(page, elapsed)
}

export const STATES = [
  {
    name: 'record-first-run',
    scenario: 'fresh',
    reach: page => waitForText(page, 'Allow microphone')
  },
  {
    name: 'record-denied',
    scenario: 'permission-denied',
    reach: page => waitForText(page, 'Open settings')
  },
  {
    name: 'record-failed',
    scenario: 'recorder-failed',
    reach: page => waitForText(page, 'Try again')
  },
  { name: 'record-idle', scenario: 'empty', reach: page => waitForText(page, /^Loud$/) },
  {
    name: 'record-recording',
    scenario: 'empty',
    async reach(page) {
      await pressControls(page, 'Auto-stop')
      await getControl(page, '30 min', 'radio').click()
      await recordUntil(page, '00:09')
    }
  },
  { name: 'record-auto-stop', scenario: 'empty', reach: page => pressControls(page, 'Auto-stop') },
  {
    name: 'record-saved',
    scenario: 'empty',
    async reach(page) {
      await recordUntil(page, '00:02')
      await pressControls(page, 'Stop recording')
      await waitForText(page, 'Recording saved')
    }
  },
  {
    name: 'record-recovered',
    scenario: 'empty',
    async reach(page) {
      await recordUntil(page, '00:02')
      await page.reload()
      await waitForText(page, 'was saved')
    }
  },
  {
    name: 'record-silenced',
    scenario: 'silenced',
    async reach(page) {
      await pressControls(page, 'Start recording')
      await waitForText(page, 'No sound is reaching')
    }
  },
  {
    name: 'record-low-storage',
    scenario: 'low-storage',
    async reach(page) {
      await pressControls(page, 'Start recording')
      await waitForText(page, 'Record anyway')
    }
  },
  {
    name: 'record-ongoing',
    scenario: 'unusual',
    reach: page => waitForText(page, 'It stopped now')
  },
  {
    name: 'record-unfinished-note',
    scenario: 'empty',
    async reach(page) {
      await pressControls(page, 'Write entry')
      await getControl(page, 'Description', 'textbox').fill('Half a sent')
      await page.waitForFunction(() =>
        window.preview.device.keyValues.get('persist:noteDrafts')?.includes('Half a sent')
      )
      await waitForStorage(page)
      await page.reload()
      await waitForText(page, 'Finish the note')
    }
  },
  {
    name: 'launch-database-error',
    scenario: 'database-error',
    reach: page => waitForText(page, 'Retry')
  },
  {
    name: 'launch-loading',
    scenario: 'empty',
    async reach(page) {
      await waitForText(page, 'Ready')
      await page.evaluate(() => window.preview.store.dispatch({ type: 'launch/launchStarted' }))
    }
  },
  {
    name: 'launch-render-error',
    scenario: 'empty',
    async reach(page) {
      await recordUntil(page, '00:01')
      // The Record screen cannot render an auto-stop time that is not a timestamp.
      await page.evaluate(() =>
        window.preview.store.dispatch({
          type: 'capture/autoStopChanged',
          payload: { autoStopAt: 1 }
        })
      )
      await waitForText(page, 'Something went wrong')
    }
  }
]
