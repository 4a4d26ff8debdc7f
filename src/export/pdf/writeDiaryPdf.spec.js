import {
  USER_DETAILS,
  createDiary,
  createRecordedEntries,
  createRecordedEntry,
  createWrittenEntry
} from '../../../test/support/exportFixtures'
import { renderDiaryPdf, writeTestPdf } from '../../../test/support/renderDiaryPdf'
import { createFormatters } from '../../i18n/formatters'

const NOTED_RECORDING = createRecordedEntry({
  note: {
    noiseStart: '2027-01-15T23:50:00.000+00:00',
    noiseEnd: '2027-01-16T04:30:00.000+00:00',
    noiseType: 'music',
    room: 'bedroom',
    loudness: 'louderThanTv',
    description: 'Bass and shouting from the flat above.',
    effectTags: ['wokeMeUp'],
    effect: 'Late for an early shift.',
    updatedAt: '2027-01-17T10:05:00.000+00:00'
  }
})
const WRITTEN_ENTRY = createWrittenEntry({
  noiseStart: '2027-01-16T06:30:00.000+00:00',
  noiseEnd: '2027-01-16T06:50:00.000+00:00',
  description: 'Furniture dragged across the floor.',
  createdAt: '2027-01-16T07:02:00.000+00:00',
  updatedAt: '2027-01-16T07:02:00.000+00:00'
})

describe('a diary with a recording and a written entry', () => {
  let pdf
  beforeAll(async () => {
    pdf = await renderDiaryPdf(
      createDiary([NOTED_RECORDING, WRITTEN_ENTRY], {
        userDetails: USER_DETAILS,
        includedIds: new Set([NOTED_RECORDING.id])
      })
    )
  })

  it.each([
    ['the range and counts', 'Noise diary 1 to 31 January 2027 · 1 recording and 1 written entry'],
    ['a detail of several lines', 'Address Flat 2 10 Test Road'],
    ['the days with noise', '2 days with noise'],
    ['the total', '5 h of noise in total'],
    ['the longest stretch', '4 h 40 min longest stretch'],
    ['when the noise happened', '1 Sat 16 Jan 2027 Fri 23:50 to 04:30 4 h 40 min'],
    ['the noise', 'Music · Bedroom · Louder than the TV Bass and shouting from the flat above.'],
    ['the effect', 'Woke me up. Late for an early shift.'],
    ['the recording', 'Recorded 02:14–02:17 · 03:12 · M4A · peak 91, Very Loud'],
    ['the file name', 'Very Loud noise_2027-01-16_02-14-09.m4a'],
    ['when a note was written', 'Note written on 16 Jan 2027 at 02:14.'],
    ['when a note was edited', 'Last edited on 17 Jan 2027 at 10:05.'],
    ['that an entry is written', 'Written entry, no recording. Written on 16 Jan 2027 at 07:02.'],
    ['the declaration', 'to the best of my knowledge and belief. Signed Date'],
    ['the limits of the levels', 'They are not calibrated and are not dB(A).'],
    ['the file’s hash', `02-14-09.m4a 3.1 MB Yes ${NOTED_RECORDING.recording.sha256}`],
    ['the reference in the footer', '1 to 31 January 2027 · Reference NN-2027-0142 Page 1']
  ])('prints %s', (_, expectedText) => {
    expect(pdf.text).toContain(expectedText)
  })

  it('prints its sections in order', () => {
    expect(pdf.text).toMatch(
      /Kept by.*Summary.*When it happens.*Entries.*Declaration.*About the levels.*Recording files/
    )
  })

  it('does not call an unchanged note edited', () => {
    expect(pdf.text.match(/Last edited/g)).toHaveLength(1)
  })

  it('has title, author and language metadata', () => {
    expect(pdf.info).toMatchObject({
      Title: 'Noise diary, 1 to 31 January 2027',
      Author: 'Test Name',
      Language: 'en'
    })
  })

  it('has no attachment when every character prints', () => {
    expect(pdf.attachments).toEqual([])
  })
})

describe('recordings that need an explanation', () => {
  let pdf
  beforeAll(async () => {
    const fields = [
      { isInterrupted: true, interruptionReason: 'call' },
      { silencedMs: 120_000 },
      { isMissing: true, sha256: null },
      { peakLevel: null, levelHistory: [] },
      { note: { isOngoing: true } }
    ]
    pdf = await renderDiaryPdf(createDiary(createRecordedEntries(5, index => fields[index])))
  })

  it.each([
    ['an interruption', '00-30-00.m4a Interrupted. A call or another app took the microphone.'],
    ['a silenced stretch', '02-30-00.m4a No sound reached the microphone for 2 min'],
    ['a missing file', '04-30-00.m4a File missing.'],
    ['a missing file in the list', '04-30-00.m4a 3.1 MB Missing Not available'],
    ['an unknown peak', 'Recorded 06:30–06:33 · 03:12 · M4A · level not measured'],
    ['noise that has not stopped', 'Since 08:30, still going'],
    ['an absent note', '3 min Not noted Not noted'],
    ['that no audio is included', 'The audio files are not included with this copy.']
  ])('states %s', (_, expectedText) => {
    expect(pdf.text).toContain(expectedText)
  })
})

it('prints the label of an empty detail, to fill in by hand', async () => {
  const { text } = await renderDiaryPdf(createDiary([WRITTEN_ENTRY]))
  expect(text).toContain('Kept by Where the noise comes from Address Case reference')
})

it('has no file list for a diary of only written entries', async () => {
  const { text } = await renderDiaryPdf(createDiary([WRITTEN_ENTRY]))
  expect(text).toContain('1 to 31 January 2027 · 1 written entry')
  expect(text).not.toContain('Recording files')
})

it('uses the page size and the date formats that it is given', async () => {
  const locale = { languageTag: 'en-US', countryCode: 'US', uses24HourClock: false }
  const { pages, text } = await renderDiaryPdf(createDiary([WRITTEN_ENTRY]), {
    pageSize: 'LETTER',
    formatters: createFormatters(locale)
  })
  expect(pages[0]).toMatchObject({ width: 612, height: 792 })
  expect(text).toContain('Sat Jan 16, 2027 6:30 am to 6:50 am')
})

describe('while writing', () => {
  const diary = createDiary(createRecordedEntries(30))

  it('lets a timer run between any two pages', async () => {
    const timerCounts = []
    let timerCount = 0
    await writeTestPdf(diary, {
      onProgress() {
        timerCounts.push(timerCount)
        setTimeout(() => timerCount++, 0)
      }
    })
    expect(timerCounts.slice(0, 4)).toEqual([0, 1, 2, 3])
  })

  it('hands over each page before it draws the next', async () => {
    const pageCounts = []
    const writeBytes = bytes =>
      pageCounts.push(Buffer.from(bytes).toString('latin1').split('/Type /Page\n').length - 1)
    await writeTestPdf(diary, { writeBytes })
    expect(new Set(pageCounts)).toEqual(new Set([1]))
  })

  it('stops at the next page once aborted', async () => {
    const controller = new AbortController()
    const writeBytes = jest.fn(() => controller.abort())
    await expect(
      writeTestPdf(diary, { writeBytes, signal: controller.signal })
    ).rejects.toMatchObject({ code: 'cancelled' })
    expect(writeBytes).toHaveBeenCalledTimes(1)
  })
})
