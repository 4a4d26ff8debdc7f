import { COLORS, TEXT_STYLES } from '../pdfStyles'

const { body, label: labelStyle } = TEXT_STYLES

/** Draws one row of `fields`, each `{ label, value, x, width }`, over lines to write on by hand. */
export async function drawWritingFields(flow, fields, { minimumLineCount = 1 } = {}) {
  const blankLines = Array(minimumLineCount).fill({ text: '', style: body })
  const cells = fields.map(({ label, value, x, width }) => ({
    x,
    lines: [
      { text: label, style: labelStyle },
      ...(value ? flow.wrapText(value, body, width) : blankLines)
    ]
  }))
  await flow.drawCells(cells, body.lineHeight)
  flow.y += 3
  for (const { x, width } of fields) flow.drawRule({ x, width, color: COLORS.writingLine })
  flow.y += 6
}
