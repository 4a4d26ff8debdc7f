import {
  USER_DETAILS,
  createDiary,
  createRecordedEntries
} from '../../../test/support/exportFixtures'
import { renderDiaryPdf } from '../../../test/support/renderDiaryPdf'

const PRINTABLE_SAMPLES = [
  ['Polish', 'Zażółć gęślą jaźń'],
  ['Welsh', 'Sŵn o’r tŷ, ẁ ẃ ẅ ỳ'],
  ['Turkish', 'İçeride gürültü ığş'],
  ['Greek', 'Θόρυβος από πάνω'],
  ['Cyrillic', 'Шум за стеной, ґїє'],
  ['Vietnamese', 'Tiếng ồn rất lớn'],
  ['curly quotes', '“Turn it down” – ‘no’…'],
  ['emoji', 'So😴tired'],
  ['an emoji with a skin tone', 'a👍🏽b'],
  ['a joined emoji', 'a👨‍👩‍👧b'],
  ['a flag', 'a🇵🇱b'],
  ['i18next syntax', '{{count}} $t(pdf.title)']
]
const ARABIC = 'الموسيقى عالية جدا'

let pdf
beforeAll(async () => {
  const descriptions = [...PRINTABLE_SAMPLES.map(([, text]) => text), `He said ${ARABIC} again`]
  const entries = createRecordedEntries(descriptions.length, index => ({
    note: { description: descriptions[index] }
  }))
  const userDetails = { ...USER_DETAILS, recipient: '环保局', caseReference: '$t(pdf.title) {{a}}' }
  pdf = await renderDiaryPdf(createDiary(entries, { userDetails }))
})

it.each(PRINTABLE_SAMPLES)('prints %s as selectable text', (_, text) => {
  expect(pdf.text).toContain(text)
})

it('keeps a case reference as text in the footer', () => {
  expect(pdf.text).toContain('Reference $t(pdf.title) {{a}} Page 1')
})

describe('text in a script that the fonts lack', () => {
  it('is marked in place', () => {
    expect(pdf.text).toContain('He said [text not shown] again')
    expect(pdf.text).toContain('For the attention of [text not shown]')
  })

  it('is pointed to from its entry', () => {
    expect(pdf.text).toContain(
      'not shown is in noise-diary_2027-01-01_to_2027-01-31_original-text.txt'
    )
  })

  it('is attached in its original form', () => {
    expect(pdf.attachments).toHaveLength(1)
    expect(pdf.attachments[0].text).toContain('For the attention of:\n环保局')
    expect(pdf.attachments[0].text).toContain(
      `Entry 13, Saturday 2 January 2027\nThe noise:\nHe said ${ARABIC} again`
    )
  })
})
