import {
  createDiary,
  createRecordedEntries,
  UK_FORMATTERS
} from '../../test/support/exportFixtures'
import { writeTestPdf } from '../../test/support/renderDiaryPdf'
import { chooseLoudestRecordings, estimateDocumentBytes, getEmailFit } from './attachments'
import { createDiaryCsv } from './diaryCsv'

it.each([
  [7_000_000, 'anyEmail'],
  [7_000_001, 'mostEmail'],
  [18_000_000, 'mostEmail'],
  [18_000_001, 'tooLarge']
])('rates %d bytes as %s', (totalBytes, expectedFit) => {
  expect(getEmailFit(totalBytes)).toBe(expectedFit)
})

describe('choosing the loudest recordings', () => {
  const recordings = [
    { id: 'unmeasured', peakLevel: null, fileSizeBytes: 1 },
    { id: 'quiet', peakLevel: 40, fileSizeBytes: 2 },
    { id: 'loudest', peakLevel: 110, fileSizeBytes: 5 },
    { id: 'loud', peakLevel: 90, fileSizeBytes: 4 }
  ]
  const chooseIds = budgetBytes =>
    chooseLoudestRecordings(recordings, budgetBytes).map(recording => recording.id)

  it('fills the budget from the highest peak', () => {
    expect(chooseIds(9)).toEqual(['loudest', 'loud'])
  })

  it('passes over a recording that does not fit', () => {
    expect(chooseIds(7)).toEqual(['loudest', 'quiet'])
  })

  it('chooses none when the documents alone exceed the limit', () => {
    expect(chooseIds(-1)).toEqual([])
  })
})

it('does not underestimate the size of the PDF and the CSV', async () => {
  const entries = createRecordedEntries(100, index => ({
    levelHistory: Array.from({ length: 240 }, (_, sample) => (sample * sample + index) % 120),
    note: { description: `Bass through the ceiling, night ${index}.`, effect: 'Could not sleep.' }
  }))
  let sizeBytes = createDiaryCsv({ entries }, UK_FORMATTERS).length
  await writeTestPdf(createDiary(entries), { writeBytes: bytes => (sizeBytes += bytes.length) })
  expect(estimateDocumentBytes(entries)).toBeGreaterThan(sizeBytes)
})
