import { describeLikelyWindow, describeNightHours, joinParts } from '../../../i18n/entryText'
import { formatTimeSpan } from '../../../i18n/formatters'
import { i18n } from '../../../i18n/i18n'
import { summarizeDiary } from '../../../tools/diarySummary'
import { getShadeIndex } from '../../../tools/weeklyPattern'
import { describeRange, listCountLabels } from '../../exportText'
import { USER_DETAIL_FIELDS } from '../../userDetails'
import { CHART_SHADES, COLORS, TEXT_STYLES } from '../pdfStyles'
import { measureLines } from '../typesetter'
import { drawWritingFields } from './writingFields'

const { t } = i18n

const DETAILS_COLUMN_GAP = 24
const FIGURE_HEIGHT = 33
const CHART = { labelWidth: 25, rowHeight: 14, cellGap: 2, cellRadius: 2, hourLabelStep: 3 }

function drawTitle(flow, { range, createdAt }, summary, formatters) {
  const [recordings, writtenEntries] = listCountLabels(summary)
  const counts = writtenEntries ? t('pdf.bothCounts', { recordings, writtenEntries }) : recordings
  const subtitle = joinParts([describeRange(range, formatters), counts])
  const lines = [
    { text: t('pdf.title'), style: TEXT_STYLES.title },
    ...flow.wrapText(subtitle, TEXT_STYLES.subtitle, flow.width)
  ]
  flow.drawLines(lines, flow.left, flow.y)
  const created = t('pdf.created', { date: formatters.formatDate(createdAt) })
  flow.drawRightAlignedText(created, TEXT_STYLES.secondaryCaption, flow.right, flow.y + 14)
  flow.y += measureLines(lines)
}

async function drawUserDetails(flow, userDetails) {
  const width = (flow.width - DETAILS_COLUMN_GAP) / 2
  const rowCount = USER_DETAIL_FIELDS.length / 2
  const positionField = (field, x) => ({
    label: t(`export.details.labels.${field}`),
    value: userDetails[field],
    x,
    width
  })

  flow.y += 16
  for (let index = 0; index < rowCount; index++) {
    await drawWritingFields(flow, [
      positionField(USER_DETAIL_FIELDS[index], flow.left),
      positionField(USER_DETAIL_FIELDS[index + rowCount], flow.right - width)
    ])
  }
}

async function drawFigures(flow, summary, nightHours, formatters) {
  const nightLabel = t('patterns.nightLabel', { hours: describeNightHours(nightHours, formatters) })
  const figures = [
    [t('general.dayCount', { count: summary.dayCount }), t('pdf.summary.daysLabel')],
    [formatTimeSpan(summary.totalMs), t('patterns.totalLabel')],
    [formatTimeSpan(summary.nightMs), nightLabel],
    [formatTimeSpan(summary.longestPeriodMs), t('patterns.longestLabel')]
  ]

  await flow.startSection({ title: t('pdf.summary.title'), keptHeight: FIGURE_HEIGHT })
  flow.y += 3
  figures.forEach(([value, label], index) => {
    const x = flow.left + (index * flow.width) / figures.length
    flow.fillRectangle(x, flow.y, 2, FIGURE_HEIGHT, COLORS.accent)
    const lines = [
      { text: value, style: TEXT_STYLES.figure },
      { text: label, style: TEXT_STYLES.figureLabel }
    ]
    flow.drawLines(lines, x + 9, flow.y)
  })
  flow.y += FIGURE_HEIGHT
}

async function drawWeeklyChart(flow, { hourlyMs, likelyWindow }, formatters) {
  const labelStyle = TEXT_STYLES.secondaryCaption
  const likelyHours = likelyWindow ? `${describeLikelyWindow(likelyWindow, formatters)}. ` : ''
  await flow.startSection({
    title: t('patterns.whenTitle'),
    body: likelyHours + t('pdf.summary.chartKey'),
    keptHeight: (hourlyMs.length + 2) * CHART.rowHeight
  })

  const maximumMs = Math.max(...hourlyMs.flat())
  const hourWidth = (flow.width - CHART.labelWidth + CHART.cellGap) / 24
  const getHourX = hour => flow.left + CHART.labelWidth + hour * hourWidth
  const cellSize = [hourWidth - CHART.cellGap, CHART.rowHeight - CHART.cellGap]

  flow.y += 6
  hourlyMs.forEach((durationsMs, weekday) => {
    flow.drawText(formatters.formatShortWeekdayIndex(weekday), labelStyle, flow.left, flow.y)
    durationsMs.forEach((durationMs, hour) => {
      flow.selectColor(CHART_SHADES[getShadeIndex(durationMs, maximumMs, CHART_SHADES.length - 1)])
      flow.document.roundedRect(getHourX(hour), flow.y, ...cellSize, CHART.cellRadius).fill()
    })
    flow.y += CHART.rowHeight
  })
  for (let hour = 0; hour < 24; hour += CHART.hourLabelStep) {
    flow.drawText(formatters.formatHour(hour), labelStyle, getHourX(hour), flow.y + 1)
  }
  flow.y += labelStyle.lineHeight
}

/** Draws the title, the user's details, the summary figures and the weekday-by-hour chart. */
export async function drawOverview(flow, diary, formatters) {
  const summary = summarizeDiary(diary.entries, diary)
  drawTitle(flow, diary, summary, formatters)
  if (diary.userDetails) await drawUserDetails(flow, diary.userDetails)
  await drawFigures(flow, summary, diary.nightHours, formatters)
  await drawWeeklyChart(flow, summary, formatters)
}
