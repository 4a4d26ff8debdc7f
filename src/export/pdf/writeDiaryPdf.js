import { PDFDocument } from 'pdfkit'

import { i18n } from '../../i18n/i18n'
import { throwIfAborted } from '../../tools/errors'
import { getExportFileNames } from '../exportFileNames'
import { describeDiary } from '../exportText'
import { createPageFlow } from './pageFlow'
import { drawEntriesTable } from './sections/entriesTable'
import { drawFilesTable } from './sections/filesTable'
import { drawFooter } from './sections/footer'
import { drawOverview } from './sections/overview'
import {
  drawDeclaration,
  drawLevelsStatement,
  drawOriginalTextStatement
} from './sections/statements'

const { t } = i18n

const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve, 0))

function concatenateBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0))
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}

function createDocument({ range, userDetails, createdAt }, { fonts, pageSize, formatters }) {
  const document = new PDFDocument({
    size: pageSize,
    margin: 0,
    font: null,
    pdfVersion: '1.7',
    lang: i18n.language,
    displayTitle: true,
    info: {
      Title: describeDiary(range, formatters),
      Creator: t('general.appName'),
      CreationDate: new Date(createdAt),
      ...(userDetails?.name && { Author: userDetails.name })
    }
  })
  for (const [name, bytes] of Object.entries(fonts)) document.registerFont(name, bytes)
  return document
}

/**
 * Writes the PDF of `diary`, which docs/export.md describes, through `writeBytes(bytes)`. After each
 * page it awaits that write, reports `onProgress(fraction)`, yields to the event loop and checks
 * `signal`. `originalTextFile` is the result of `createOriginalTextFile`.
 */
export async function writeDiaryPdf(diary, options) {
  const { formatters, originalTextFile, writeBytes, onProgress, signal } = options
  const document = createDocument(diary, options)
  const chunks = []
  document.on('data', chunk => chunks.push(chunk))
  const documentEnded = new Promise(resolve => document.on('end', resolve))
  const flushChunks = () => writeBytes(concatenateBytes(chunks.splice(0)))

  const rowCount = diary.entries.length + diary.entries.filter(entry => entry.recording).length
  let drawnRowCount = 0
  const tableOptions = { formatters, onRowDrawn: () => drawnRowCount++ }

  const flow = createPageFlow(document, {
    drawFooter: page => drawFooter(flow, diary, { ...page, formatters }),
    async onPageEnd() {
      onProgress?.(drawnRowCount / rowCount)
      await yieldToEventLoop()
      throwIfAborted(signal)
      await flushChunks()
    }
  })

  await drawOverview(flow, diary, formatters)
  await drawEntriesTable(flow, diary, tableOptions)
  await drawDeclaration(flow)
  await drawLevelsStatement(flow)
  if (originalTextFile) {
    const name = getExportFileNames(diary.range).originalText
    document.file(originalTextFile, { name, type: 'text/plain', relationship: 'Supplement' })
    await drawOriginalTextStatement(flow, name)
  }
  await drawFilesTable(flow, diary, tableOptions)
  flow.finishLastPage()

  document.end()
  await documentEnded
  await flushChunks()
}
