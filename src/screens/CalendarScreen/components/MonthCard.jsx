import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Calendar } from 'react-native-calendars'

import { useIsNarrowLayout, useStyles } from '../../../styles'
import { addMonthsToDate } from '../../../tools/dateRanges'
import { getFirstWeekday, listWeekdays } from '../../../tools/firstWeekday'
import { Button, Card, IconButton, Text, usePhone } from '../../../ui'
import { DayCell } from './DayCell'

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 }

const NoHeader = () => null

/** `month` is the first date of the month. `onShowMonth(null)` returns to today. */
export function MonthCard({ month, today, selectedDate, daySummaries, onShowMonth, onSelectDate }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isNarrowLayout = useIsNarrowLayout()
  const { formatters, locale } = usePhone()

  const markedDates = Object.fromEntries(
    (daySummaries ?? []).map(({ date, count }) => [date, { count }])
  )
  markedDates[selectedDate] = { ...markedDates[selectedDate], isSelected: true }

  return (
    <Card isFlush style={styles.root}>
      <View style={[styles.header, !isNarrowLayout && styles.row]}>
        <Text variant="heading" accessibilityLiveRegion="polite" style={styles.title}>
          {formatters.formatMonth(month)}
        </Text>
        <View style={styles.controls}>
          <Button variant="text" label={t('calendar.today')} onPress={() => onShowMonth(null)} />
          <IconButton
            icon="chevron-left"
            label={t('calendar.previousMonth')}
            onPress={() => onShowMonth(addMonthsToDate(month, -1))}
          />
          <IconButton
            icon="chevron-right"
            label={t('calendar.nextMonth')}
            onPress={() => onShowMonth(addMonthsToDate(month, 1))}
          />
        </View>
      </View>
      <View aria-hidden style={styles.weekdays}>
        {listWeekdays(locale.countryCode).map(weekday => (
          <Text
            key={weekday}
            variant="label"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {formatters.formatShortWeekdayIndex(weekday)[0]}
          </Text>
        ))}
      </View>
      {/* The library reads `current` only on mount, and counts `firstDay` from Sunday. */}
      <Calendar
        key={`${month} ${today}`}
        hideExtraDays
        disableMonthChange
        current={month}
        firstDay={(getFirstWeekday(locale.countryCode) + 1) % 7}
        markedDates={markedDates}
        customHeader={NoHeader}
        dayComponent={DayCell}
        theme={CALENDAR_THEME}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
      />
    </Card>
  )
}

function createStyles({ spacing }) {
  return {
    root: { paddingTop: spacing(0.5), paddingBottom: spacing(1) },
    header: {
      paddingLeft: spacing(2)
    },
    // The title wraps instead of the row, so the arrows stay put from month to month.
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      minHeight: 50
    },
    title: { flexShrink: 1 },
    controls: { flexDirection: 'row', justifyContent: 'flex-end' },
    // Matches the library's side padding.
    weekdays: { flexDirection: 'row', paddingHorizontal: 5, paddingBottom: spacing(0.5) },
    weekday: { flex: 1 }
  }
}
