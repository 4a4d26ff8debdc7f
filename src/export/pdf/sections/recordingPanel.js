import {
  describeInterruption,
  describeSilence,
  describeTime,
  getLevelName,
  joinParts
} from '../../../i18n/entryText'
import { formatDuration } from '../../../i18n/formatters'
import { i18n } from '../../../i18n/i18n'
import { MAX_LEVEL, downsampleLevels } from '../../../tools/levels'
import { COLORS, TEXT_STYLES } from '../pdfStyles'
import { measureLines } from '../typesetter'

const { t } = i18n

const PADDING = { x: 7, y: 5 }
const CHART = { width: 120, height: 20, barCount: 40, barPitch: 3, barWidth: 2 }

function describeRecording({ recording, localDate }, formatters) {
  const { startedAt, endedAt, peakLevel } = recording
  const from = describeTime(startedAt, localDate, formatters)
  return joinParts([
    endedAt
      ? t('pdf.entries.recorded', { from, to: describeTime(endedAt, localDate, formatters) })
      : t('pdf.entries.recordedWithoutEnd', { from }),
    formatDuration(recording.durationMs),
    recording.format,
    peakLevel === null
      ? t('pdf.entries.noPeak')
      : t('pdf.entries.peak', { level: peakLevel, name: getLevelName(peakLevel) })
  ])
}

function listWarnings({ isMissing, isInterrupted, interruptionReason, silencedMs }) {
  const explanation = interruptionReason ? describeInterruption(interruptionReason) : ''
  return [
    isMissing && t('pdf.entries.missing'),
    isInterrupted && `${t('pdf.entries.interrupted')} ${explanation}`,
    silencedMs > 0 && describeSilence(silencedMs)
  ].filter(Boolean)
}

/** Draws one bar for each span of the recording, on the whole level scale. */
function drawLevelChart(flow, levelHistory, x, bottom) {
  const { document } = flow
  const levels = downsampleLevels(levelHistory, CHART.barCount)
  flow.selectColor(COLORS.secondaryText)
  // In these units every coordinate is a small integer, which keeps the file small.
  const xScale = CHART.width / (levels.length * CHART.barPitch)
  document.save().transform(xScale, 0, 0, -CHART.height / MAX_LEVEL, x, bottom)
  levels.forEach((level, index) => document.rect(index * CHART.barPitch, 0, CHART.barWidth, level))
  document.fill().restore()
}

/** Returns `{ height, draw(top) }` for the facts of the entry's recording, from `x` to the margin. */
export function layOutRecordingPanel(flow, entry, x, formatters) {
  const { recording } = entry
  const width = flow.right - x
  const textWidth = width - CHART.width - 3 * PADDING.x
  const lines = [
    ...flow.wrapText(describeRecording(entry, formatters), TEXT_STYLES.caption, textWidth),
    ...flow.wrapText(recording.fileName, TEXT_STYLES.secondaryCaption, textWidth),
    ...listWarnings(recording).flatMap(warning =>
      flow.wrapText(warning, TEXT_STYLES.strongCaption, textWidth)
    )
  ]
  const height = measureLines(lines) + 2 * PADDING.y

  function draw(top) {
    flow.fillRectangle(x, top, width, height, COLORS.panel)
    flow.drawLines(lines, x + PADDING.x, top + PADDING.y)
    if (recording.levelHistory.length === 0) return
    const chartX = flow.right - PADDING.x - CHART.width
    drawLevelChart(flow, recording.levelHistory, chartX, top + PADDING.y + CHART.height)
  }

  return { height, draw }
}
