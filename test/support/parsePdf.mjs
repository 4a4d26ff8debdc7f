// Prints, as JSON, what pdf.js finds in the PDF on standard input. readPdf.js starts it.
import { buffer } from 'node:stream/consumers'
import { VerbosityLevel, getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs'

async function parsePage(page) {
  const [, , width, height] = page.view
  const { items } = await page.getTextContent()
  return {
    width,
    height,
    text: items.map(item => item.str + (item.hasEOL ? '\n' : '')).join(''),
    // `top` and `bottom` are measured down from the top of the page.
    items: items
      .filter(item => item.str.trim())
      .map(({ str, transform: [, , , , left, baseline], ...size }) => ({
        text: str,
        left,
        right: left + size.width,
        top: height - baseline - size.height,
        bottom: height - baseline
      }))
  }
}

const data = new Uint8Array(await buffer(process.stdin))
const pdf = await getDocument({ data, stopAtErrors: true, verbosity: VerbosityLevel.ERRORS })
  .promise
const pages = []
for (let number = 1; number <= pdf.numPages; number++) {
  pages.push(await parsePage(await pdf.getPage(number)))
}
const { info } = await pdf.getMetadata()
const attachments = Object.values((await pdf.getAttachments()) ?? {}).map(file => ({
  name: file.filename,
  text: new TextDecoder().decode(file.content)
}))
process.stdout.write(JSON.stringify({ pages, info, attachments }))
