import Papa from 'papaparse'

import {
  UK_FORMATTERS,
  createRecordedEntry,
  createWrittenEntry
} from '../../test/support/exportFixtures'
import { createDiaryCsv } from './diaryCsv'

const createCsv = (...entries) => Buffer.from(createDiaryCsv({ entries }, UK_FORMATTERS)).toString()

const parseRows = csv => Papa.parse(csv, { header: true, skipEmptyLines: true }).data

it('starts with a byte order mark', () => {
  expect(createCsv(createWrittenEntry())).toMatch(/^\uFEFFNo\.,Date,/)
})

it('ends each record with CRLF', () => {
  expect(createCsv(createWrittenEntry())).toMatch(/^[^\r\n]+\r\n[^\r\n]+\r\n$/)
})

it('quotes commas, quotation marks and line breaks', () => {
  const description = 'Zażółć, "again"\nand again 😡'
  expect(createCsv(createWrittenEntry({ description }))).toContain(
    ',"Zażółć, ""again""\nand again 😡",'
  )
})

it('has the facts of a recording and its note', () => {
  const note = {
    noiseStart: '2027-01-15T23:50:00.000+00:00',
    noiseType: 'music',
    effectTags: ['wokeMeUp', 'stressed']
  }
  expect(parseRows(createCsv(createRecordedEntry({ note })))[0]).toMatchObject({
    'No.': '1',
    Date: '2027-01-16',
    'Noise started': '2027-01-15 23:50:00',
    'Noise stopped': '2027-01-16 02:17:21',
    'Noise length (minutes)': '147',
    'Time zone': 'UTC+00:00',
    Type: 'Music',
    Effects: 'Woke me up; Felt stressed',
    'Recording length (seconds)': '192',
    'Peak level name': 'Very Loud',
    'File name': 'noise_2027-01-16_02-14-09.m4a'
  })
})

it('leaves unknown values empty', () => {
  const rows = parseRows(createCsv(createRecordedEntry({ peakLevel: null }), createWrittenEntry()))
  expect(rows[0]).toMatchObject({ Description: '', 'Peak level name': '', 'Note written': '' })
  expect(rows[1]).toMatchObject({ 'Noise stopped': '', 'File name': '', 'Note last edited': '' })
})

it.each(['=1+1', '+44 20', '-3 floors', '@SUM(A1)', '=A1\nsecond line', ' =1', '\t1', '＝1'])(
  'keeps %j as text',
  description => {
    const [row] = parseRows(createCsv(createWrittenEntry({ description })))
    expect(row.Description).toBe(`'${description}`)
  }
)
