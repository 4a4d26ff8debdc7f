import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useGetSummaryQuery } from '../../store/diary'
import {
  countRangeDays,
  getLastDaysRange,
  getLastMonthsRange,
  getMonthRange
} from '../../tools/dateRanges'
import { Button, ChoiceChips, EmptyState, QueryFallback, Text, useFormatters } from '../../ui'
import { Screen, useToday } from '../components'
import { FigureGrid } from './components/FigureGrid'
import { TypeCountsCard } from './components/TypeCountsCard'
import { WeekChartCard } from './components/WeekChartCard'

/** Params: `month`, a date of the month that the Calendar showed. */
export function PatternsScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { formatMonth, formatMonthName } = useFormatters()
  const today = useToday()
  const [periodName, setPeriodName] = useState('month')
  const { month } = route.params
  const isThisYear = month.slice(0, 4) === today.slice(0, 4)

  const periods = [
    {
      value: 'fortnight',
      label: t('patterns.periods.days', { count: 14 }),
      range: getLastDaysRange(today, 14)
    },
    {
      value: 'month',
      label: isThisYear ? formatMonthName(month) : formatMonth(month),
      range: getMonthRange(month)
    },
    ...[3, 12].map(count => ({
      value: `${count}Months`,
      label: t('patterns.periods.months', { count }),
      range: getLastMonthsRange(today, count)
    }))
  ]
  const { range } = periods.find(period => period.value === periodName)
  const query = useGetSummaryQuery(range)
  const summary = query.currentData

  function renderBody() {
    if (!summary) return <QueryFallback query={query} />
    if (summary.entryCount === 0) {
      return (
        <EmptyState
          icon="chart-box-outline"
          title={t('patterns.empty.title')}
          message={t('patterns.empty.body')}
        />
      )
    }
    const toDate = range.toDate < today ? range.toDate : today
    const elapsedDayCount = Math.max(summary.dayCount, countRangeDays({ ...range, toDate }))
    return (
      <>
        <FigureGrid summary={summary} elapsedDayCount={elapsedDayCount} />
        <WeekChartCard summary={summary} />
        <TypeCountsCard typeCounts={summary.typeCounts} />
        <Text variant="caption" color="secondaryText" align="center">
          {t('patterns.method')}
        </Text>
      </>
    )
  }

  return (
    <Screen
      title={t('patterns.title')}
      footer={
        <Button
          isLarge
          variant="tonal"
          label={t('patterns.export')}
          disabled={!summary?.entryCount}
          onPress={() => navigation.navigate('Export', { range })}
        />
      }
    >
      <ChoiceChips
        label={t('patterns.periods.label')}
        options={periods}
        selectedValues={[periodName]}
        onPress={setPeriodName}
      />
      {renderBody()}
    </Screen>
  )
}
