import { readFileSync } from 'node:fs'
import { unzipSync, zipSync } from 'fflate'

import { chooseBackup, downloadBackup } from '../../e2e/backupSteps.mjs'
import { getVisibleText, openCalendar, pressControls } from '../../e2e/preview.mjs'

const FIXTURE_BYTES = new Uint8Array(
  readFileSync(new URL('../../fixtures/version1/backup.zip', import.meta.url))
)

/** A state that `act(page)` reaches from Settings. It shows `expectedText`. */
function defineState(name, scenario, expectedText, act) {
  async function reach(page) {
    await pressControls(page, 'Settings')
    await act?.(page)
    await getVisibleText(page, expectedText).scrollIntoViewIfNeeded()
  }
  return { name, scenario, reach }
}

const definePressState = (name, names, expectedText, scenario = 'sample') =>
  defineState(name, scenario, expectedText, page => pressControls(page, ...names))

/** Makes a method of a service wait for ever, so that the step that calls it stays on screen. */
function stallService(page, serviceName, methodName) {
  return page.evaluate(
    ([service, method]) => {
      window.preview.services[service][method] = () => new Promise(() => {})
    },
    [serviceName, methodName]
  )
}

async function restoreFixture(page) {
  await chooseBackup(page, FIXTURE_BYTES)
  await pressControls(page, 'Restore the rest')
}

export const STATES = [
  defineState('settings', 'sample', 'No backup yet'),
  defineState('settings-end', 'sample', 'Version'),
  definePressState('settings-appearance', [/^Appearance/], 'always stays dark'),
  definePressState('settings-peak-hold', [/^Peak hold time/], 'loudest moment'),
  definePressState('settings-night-hours', [/^Night hours/], 'night-time noise'),
  definePressState('settings-guide', [/^Keeping a good diary/], 'at least two weeks'),
  definePressState('settings-privacy', [/^Privacy/], 'collects nothing'),
  definePressState('settings-licences', [/^Open-source licences/], 'built with'),
  definePressState(
    'settings-licence',
    [/^Open-source licences/, /^abort-controller/],
    'MIT License'
  ),
  {
    name: 'settings-while-recording',
    scenario: 'sample',
    async reach(page) {
      await pressControls(page, 'Start recording', 'Settings')
      await getVisibleText(page, 'Not available while recording').waitFor()
    }
  },
  {
    name: 'backup-reminder',
    scenario: 'sample',
    async reach(page) {
      await openCalendar(page)
      await getVisibleText(page, 'not in a backup').scrollIntoViewIfNeeded()
    }
  },
  defineState('backup-running', 'sample', '30%', async page => {
    await stallService(page, 'archiver', 'zip')
    await pressControls(page, /^Back up/)
  }),
  definePressState('backup-ready', [/^Back up/], 'Your backup is ready'),
  defineState('backup-save-failed', 'unusual', 'was not saved', async page => {
    await page.evaluate(() => (window.preview.device.saveDialogResult = 'failed'))
    await pressControls(page, /^Back up/, 'Save to files')
  }),
  defineState('backup-saved', 'sample', 'Backup saved', downloadBackup),
  defineState('backup-no-space', 'sample', 'No backup was made', async page => {
    await page.evaluate(() => window.preview.device.disk.setFreeBytes(12_000_000))
    await pressControls(page, /^Back up/)
  }),
  definePressState('restore', [/^Restore/], 'Bring your diary back', 'empty'),
  defineState('restore-opening', 'empty', 'Opening the file', async page => {
    await stallService(page, 'documentPicker', 'pickFile')
    await pressControls(page, /^Restore/, 'Choose a backup file')
  }),
  defineState('restore-checking', 'empty', '70%', async page => {
    await stallService(page, 'files', 'computeSha256')
    await chooseBackup(page, FIXTURE_BYTES)
  }),
  defineState('restore-review', 'empty', 'What will change', page => {
    const { 'diary.json': manifestBytes, ...audioFiles } = unzipSync(FIXTURE_BYTES)
    const manifest = JSON.parse(new TextDecoder().decode(manifestBytes))
    // The fixture's last recording, which has the second note, has no audio.
    manifest.recordings.pop()
    manifest.notes.splice(1, 1)
    const editedBytes = new TextEncoder().encode(JSON.stringify(manifest))
    return chooseBackup(page, zipSync({ 'diary.json': editedBytes, ...audioFiles }))
  }),
  defineState('restore-damaged', 'empty', 'missing or damaged', page =>
    chooseBackup(page, zipSync({ 'diary.json': unzipSync(FIXTURE_BYTES)['diary.json'] }))
  ),
  defineState('restore-up-to-date', 'sample', 'Nothing to restore', async page =>
    chooseBackup(page, await downloadBackup(page))
  ),
  defineState('restore-applying', 'empty', 'Restoring', async page => {
    await stallService(page, 'files', 'moveFile')
    await restoreFixture(page)
  }),
  defineState('restore-done', 'empty', 'Your diary is restored', restoreFixture),
  defineState('restore-refused', 'empty', 'cut short', page =>
    chooseBackup(page, FIXTURE_BYTES.slice(0, 5000))
  )
]
