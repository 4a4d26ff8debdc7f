import { joinParts } from '../../../i18n/entryText'
import { i18n } from '../../../i18n/i18n'
import { describeRange } from '../../exportText'
import { TEXT_STYLES } from '../pdfStyles'

const { t } = i18n

const STYLE = TEXT_STYLES.secondaryCaption
const GAP_ABOVE = 16
const PAGE_LABEL_WIDTH = 100

export function drawFooter(flow, { range, userDetails }, { pageNumber, isLastPage, formatters }) {
  const wrapFooterText = text => flow.wrapText(text, STYLE, flow.width - PAGE_LABEL_WIDTH)
  const title = joinParts([t('pdf.title'), describeRange(range, formatters)])
  const reference = userDetails?.caseReference
  const lines = wrapFooterText(
    joinParts([title, reference && t('pdf.footer.reference', { reference })])
  )
  const y = flow.bottom + GAP_ABOVE

  // A reference that needs a second line appears only among the user's details.
  flow.drawLines(lines.length === 1 ? lines : wrapFooterText(title), flow.left, y)
  const pageLabel = joinParts([
    t('pdf.footer.page', { pageNumber }),
    isLastPage && t('pdf.footer.end')
  ])
  flow.drawRightAlignedText(pageLabel, STYLE, flow.right, y)
}
