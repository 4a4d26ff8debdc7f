import { execFileSync } from 'node:child_process'
import path from 'node:path'

/**
 * Reads a PDF with pdf.js, in a child process because Jest cannot load it. Returns `{ text, pages,
 * info, attachments }`. In `text`, the whole document's, each run of white space is one space.
 */
export function readPdf(bytes) {
  const output = execFileSync(process.execPath, [path.join(__dirname, 'parsePdf.mjs')], {
    input: Buffer.from(bytes),
    maxBuffer: Infinity
  })
  const pdf = JSON.parse(output)
  const text = pdf.pages.map(page => page.text).join(' ')
  return { ...pdf, text: text.replace(/\s+/g, ' ') }
}
