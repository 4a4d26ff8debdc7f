import fc from 'fast-check'

import {
  USER_DETAILS,
  createDiary,
  createRecordedEntries,
  createRecordedEntry
} from '../../../test/support/exportFixtures'
import { renderDiaryPdf } from '../../../test/support/renderDiaryPdf'
import { PAGE_MARGINS } from './pdfStyles'

const TOLERANCE = 0.5

const isFooter = (item, page) => item.top > page.height - PAGE_MARGINS.bottom + 10

function listItemsOutsideMargins({ pages }) {
  return pages.flatMap(page =>
    page.items.filter(
      item =>
        item.left < PAGE_MARGINS.side - TOLERANCE ||
        item.right > page.width - PAGE_MARGINS.side + TOLERANCE ||
        item.top < PAGE_MARGINS.top - 3 ||
        item.bottom > page.height - (isFooter(item, page) ? 24 : PAGE_MARGINS.bottom)
    )
  )
}

function listOverlappingItems({ pages }) {
  const hasOverlap = (first, second) =>
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE
  return pages.flatMap(({ items }) =>
    items.filter((item, index) => items.slice(0, index).some(other => hasOverlap(item, other)))
  )
}

/** The characters of `alphabet` in the document, in drawing order. */
const extractCharacters = ({ text }, alphabet) =>
  text.replace(new RegExp(`[^${alphabet}]`, 'gu'), '')

describe('a diary of 60 entries', () => {
  const entries = createRecordedEntries(60, index => ({
    note: { description: `Start${index}. ${'More noise. '.repeat(index % 23)}End${index}.` }
  }))
  let pdf
  beforeAll(async () => {
    pdf = await renderDiaryPdf(createDiary(entries))
  })

  it('prints the entries in order', () => {
    expect(pdf.text.match(/Start\d+/g)).toEqual(entries.map((_, index) => `Start${index}`))
  })

  it('keeps each entry and its recording on one page', () => {
    entries.forEach(({ recording }, index) => {
      const page = pdf.pages.find(({ text }) => text.includes(`Start${index}.`))
      expect(page.text).toContain(`End${index}.`)
      expect(page.text).toContain(recording.fileName)
    })
  })

  it('repeats the column headings on each page of entries', () => {
    const entryPages = pdf.pages.filter(({ text }) => text.includes('Start'))
    expect(entryPages.length).toBeGreaterThan(5)
    entryPages.forEach(({ text }) => expect(text).toContain('No. When The noise Effect on me'))
  })

  it('numbers the pages and marks the last', () => {
    const labels = pdf.pages.map((_, index) => `Page ${index + 1}`)
    labels.push(`${labels.pop()} · End of diary`)
    expect(pdf.pages.map(({ text }) => text.match(/Page \d+.*$/)[0])).toEqual(labels)
  })
})

// Each case's text is Cyrillic in the description and Greek in the effect. The rest of the document
// has neither, so each field can be read back whole across lines and pages.
describe.each([
  [
    'two 2,000-character fields',
    'шум за стеной '.repeat(143).slice(0, 2000),
    'θόρυβος '.repeat(250)
  ],
  ['a 2,000-character word', 'Ж'.repeat(2000), `α ${'ω'.repeat(1998)}`],
  ['200 short lines', 'да\n'.repeat(200), 'ναι\r\n'.repeat(200)],
  ['runs of spaces, tabs and blank lines', `а${' '.repeat(900)}б\t\tв`, `α${'\n'.repeat(90)}β`],
  ['emoji in a long word', 'ж😡'.repeat(400), 'ω👨‍👩‍👧'.repeat(200)]
])('an entry with %s', (_, description, effect) => {
  let pdf
  beforeAll(async () => {
    pdf = await renderDiaryPdf(
      createDiary([createRecordedEntry({ note: { description, effect } })])
    )
  })

  it('loses no character', () => {
    expect(extractCharacters(pdf, 'Ѐ-ӿ')).toBe(extractCharacters({ text: description }, 'Ѐ-ӿ'))
    expect(extractCharacters(pdf, 'ά-ώ')).toBe(extractCharacters({ text: effect }, 'ά-ώ'))
  })

  it('stays inside the margins', () => {
    expect(listItemsOutsideMargins(pdf)).toEqual([])
  })

  it('overlaps nothing', () => {
    expect(listOverlappingItems(pdf)).toEqual([])
  })
})

it('names the entry that continues on a page', async () => {
  const entry = createRecordedEntry({ note: { description: 'line\n'.repeat(60) } })
  const { pages } = await renderDiaryPdf(createDiary([entry]))
  expect(pages[1].text).toContain('Entry 1, continued')
})

it('flows very long details over pages, and keeps them out of the footer', async () => {
  const userDetails = {
    ...USER_DETAILS,
    address: 'д\n'.repeat(150),
    caseReference: 'Ω'.repeat(300)
  }
  const pdf = await renderDiaryPdf(createDiary([createRecordedEntry()], { userDetails }))
  expect(extractCharacters(pdf, 'д')).toHaveLength(150)
  expect(extractCharacters(pdf, 'Ω')).toHaveLength(300)
  expect(listItemsOutsideMargins(pdf)).toEqual([])
})

it.each(['A4', 'LETTER'])('lays out generated notes inside the margins of %s', async pageSize => {
  const unit = fc.constantFrom('ж', 'Ш', 'шум', 'шум ', ' ', '\n', '-', '/', '😴', '🇬🇧', '字')
  const descriptions = fc.sample(fc.string({ unit, maxLength: 400, size: 'max' }), {
    seed: 5,
    numRuns: 25
  })
  const entries = createRecordedEntries(25, index => ({
    note: { description: descriptions[index] }
  }))
  const pdf = await renderDiaryPdf(createDiary(entries), { pageSize })
  expect(extractCharacters(pdf, 'Ѐ-ӿ')).toBe(
    extractCharacters({ text: descriptions.join('') }, 'Ѐ-ӿ')
  )
  expect(listItemsOutsideMargins(pdf)).toEqual([])
  expect(listOverlappingItems(pdf)).toEqual([])
})
