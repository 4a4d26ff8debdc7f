import { formatFileSize } from '../../../i18n/formatters'
import { i18n } from '../../../i18n/i18n'
import { TEXT_STYLES } from '../pdfStyles'
import { drawTable, positionColumns } from '../table'
import { createNumberColumn } from './numberColumn'

const { t } = i18n
const { caption, fingerprint, secondaryBody } = TEXT_STYLES

/** Lists every recording, so that a file sent later can still be checked against this document. */
export function drawFilesTable(flow, { entries, includedIds }, { onRowDrawn }) {
  const columns = positionColumns(flow, {
    number: createNumberColumn(flow, entries),
    file: { title: t('pdf.files.file'), weight: 1 },
    size: { title: t('pdf.files.size'), width: 36 },
    included: { title: t('pdf.files.included'), width: 30 },
    sha256: { title: t('pdf.files.sha256'), width: 254 }
  })

  const wrapCell = (key, text, style = caption) => flow.wrapText(text, style, columns[key].width)
  const [missingLines, includedLines, excludedLines] = ['missing', 'yes', 'no'].map(key =>
    wrapCell('included', t(`pdf.files.${key}`))
  )

  function layOutRow({ recording, number }) {
    const presentLines = includedIds.has(recording.id) ? includedLines : excludedLines
    return {
      cells: {
        number: wrapCell('number', String(number)),
        file: wrapCell('file', recording.fileName),
        size: wrapCell('size', formatFileSize(recording.fileSizeBytes)),
        included: recording.isMissing ? missingLines : presentLines,
        sha256: wrapCell('sha256', recording.sha256 ?? t('pdf.files.noFingerprint'), fingerprint)
      }
    }
  }

  const inclusion = includedIds.size === 0 ? `\n${t('pdf.files.noneIncluded')}` : ''
  return drawTable(flow, {
    section: {
      title: t('pdf.files.title'),
      body: t('pdf.files.body') + inclusion,
      bodyStyle: secondaryBody
    },
    columns,
    items: entries.flatMap(({ recording }, index) =>
      recording ? [{ recording, number: index + 1 }] : []
    ),
    layOutRow,
    lineHeight: caption.lineHeight,
    rowPadding: 4,
    onRowDrawn
  })
}
