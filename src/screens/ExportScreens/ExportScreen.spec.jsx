import { screen, waitFor } from '@testing-library/react-native'
import path from 'node:path'

import { readPdf } from '../../../test/support/readPdf'
import {
  getControl,
  pickDate,
  pressControls,
  relaunchApp,
  renderApp,
  flushUpdates,
  typeText
} from '../../../test/support/renderApp'

const PDF_NAME = 'noise-diary_2027-01-01_to_2027-01-31.pdf'
const NOTE = { description: 'Bass', effect: 'Could not sleep' }

const getTimestamp = day => `2027-01-${day}T02:00:00.000+00:00`

function createRecording(day, { megabytes = 0.01, note = NOTE, ...fields } = {}) {
  const recording = { bytes: new Uint8Array(megabytes * 1e6), ...fields }
  return { startedAt: getTimestamp(day), recording, note }
}

const createWrittenEntry = (day, note = NOTE) => ({ startedAt: getTimestamp(day), note })

async function openExport(entries) {
  const app = await renderApp({ entries })
  await pressControls('Calendar', 'Export diary')
  return app
}

/** Presses `name`, and resolves to the paths that the share sheet then receives. */
async function generateExport(device, name = 'Generate') {
  await pressControls(name)
  await waitFor(() => expect(device.shareRequests).toHaveLength(1), { timeout: 60_000 })
  await flushUpdates()
  return device.shareRequests[0].paths
}

const getNames = paths => paths.map(filePath => path.basename(filePath))

describe('the range', () => {
  it('starts as this month, with its counts', async () => {
    await openExport([createRecording('02'), createRecording('09'), createWrittenEntry('10')])
    expect(getControl('This month', 'radio')).toBeChecked()
    expect(screen.getByText('2 recordings')).toBeVisible()
    expect(screen.getByText('and 1 written entry, on 3 days')).toBeVisible()
  })

  it('is counted again after a shortcut', async () => {
    await openExport([createRecording('02'), createRecording('09')])
    await pressControls('Last 14 days')
    expect(getControl('From, Tue 5 Jan 2027')).toBeVisible()
    expect(screen.getByText('1 recording')).toBeVisible()
  })

  it('cannot be exported when it is empty', async () => {
    await openExport([createRecording('02')])
    await pressControls('Last month')
    expect(screen.getByText('No recordings in this range')).toBeVisible()
    expect(getControl('Generate')).toBeDisabled()
  })

  it.each([
    ['2026-01-30T12:00:00Z', 'Choose 366 days or fewer'],
    ['2027-02-01T12:00:00Z', 'The dates are the wrong way round']
  ])('cannot be exported from %s', async (fromDate, expectedMessage) => {
    const { device } = await openExport([createRecording('02')])
    await pickDate(device, /^From/, fromDate)
    expect(screen.getByText(expectedMessage)).toBeVisible()
    expect(getControl('Generate')).toBeDisabled()
  })

  it('exports when it has only written entries', async () => {
    const { device } = await openExport([createWrittenEntry('10')])
    expect(getControl('Include recordings', 'switch')).toBeDisabled()
    expect(getNames(await generateExport(device))).toEqual([PDF_NAME])
  })
})

