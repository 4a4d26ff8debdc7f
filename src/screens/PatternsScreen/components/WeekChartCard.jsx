import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { describeLikelyWindow } from '../../../i18n/entryText'
import { formatTimeSpan } from '../../../i18n/formatters'
import { useStyles } from '../../../styles'
import { listWeekdays } from '../../../tools/firstWeekday'
import { getShadeIndex, listActiveHourRuns } from '../../../tools/weeklyPattern'
import { Card, Text, usePhone } from '../../../ui'

// Index 0 is an hour without noise.
const SHADE_OPACITIES = [1, 0.3, 0.5, 0.75, 1]
const AXIS_HOURS = [0, 6, 12, 18]

export function WeekChartCard({ summary: { hourlyMs, likelyWindow } }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatters, locale } = usePhone()
  const maximumMs = Math.max(...hourlyMs.flat())

  function describeWeekday(weekdayIndex) {
    const weekday = formatters.formatWeekdayIndex(weekdayIndex)
    const totalMs = hourlyMs[weekdayIndex].reduce((sum, durationMs) => sum + durationMs)
    if (totalMs === 0) return t('patterns.chart.quietWeekday', { weekday })

    const spans = listActiveHourRuns(hourlyMs[weekdayIndex]).map(({ startHour, endHour }) =>
      t('general.span', {
        from: formatters.formatHour(startHour),
        to: formatters.formatHour(endHour)
      })
    )
    const duration = formatTimeSpan(totalMs)
    return t('patterns.chart.weekday', { weekday, duration, hours: spans.join(', ') })
  }

  return (
    <Card>
      <View>
        <Text variant="heading">{t('patterns.whenTitle')}</Text>
        <Text color="secondaryText">
          {likelyWindow
            ? describeLikelyWindow(likelyWindow, formatters)
            : t('patterns.noLikelyWindow')}
        </Text>
      </View>
      <View style={styles.chart}>
        {listWeekdays(locale.countryCode).map(weekday => (
          <View
            accessible
            key={weekday}
            role="img"
            aria-label={describeWeekday(weekday)}
            style={styles.row}
          >
            <AxisLabel style={styles.weekday} text={formatters.formatShortWeekdayIndex(weekday)} />
            {hourlyMs[weekday].map((durationMs, hour) => (
              <Cell
                key={hour}
                shadeIndex={getShadeIndex(durationMs, maximumMs, SHADE_OPACITIES.length - 1)}
                style={styles.hourCell}
              />
            ))}
          </View>
        ))}
        <View aria-hidden style={styles.row}>
          <View style={styles.weekday} />
          {AXIS_HOURS.map(hour => (
            <AxisLabel key={hour} style={styles.hourLabel} text={formatters.formatHour(hour)} />
          ))}
        </View>
        <View aria-hidden style={[styles.row, styles.legend]}>
          <AxisLabel style={styles.legendLabel} text={t('patterns.chart.less')} />
          {SHADE_OPACITIES.map((_, shadeIndex) => (
            <Cell key={shadeIndex} shadeIndex={shadeIndex} style={styles.legendCell} />
          ))}
          <AxisLabel style={styles.legendLabel} text={t('patterns.chart.more')} />
        </View>
      </View>
    </Card>
  )
}

function AxisLabel({ text, style }) {
  return (
    <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.15} style={style}>
      {text}
    </Text>
  )
}

function Cell({ shadeIndex, style }) {
  const styles = useStyles(createStyles)
  const fillStyle = shadeIndex > 0 ? styles.noisy : styles.quiet
  return <View style={[style, fillStyle, { opacity: SHADE_OPACITIES[shadeIndex] }]} />
}

function createStyles({ colors, spacing }) {
  return {
    chart: { gap: 2 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    weekday: { width: 31 },
    hourCell: { flex: 1, height: 19, borderRadius: 3 },
    hourLabel: { flex: 1, paddingTop: spacing(0.25) },
    quiet: { backgroundColor: colors.raisedSurface },
    noisy: { backgroundColor: colors.primary },
    legend: { justifyContent: 'flex-end', paddingTop: spacing(0.5) },
    legendLabel: { paddingHorizontal: spacing(0.5) },
    legendCell: { width: 11, height: 11, borderRadius: 3 }
  }
}
