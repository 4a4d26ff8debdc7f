import { i18n } from '../../../i18n/i18n'
import { TEXT_STYLES } from '../pdfStyles'

const MINIMUM_WIDTH = 12

/** The first column of both tables, wide enough for the number of the last of `entries`. */
export function createNumberColumn(flow, entries) {
  const numberWidth = Math.ceil(flow.measureText(String(entries.length), TEXT_STYLES.strongBody))
  return { title: i18n.t('pdf.entries.number'), width: Math.max(MINIMUM_WIDTH, numberWidth) }
}