describe('recordings', () => {
  const createLargeRecordings = () => [
    createRecording('02', { megabytes: 4, peakLevel: 70 }),
    createRecording('03', { megabytes: 5, peakLevel: 100 }),
    createRecording('04', { megabytes: 10, peakLevel: 110 })
  ]

  it('are all chosen at first, with their size', async () => {
    await openExport(createLargeRecordings())
    await pressControls('Include recordings')
    expect(screen.getByText('3 of 3 recordings chosen')).toBeVisible()
    expect(screen.getByText('19.1 MB · too large for most email')).toBeVisible()
  })

  it('can be limited to the loudest that fit an email', async () => {
    const { device } = await openExport(createLargeRecordings())
    await pressControls('Include recordings', /recordings chosen/, 'Loudest for email', 'Done')
    expect(screen.getByText('5.1 MB · small enough for email')).toBeVisible()
    expect(getNames(await generateExport(device))).toEqual([
      PDF_NAME,
      'noise_2027-01-03_02-00-00.aac'
    ])
  })

  it('can be chosen one by one', async () => {
    const { device } = await openExport([createRecording('02'), createRecording('03')])
    await pressControls('Include recordings', /recordings chosen/, /^Sun 3 Jan, 02:00/, 'Done')
    expect(getNames(await generateExport(device))).toEqual([
      PDF_NAME,
      'noise_2027-01-02_02-00-00.aac'
    ])
  })

  it('are all chosen again for a new range', async () => {
    await openExport([createRecording('09'), createRecording('10')])
    await pressControls('Include recordings', /recordings chosen/, 'None', 'Done', 'Last 14 days')
    expect(screen.getByText('2 of 2 recordings chosen')).toBeVisible()
  })

  it('are named when their file is missing', async () => {
    await openExport([createRecording('02', { status: 'missingFile' })])
    expect(screen.getByText('1 audio file is missing')).toBeVisible()
    expect(screen.getByText('noise_2027-01-02_02-00-00.aac')).toBeVisible()
  })
})

describe('the user’s details', () => {
  async function saveName(name) {
    await pressControls(/Your details/)
    await typeText('Kept by', name)
    await pressControls('Save')
  }

  it('are remembered and printed', async () => {
    const { device } = await openExport([createWrittenEntry('10')])
    await saveName('Test Name')
    await relaunchApp(device)
    await pressControls('Calendar', 'Export diary')
    const [pdfPath] = await generateExport(device)
    expect(readPdf(device.disk.read(pdfPath)).text).toContain('Kept by Test Name')
  })

  it('can be left out', async () => {
    const { device } = await openExport([createWrittenEntry('10')])
    await saveName('Test Name')
    await pressControls('Include your details')
    const [pdfPath] = await generateExport(device)
    expect(readPdf(device.disk.read(pdfPath)).text).not.toContain('Test Name')
  })

  it('are not saved when too long, and not cut', async () => {
    await openExport([])
    await saveName('a'.repeat(301))
    expect(screen.getByText('Use 300 characters or fewer.')).toBeVisible()
    expect(screen.getByLabelText('Kept by')).toHaveDisplayValue('a'.repeat(301))
  })

  it('stay in the form when the save fails', async () => {
    const { services } = await openExport([])
    await services.db.execute('PRAGMA query_only = ON')
    await saveName('Test Name')
    expect(screen.getByText(/That could not be saved/)).toBeVisible()
    expect(screen.getByLabelText('Kept by')).toHaveDisplayValue('Test Name')
  })

  it('are not discarded without a question', async () => {
    await openExport([])
    await pressControls(/Your details/)
    await typeText('Address', 'Flat 2')
    await pressControls('Close')
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })
})

it('leads to an entry with no effect, until it has one', async () => {
  await openExport([createWrittenEntry('09'), createWrittenEntry('10', { description: 'Drill' })])
  await pressControls(
    /1 entry has no effect noted/,
    /Drill/,
    'Woke me up',
    'Save',
    'Back to export'
  )
  expect(screen.queryByText(/no effect noted/)).toBeNull()
  expect(getControl('Generate')).toBeEnabled()
})

it('warns about text that cannot be printed before generating', async () => {
  await openExport([createWrittenEntry('10', { ...NOTE, description: 'بہت شور' })])
  expect(screen.getByText(/1 entry has characters that the PDF cannot print/)).toBeVisible()
})

it('adds the spreadsheet', async () => {
  const { device } = await openExport([createWrittenEntry('10')])
  await pressControls('Include a spreadsheet')
  expect(getNames(await generateExport(device))).toEqual([
    PDF_NAME,
    PDF_NAME.replace('.pdf', '.csv')
  ])
})

it('explains a full disk, and can try again', async () => {
  const { device } = await openExport([createWrittenEntry('10')])
  device.disk.setFreeBytes(100)
  await pressControls('Generate')
  await screen.findByText(/does not have enough free space/, {}, { timeout: 60_000 })
  device.disk.setFreeBytes(1e9)
  expect(getNames(await generateExport(device, 'Retry'))).toEqual([PDF_NAME])
})
