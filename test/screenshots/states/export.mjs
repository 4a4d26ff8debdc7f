import { getControl, getVisibleText, openCalendar, pressControls } from '../../e2e/preview.mjs'

/** A state that `act(page)` reaches from Export diary. It shows `expectedText`. */
function defineState(name, scenario, expectedText, act) {
  async function reach(page) {
    await openCalendar(page)
    await pressControls(page, 'Export diary')
    await act?.(page)
    await getVisibleText(page, expectedText).scrollIntoViewIfNeeded()
  }
  return { name, scenario, reach }
}

const includeRecordings = page => getControl(page, 'Include recordings', 'switch').click()

const chooseOption = (page, name) => getControl(page, name, 'radio').click()

const fillField = (page, label, text) => getControl(page, label, 'textbox').fill(text)

/** Makes every audio file appear to have `sizeBytes`, and selects a range that reads the sizes. */
async function simulateFileSizes(page, sizeBytes) {
  await page.evaluate(size => {
    const { files } = window.preview.services
    const { listDirectory } = files
    files.listDirectory = async path =>
      (await listDirectory(path)).map(file => ({ ...file, sizeBytes: size }))
  }, sizeBytes)
  await chooseOption(page, '3 months')
}

async function openRecordings(page) {
  await includeRecordings(page)
  await pressControls(page, /recordings chosen/)
}

async function pickFromDate(page, localDate) {
  await pressControls(page, /^From/)
  await page.getByLabel('Date', { exact: true }).fill(localDate)
  await pressControls(page, 'Done')
}

async function fillDetails(page, name = 'Your Name') {
  await pressControls(page, /Your details/)
  await fillField(page, 'Kept by', name)
  await fillField(page, 'Address', 'Flat 2, 10 Example Road\nExample Town')
  await fillField(page, 'Case reference', 'NN-2027-0142')
}

export const STATES = [
  defineState('export', 'sample', /^and \d written/),
  defineState('export-empty', 'empty', 'No recordings in this range'),
  defineState('export-too-long', 'sample', '366 days', page => pickFromDate(page, '2025-01-01')),
  defineState('export-reversed', 'sample', 'wrong way', page => pickFromDate(page, '2027-03-01')),
  defineState('export-load-failed', 'sample', 'could not be read', async page => {
    await page.evaluate(() => {
      window.preview.services.files.listDirectory = () => Promise.reject(new Error('Simulated'))
    })
    await chooseOption(page, 'Last month')
  }),
  defineState('export-with-recordings', 'sample', 'recordings chosen', includeRecordings),
  defineState('export-too-large', 'sample', 'too large for most email', async page => {
    await simulateFileSizes(page, 1_300_000)
    await includeRecordings(page)
  }),
  defineState('export-missing-file', 'unusual', 'audio file is missing'),
  defineState('export-details-left-out', 'sample', 'Left out', async page => {
    await fillDetails(page)
    await pressControls(page, 'Save')
    await getControl(page, 'Include your details', 'switch').click()
  }),
  defineState('export-unprintable', 'sample', 'cannot be printed', async page => {
    await fillDetails(page, '姓名')
    await pressControls(page, 'Save')
  }),
  defineState('export-running', 'sample', 'Writing the PDF', async page => {
    await page.evaluate(() => {
      window.preview.services.files.appendBytes = () => new Promise(() => {})
    })
    await pressControls(page, 'Generate')
  }),
  defineState('export-no-space', 'sample', 'enough free space', async page => {
    await page.evaluate(() => window.preview.device.disk.setFreeBytes(100))
    await pressControls(page, 'Generate')
  }),
  defineState('export-choose', 'sample', 'Choose recordings', openRecordings),
  defineState('export-choose-loudest', 'sample', 'small enough for email', async page => {
    await simulateFileSizes(page, 1_300_000)
    await openRecordings(page)
    await chooseOption(page, 'Loudest for email')
  }),
  defineState('export-choose-none-fit', 'sample', 'too large for that', async page => {
    await simulateFileSizes(page, 20_000_000)
    await openRecordings(page)
    await chooseOption(page, 'Loudest for email')
  }),
  defineState('export-no-effect', 'unusual', 'Tap an entry', page =>
    pressControls(page, /no effect noted/)
  ),
  defineState('export-no-effect-done', 'sample', 'Every entry has an effect', async page => {
    await pickFromDate(page, '2027-01-12')
    await pressControls(page, /no effect noted/, /Hammering/)
    await getControl(page, 'Woke me up', 'checkbox').click()
    await pressControls(page, 'Save')
  }),
  defineState('details', 'empty', 'All are optional', page => pressControls(page, /Your details/)),
  defineState('details-filled', 'empty', 'All are optional', fillDetails),
  defineState('details-too-long', 'empty', 'or fewer', page =>
    fillDetails(page, 'Name '.repeat(70))
  )
]
