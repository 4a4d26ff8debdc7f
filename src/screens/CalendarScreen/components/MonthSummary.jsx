import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { joinParts } from '../../../i18n/entryText'
import { formatTimeSpan } from '../../../i18n/formatters'
import { useGetSummaryQuery } from '../../../store/diary'
import { useIsNarrowLayout } from '../../../styles'
import { Card, ListRow, Text } from '../../../ui'

export function MonthSummary({ range }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isNarrowLayout = useIsNarrowLayout()
  const { currentData: summary } = useGetSummaryQuery(range)
  if (!summary) return null

  const title = t('calendar.summary.title', { count: summary.dayCount })
  const description = joinParts([
    t('general.entryCount', { count: summary.entryCount }),
    summary.totalMs > 0 &&
      t('calendar.summary.total', { duration: formatTimeSpan(summary.totalMs) })
  ])
  const link = (
    <Text variant="control" color="primary">
      {t('patterns.title')}
    </Text>
  )

  return (
    <Card isFlush>
      <ListRow
        aria-label={`${t('patterns.title')}. ${title}. ${description}`}
        icon="chart-box-outline"
        iconColor="primary"
        title={title}
        titleVariant="control"
        description={description}
        trailing={isNarrowLayout ? undefined : link}
        onPress={() => navigation.navigate('Patterns', { month: range.fromDate })}
      />
    </Card>
  )
}
