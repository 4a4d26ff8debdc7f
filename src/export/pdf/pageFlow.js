import { COLORS, PAGE_MARGINS, TEXT_STYLES } from './pdfStyles'
import { createTypesetter, measureLines } from './typesetter'

const SECTION_GAP = 16

/**
 * Places content down the pages of `document`. `flow.y` is the top of the free space. Set the fill
 * colour only with `flow.selectColor`.
 *
 * `drawFooter({ pageNumber, isLastPage })` completes each page, and `onPageEnd()` is awaited
 * between pages.
 */
export function createPageFlow(document, { drawFooter, onPageEnd }) {
  let pageNumber = 1
  let currentColor = null

  // pdfkit repeats an unchanged colour, and compressing a page costs more than drawing it.
  function selectColor(color) {
    if (color !== currentColor) document.fillColor(color)
    currentColor = color
  }

  const flow = {
    ...createTypesetter(document, selectColor),
    document,
    selectColor,
    left: PAGE_MARGINS.side,
    right: document.page.width - PAGE_MARGINS.side,
    width: document.page.width - 2 * PAGE_MARGINS.side,
    top: PAGE_MARGINS.top,
    bottom: document.page.height - PAGE_MARGINS.bottom,
    y: PAGE_MARGINS.top,

    hasSpace: height => flow.y + height <= flow.bottom,

    async breakPage() {
      drawFooter({ pageNumber, isLastPage: false })
      document.addPage()
      pageNumber++
      currentColor = null
      flow.y = flow.top
      await onPageEnd()
    },

    finishLastPage: () => drawFooter({ pageNumber, isLastPage: true }),

    fillRectangle(x, y, width, height, color) {
      selectColor(color)
      document.rect(x, y, width, height).fill()
    },

    drawRule({ x = flow.left, width = flow.width, color = COLORS.rule, thickness = 0.6 } = {}) {
      flow.fillRectangle(x, flow.y, width, thickness, color)
    },

    /** Draws a heading and its paragraph, on the same page as `keptHeight` of what follows. */
    async startSection({ title, body, bodyStyle = TEXT_STYLES.body, keptHeight = 0 }) {
      const lines = [
        { text: title, style: TEXT_STYLES.heading },
        ...flow.wrapText(body, bodyStyle, flow.width)
      ]
      flow.y += SECTION_GAP
      if (!flow.hasSpace(measureLines(lines) + keptHeight)) await flow.breakPage()
      flow.drawLines(lines, flow.left, flow.y)
      flow.y += measureLines(lines)
    },

    /**
     * Draws `cells`, each `{ x, lines }` with lines of `lineHeight`, side by side. Where they reach
     * the bottom of the page, they continue after `breakPage()`.
     */
    async drawCells(cells, lineHeight, breakPage = flow.breakPage) {
      const lineCount = Math.max(...cells.map(cell => cell.lines.length))
      let start = 0
      while (start < lineCount) {
        if (!flow.hasSpace(lineHeight)) await breakPage()
        const fittingCount = Math.max(1, Math.floor((flow.bottom - flow.y) / lineHeight))
        const end = Math.min(lineCount, start + fittingCount)
        for (const { x, lines } of cells) flow.drawLines(lines.slice(start, end), x, flow.y)
        flow.y += (end - start) * lineHeight
        start = end
      }
    }
  }
  return flow
}
