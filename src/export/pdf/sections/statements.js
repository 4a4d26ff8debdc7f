import { i18n } from '../../../i18n/i18n'
import { TEXT_STYLES } from '../pdfStyles'
import { drawWritingFields } from './writingFields'

const { t } = i18n

const SIGNATURE = { height: 60, gapAbove: 12, dateWidth: 160, columnGap: 24 }

export async function drawDeclaration(flow) {
  await flow.startSection({
    title: t('pdf.declaration.title'),
    body: t('pdf.declaration.body'),
    keptHeight: SIGNATURE.height
  })
  flow.y += SIGNATURE.gapAbove
  const dateX = flow.right - SIGNATURE.dateWidth
  const signatureWidth = dateX - flow.left - SIGNATURE.columnGap
  await drawWritingFields(
    flow,
    [
      { label: t('pdf.declaration.signed'), x: flow.left, width: signatureWidth },
      { label: t('pdf.declaration.date'), x: dateX, width: SIGNATURE.dateWidth }
    ],
    { minimumLineCount: 2 }
  )
}

export function drawLevelsStatement(flow) {
  return flow.startSection({
    title: t('pdf.levels.title'),
    body: `${t('pdf.levels.body')} ${t('patterns.method')}`,
    bodyStyle: TEXT_STYLES.secondaryBody
  })
}

export function drawOriginalTextStatement(flow, fileName) {
  return flow.startSection({
    title: t('pdf.originalText.title'),
    body: t('pdf.originalText.body', { fileName }),
    bodyStyle: TEXT_STYLES.secondaryBody
  })
}
