import { COLORS, TEXT_STYLES } from './pdfStyles'

const HEADER_HEIGHT = 20
const COLUMN_GAP = 10
// The least of a row longer than a page that is worth starting above a page break.
const MINIMUM_SPLIT_HEIGHT = 80

/** Returns `{ title, x, width }` by key. Columns without a `width` share the rest by `weight`. */
export function positionColumns(flow, columnsByKey) {
  const columns = Object.values(columnsByKey)
  const sumOf = property => columns.reduce((sum, column) => sum + (column[property] ?? 0), 0)
  const freeWidth = flow.width - sumOf('width') - COLUMN_GAP * (columns.length - 1)

  const positionedColumns = {}
  let x = flow.left
  for (const [key, { title, width, weight }] of Object.entries(columnsByKey)) {
    positionedColumns[key] = {
      title,
      x,
      width: width ?? Math.floor((freeWidth * weight) / sumOf('weight'))
    }
    x += positionedColumns[key].width + COLUMN_GAP
  }
  return positionedColumns
}

/**
 * Draws a section whose column headings repeat on every page. A row moves whole to the next page
 * unless it is longer than a page.
 *
 * `layOutRow(item)` returns `{ cells, tail, getContinuationLabel }`. `cells` holds the lines by
 * column key. The optional `tail` is `{ height, draw(top) }`, a block under the cells.
 */
export async function drawTable(flow, table) {
  const { section, columns, items, layOutRow, lineHeight, rowPadding, onRowDrawn } = table
  const pageCapacity = flow.bottom - flow.top - HEADER_HEIGHT

  function drawHeader() {
    for (const { title, x } of Object.values(columns)) {
      flow.drawText(title, TEXT_STYLES.label, x, flow.y + 3)
    }
    flow.y += HEADER_HEIGHT
    flow.drawRule({ color: COLORS.text, thickness: 0.8 })
  }

  async function continueOnNextPage(continuationLabel) {
    await flow.breakPage()
    drawHeader()
    if (!continuationLabel) return
    flow.drawText(continuationLabel, TEXT_STYLES.label, flow.left, flow.y + rowPadding)
    flow.y += rowPadding + TEXT_STYLES.label.lineHeight
  }

  for (const [index, item] of items.entries()) {
    const { cells, tail, getContinuationLabel } = layOutRow(item)
    const lineCount = Math.max(...Object.values(cells).map(lines => lines.length))
    const height = lineCount * lineHeight + (tail?.height ?? 0) + 2 * rowPadding
    // The first row shares its page with the section's heading.
    const capacity = index === 0 ? pageCapacity - TEXT_STYLES.heading.lineHeight : pageCapacity
    const keptHeight = height <= capacity ? height : MINIMUM_SPLIT_HEIGHT

    if (index === 0) {
      await flow.startSection({ ...section, keptHeight: HEADER_HEIGHT + keptHeight })
      drawHeader()
    }
    if (!flow.hasSpace(keptHeight)) await continueOnNextPage()

    flow.y += rowPadding
    await flow.drawCells(
      Object.entries(cells).map(([key, lines]) => ({ x: columns[key].x, lines })),
      lineHeight,
      () => continueOnNextPage(getContinuationLabel?.())
    )
    if (tail) {
      if (!flow.hasSpace(tail.height)) await continueOnNextPage(getContinuationLabel?.())
      tail.draw(flow.y)
      flow.y += tail.height
    }
    flow.y += rowPadding
    flow.drawRule()
    onRowDrawn()
  }
}
