import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { describeNightHours } from '../../../i18n/entryText'
import { formatTimeSpan } from '../../../i18n/formatters'
import { Card, Columns, Text, useFormatters } from '../../../ui'

export function FigureGrid({ summary, elapsedDayCount }) {
  const { t } = useTranslation()
  const hours = describeNightHours(summary.nightHours, useFormatters())
  return (
    <>
      <Columns>
        <Figure
          value={t('patterns.daysValue', { dayCount: summary.dayCount, elapsedDayCount })}
          label={t('patterns.daysLabel')}
        />
        <Figure value={formatTimeSpan(summary.totalMs)} label={t('patterns.totalLabel')} />
      </Columns>
      <Columns>
        <Figure
          value={formatTimeSpan(summary.nightMs)}
          label={t('patterns.nightLabel', { hours })}
        />
        <Figure
          value={formatTimeSpan(summary.longestPeriodMs)}
          label={t('patterns.longestLabel')}
        />
      </Columns>
    </>
  )
}

function Figure({ value, label }) {
  return (
    <Card accessible style={styles.figure}>
      <Text variant="title" role={undefined}>
        {value}
      </Text>
      <Text variant="small" color="secondaryText">
        {label}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, gap: 0, paddingVertical: 12, paddingRight: 4 }
})
