import {
  describeEffect,
  describePeriod,
  describePeriodLength,
  joinParts,
  listChoiceLabels
} from '../../../i18n/entryText'
import { i18n } from '../../../i18n/i18n'
import { wasNoteEdited } from '../../../tools/noteValues'
import { getExportFileNames } from '../../exportFileNames'
import { hasUnprintableNote } from '../../originalText'
import { TEXT_STYLES } from '../pdfStyles'
import { drawTable, positionColumns } from '../table'
import { measureLines } from '../typesetter'
import { createNumberColumn } from './numberColumn'
import { layOutRecordingPanel } from './recordingPanel'

const { t } = i18n
const { body, secondaryBody, secondaryCaption, strongBody } = TEXT_STYLES

const BLOCK_GAP = 4

function wrapWhen(flow, entry, width, formatters) {
  return [
    ...flow.wrapText(formatters.formatShortWeekdayAndDate(entry.localDate), strongBody, width),
    ...flow.wrapText(describePeriod(entry, formatters), body, width),
    ...flow.wrapText(describePeriodLength(entry), body, width)
  ]
}

/** The note's type in bold, then its room and loudness. */
function wrapChoices(flow, note, width) {
  const labels = listChoiceLabels(note)
  if (!note.noiseType) return flow.wrapText(joinParts(labels), body, width)

  const lead = { text: labels[0], style: strongBody }
  return flow.wrapTextAfter(lead, joinParts(labels).slice(lead.text.length), body, width)
}

function wrapNoise(flow, note, width) {
  return [...wrapChoices(flow, note, width), ...flow.wrapText(note.description, body, width)]
}

function fillEmptyCell(lines) {
  return lines?.length > 0 ? lines : [{ text: t('pdf.entries.notNoted'), style: secondaryBody }]
}

function describeNoteHistory({ recording, note }, formatters) {
  const describeAt = (key, timestamp) =>
    t(`pdf.entries.${key}`, {
      date: formatters.formatShortDate(timestamp),
      time: formatters.formatTime(timestamp)
    })
  const written = describeAt(recording ? 'noteWritten' : 'writtenEntry', note.createdAt)
  return wasNoteEdited(note) ? `${written} ${describeAt('noteEdited', note.updatedAt)}` : written
}

/** The block under an entry's columns: its recording, then the remarks about its note. */
function layOutTail(flow, entry, remarks, x, formatters) {
  const panel = entry.recording && layOutRecordingPanel(flow, entry, x, formatters)
  const panelHeight = panel ? BLOCK_GAP + panel.height : 0
  const lines = remarks.flatMap(remark => flow.wrapText(remark, secondaryCaption, flow.right - x))
  return {
    height: panelHeight + (lines.length > 0 ? BLOCK_GAP + measureLines(lines) : 0),
    draw(top) {
      panel?.draw(top + BLOCK_GAP)
      flow.drawLines(lines, x, top + panelHeight + BLOCK_GAP)
    }
  }
}

export function drawEntriesTable(flow, { range, entries }, { formatters, onRowDrawn }) {
  const columns = positionColumns(flow, {
    number: createNumberColumn(flow, entries),
    when: { title: t('pdf.entries.when'), width: 112 },
    noise: { title: t('pdf.entries.noise'), weight: 6 },
    effect: { title: t('pdf.entries.effect'), weight: 5 }
  })
  const originalTextNotice = t('pdf.originalText.notice', {
    fileName: getExportFileNames(range).originalText
  })

  function layOutRow({ entry, number }) {
    const { note } = entry
    const remarks = [
      note && describeNoteHistory(entry, formatters),
      hasUnprintableNote(entry) && originalTextNotice
    ].filter(Boolean)
    return {
      cells: {
        number: [{ text: String(number), style: strongBody }],
        when: wrapWhen(flow, entry, columns.when.width, formatters),
        noise: fillEmptyCell(note && wrapNoise(flow, note, columns.noise.width)),
        effect: fillEmptyCell(
          note && flow.wrapText(describeEffect(note), body, columns.effect.width)
        )
      },
      tail: layOutTail(flow, entry, remarks, columns.when.x, formatters),
      getContinuationLabel: () => t('pdf.entries.continued', { number })
    }
  }

  return drawTable(flow, {
    section: { title: t('pdf.entries.title') },
    columns,
    items: entries.map((entry, index) => ({ entry, number: index + 1 })),
    layOutRow,
    lineHeight: body.lineHeight,
    rowPadding: 6,
    onRowDrawn
  })
}
