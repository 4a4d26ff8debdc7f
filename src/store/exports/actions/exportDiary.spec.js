import { unzipSync } from 'fflate'
import { createHash } from 'node:crypto'
import path from 'node:path'

import { DOCUMENT_DIRECTORY } from '../../../../dev/device/memoryDisk'
import { addEntries } from '../../../../dev/sampleDiary/addEntries'
import {
  JANUARY,
  USER_DETAILS,
  createRecordedEntries,
  createRecordedEntry,
  createWrittenEntry
} from '../../../../test/support/exportFixtures'
import { readPdf } from '../../../../test/support/readPdf'
import { createTestDevice } from '../../../../test/support/testDevice'
import { launchStore } from '../../../../test/support/testStore'
import { saveDiarySetting } from '../../diary'
import { setPreferences } from '../../preferences'
import { exportDiary } from './exportDiary'

const BASE_NAME = 'noise-diary_2027-01-01_to_2027-01-31'
const PDF_NAME = `${BASE_NAME}.pdf`

const createSmallRecordings = (count, getFields = () => ({})) =>
  createRecordedEntries(count, index => ({ bytes: new Uint8Array(1000), ...getFields(index) }))

async function setUpDiary(entries, device = createTestDevice()) {
  const { store, services } = await launchStore(device)
  await addEntries(device, entries)
  const getSharedPaths = () => device.shareRequests[0].paths
  return {
    device,
    store,
    runExport: options => store.dispatch(exportDiary({ range: JANUARY, ...options })),
    getSharedNames: () => getSharedPaths().map(sharedPath => path.basename(sharedPath)),
    readSharedFile: index => device.disk.read(getSharedPaths()[index]),
    listCachedFiles: () => device.disk.listFilePaths(services.files.cacheDirectory)
  }
}

it('shares only the PDF by default', async () => {
  const { device, runExport, getSharedNames } = await setUpDiary(createSmallRecordings(2))
  await runExport()
  expect(getSharedNames()).toEqual([PDF_NAME])
  expect(device.shareRequests[0].subject).toBe('Noise diary, 1 to 31 January 2027')
})

it('leaves out other dates and the recording in progress', async () => {
  const { runExport, readSharedFile } = await setUpDiary([
    createWrittenEntry({ noiseStart: '2026-12-31T23:59:00.000+00:00' }),
    createWrittenEntry({ noiseStart: '2027-01-31T23:59:00.000-05:00' }),
    createRecordedEntry({ status: 'recording', bytes: new Uint8Array(1000) })
  ])
  await runExport()
  expect(readPdf(readSharedFile(0)).text).toContain('January 2027 · 1 written entry')
})

it('uses Letter paper on a US phone', async () => {
  const device = createTestDevice()
  device.locale = { languageTag: 'en-US', countryCode: 'US', uses24HourClock: false }
  const { runExport, readSharedFile } = await setUpDiary([createWrittenEntry()], device)
  await runExport()
  expect(readPdf(readSharedFile(0)).pages[0].width).toBe(612)
})

it('adds the spreadsheet on request', async () => {
  const { runExport, getSharedNames } = await setUpDiary([createWrittenEntry()])
  await runExport({ includesCsv: true })
  expect(getSharedNames()).toEqual([PDF_NAME, `${BASE_NAME}.csv`])
})

it('adds the original of text that cannot be printed', async () => {
  const diary = await setUpDiary([createWrittenEntry({ effect: '睡不着' })])
  await diary.runExport()
  expect(diary.getSharedNames()).toEqual([PDF_NAME, `${BASE_NAME}_original-text.txt`])
  expect(Buffer.from(diary.readSharedFile(1)).toString()).toContain('Effect on me:\n睡不着')
})

it('leaves the user’s details out of the text, the metadata and the files', async () => {
  const { store, runExport, getSharedNames, readSharedFile } = await setUpDiary([
    createWrittenEntry()
  ])
  const userDetails = { ...USER_DETAILS, recipient: '环保局' }
  await store.dispatch(saveDiarySetting('userDetails', userDetails))
  store.dispatch(setPreferences({ includesUserDetails: false }))
  await runExport()

  expect(getSharedNames()).toEqual([PDF_NAME])
  expect(JSON.stringify(readPdf(readSharedFile(0)))).not.toMatch(
    /Test Name|Test Road|example\.org|flat above|NN-2027|环保局/
  )
})

