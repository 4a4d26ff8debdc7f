import { readFile } from 'node:fs/promises'
import path from 'node:path'

import { createOriginalTextFile } from '../../src/export/originalText'
import { loadPdfFonts } from '../../src/export/pdf/pdfFonts'
import { writeDiaryPdf } from '../../src/export/pdf/writeDiaryPdf'
import { UK_FORMATTERS } from './exportFixtures'
import { readPdf } from './readPdf'

const readAsset = async relativePath =>
  new Uint8Array(await readFile(path.join(__dirname, '../../assets', relativePath)))

/** Calls `writeDiaryPdf` as a UK phone would. `options` overrides its options. */
export async function writeTestPdf(diary, options) {
  await writeDiaryPdf(diary, {
    fonts: await loadPdfFonts(readAsset),
    pageSize: 'A4',
    formatters: UK_FORMATTERS,
    originalTextFile: createOriginalTextFile(diary, UK_FORMATTERS),
    writeBytes: () => {},
    ...options
  })
}

/** Resolves to what `readPdf` finds in the PDF of `diary`. */
export async function renderDiaryPdf(diary, options) {
  const chunks = []
  await writeTestPdf(diary, { writeBytes: bytes => chunks.push(bytes), ...options })
  return readPdf(Buffer.concat(chunks))
}
