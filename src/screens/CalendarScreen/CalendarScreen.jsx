import { FlashList } from '@shopify/flash-list'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View, useWindowDimensions } from 'react-native'

import { useListDaySummariesQuery, useListEntriesQuery } from '../../store/diary'
import { useStyles } from '../../styles'
import { getMonthRange } from '../../tools/dateRanges'
import { Button, EmptyState, IconButton, QueryFallback } from '../../ui'
import { EntryRow, Screen, useListContentStyle, useToday } from '../components'
import { BackupReminder } from '../SettingsScreens'
import { DayHeader, EmptyDay } from './components/DayParts'
import { MonthCard } from './components/MonthCard'
import { MonthSummary } from './components/MonthSummary'

// Below this width, at normal text size, the top bar has no room for the export button's label.
const MINIMUM_LABELLED_BAR_WIDTH = 320

export function CalendarScreen({ navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const listContentStyle = useListContentStyle()
  const today = useToday()
  // `month` is any date of the month shown. Null fields follow today.
  const [choice, setChoice] = useState({ month: null, date: null })

  const monthRange = useMemo(() => getMonthRange(choice.month ?? today), [choice.month, today])
  const monthQuery = useListDaySummariesQuery(monthRange)
  const daySummaries = monthQuery.currentData
  const isCurrentMonth = monthRange.fromDate <= today && today <= monthRange.toDate
  const selectedDate =
    choice.date ?? (isCurrentMonth ? today : (daySummaries?.[0]?.date ?? monthRange.fromDate))
  const dayQuery = useListEntriesQuery({ fromDate: selectedDate, toDate: selectedDate })
  const hasEntries = daySummaries?.length > 0
  const entries = (hasEntries && dayQuery.currentData) || []

  const writeEntry = () =>
    navigation.navigate('Note', selectedDate < today ? { localDate: selectedDate } : {})

  function renderEmptyList() {
    if (!daySummaries) return <QueryFallback query={monthQuery} />
    if (hasEntries)
      return dayQuery.isError ? (
        <QueryFallback query={dayQuery} />
      ) : (
        <EmptyDay isLoading={!dayQuery.currentData} />
      )
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('calendar.emptyMonth.title')}
        message={t('calendar.emptyMonth.body')}
        actions={[
          { label: t('calendar.emptyMonth.action'), onPress: () => navigation.navigate('Record') },
          { label: t('note.writeEntry'), onPress: writeEntry }
        ]}
        style={styles.emptyMonth}
      />
    )
  }

  return (
    <Screen
      isTab
      exit={null}
      layout="fill"
      title={t('calendar.title')}
      actions={
        <>
          <IconButton
            icon="magnify"
            color="secondaryText"
            label={t('calendar.search.title')}
            onPress={() => navigation.navigate('Search')}
          />
          <ExportButton onPress={() => navigation.navigate('Export')} />
        </>
      }
    >
      <FlashList
        data={entries}
        keyExtractor={entry => entry.id}
        contentContainerStyle={listContentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.header}>
            <MonthCard
              month={monthRange.fromDate}
              today={today}
              selectedDate={selectedDate}
              daySummaries={daySummaries}
              onShowMonth={month => setChoice({ month, date: null })}
              onSelectDate={date => setChoice({ month: date, date })}
            />
            {hasEntries && <MonthSummary range={monthRange} />}
            {hasEntries && (
              <DayHeader date={selectedDate} onWriteEntry={selectedDate <= today && writeEntry} />
            )}
          </View>
        }
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={<BackupReminder />}
        ListFooterComponentStyle={styles.footer}
        renderItem={({ item, index }) => (
          <EntryRow
            entry={item}
            isLast={index === entries.length - 1}
            onPress={entry => navigation.navigate('EntryDetail', { entryId: entry.id })}
          />
        )}
      />
    </Screen>
  )
}

function ExportButton({ onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { width, fontScale } = useWindowDimensions()
  const props = { icon: 'file-export-outline', label: t('calendar.export'), onPress }
  if (width / fontScale < MINIMUM_LABELLED_BAR_WIDTH)
    return <IconButton color="primary" {...props} />
  return <Button variant="tonal" isCompact style={styles.exportButton} {...props} />
}

function createStyles({ spacing }) {
  return {
    exportButton: { marginRight: spacing(1.5) },
    header: { gap: spacing(1.5), paddingTop: spacing(0.5) },
    emptyMonth: { paddingTop: spacing(4) },
    footer: { paddingTop: spacing(1.5), paddingBottom: spacing(0.75) }
  }
}