it('computes a hash that is not stored yet', async () => {
  const diary = await setUpDiary(createSmallRecordings(1, () => ({ sha256: null })))
  await diary.runExport()
  const expectedHash = createHash('sha256').update(new Uint8Array(1000)).digest('hex')
  expect(readPdf(diary.readSharedFile(0)).text).toContain(expectedHash)
})

describe('with recordings', () => {
  const getFileNames = entries => entries.map(entry => entry.recording.fileName)

  it('attaches 20 of them as separate files', async () => {
    const entries = createSmallRecordings(20)
    const { runExport, getSharedNames } = await setUpDiary(entries)
    await runExport({ includesRecordings: true })
    expect(getSharedNames()).toEqual([PDF_NAME, ...getFileNames(entries)])
  })

  it('attaches 21 of them as one ZIP', async () => {
    const entries = createSmallRecordings(21)
    const { runExport, getSharedNames, readSharedFile } = await setUpDiary(entries)
    await runExport({ includesRecordings: true })
    expect(getSharedNames()).toEqual([PDF_NAME, `${BASE_NAME}_recordings.zip`])
    expect(Object.keys(unzipSync(readSharedFile(1)))).toEqual(getFileNames(entries))
  })

  it('attaches only the chosen ones', async () => {
    const entries = createSmallRecordings(3)
    const { runExport, getSharedNames } = await setUpDiary(entries)
    await runExport({ includesRecordings: true, chosenIds: [entries[1].id] })
    expect(getSharedNames()).toEqual([PDF_NAME, entries[1].recording.fileName])
  })

  it('names a file that has gone since its row was last checked', async () => {
    const entries = createSmallRecordings(2)
    const { device, runExport, getSharedNames, readSharedFile } = await setUpDiary(entries)
    device.disk.remove(`${DOCUMENT_DIRECTORY}/${entries[0].recording.fileName}`)
    await runExport({ includesRecordings: true })
    expect(getSharedNames()).toEqual([PDF_NAME, entries[1].recording.fileName])
    expect(readPdf(readSharedFile(0)).text).toContain('00-30-00.m4a File missing.')
  })
})

describe('an export that does not finish', () => {
  async function expectNothingLeft({ device, listCachedFiles }, promise, code) {
    await expect(promise).rejects.toMatchObject({ code })
    expect(listCachedFiles()).toEqual([])
    expect(device.shareRequests).toEqual([])
  }

  it.each(['writing', 'packing'])('leaves no file when cancelled while %s', async cancelledStep => {
    const diary = await setUpDiary(createSmallRecordings(21))
    const controller = new AbortController()
    const promise = diary.runExport({
      includesRecordings: true,
      signal: controller.signal,
      onProgress: ({ step }) =>
        step === cancelledStep && diary.listCachedFiles().length > 0 && controller.abort()
    })
    await expectNothingLeft(diary, promise, 'cancelled')
  })

  it('leaves no file when the disk fills', async () => {
    const diary = await setUpDiary(createSmallRecordings(5))
    diary.device.disk.setFreeBytes(15_000)
    await expectNothingLeft(diary, diary.runExport(), 'storageFull')
  })

  it('refuses a ZIP that cannot fit before it writes anything', async () => {
    const diary = await setUpDiary(
      createSmallRecordings(21, () => ({ bytes: new Uint8Array(100_000) }))
    )
    diary.device.disk.setFreeBytes(2_000_000)
    const onProgress = jest.fn()
    const promise = diary.runExport({ includesRecordings: true, onProgress })
    await expectNothingLeft(diary, promise, 'storageFull')
    expect(onProgress).not.toHaveBeenCalled()
  })

  it('refuses a range of more than 366 days', async () => {
    const diary = await setUpDiary([createWrittenEntry()])
    const range = { fromDate: '2026-01-01', toDate: '2027-01-31' }
    await expectNothingLeft(diary, diary.runExport({ range }), 'invalidRange')
  })

  it('refuses a range without entries', async () => {
    const diary = await setUpDiary([])
    await expectNothingLeft(diary, diary.runExport(), 'emptyRange')
  })
})
