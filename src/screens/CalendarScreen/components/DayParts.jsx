// The top of the selected day's card, and its body when the day has no entries.
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useIsNarrowLayout, useStyles } from '../../../styles'
import { Button, Divider, Text, useFormatters } from '../../../ui'

export function DayHeader({ date, onWriteEntry }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isNarrowLayout = useIsNarrowLayout()
  const { formatWeekdayAndDay } = useFormatters()
  return (
    <View style={[styles.header, !isNarrowLayout && styles.row]}>
      <Text role="heading" variant="strong" style={styles.date}>
        {formatWeekdayAndDay(date)}
      </Text>
      {onWriteEntry && (
        <Button variant="text" icon="plus" label={t('note.writeEntry')} onPress={onWriteEntry} />
      )}
    </View>
  )
}

export function EmptyDay({ isLoading }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.empty}>
      <Divider />
      <Text color="secondaryText" align="center" style={styles.emptyText}>
        {t(isLoading ? 'general.loading' : 'calendar.emptyDay')}
      </Text>
    </View>
  )
}

function createStyles({ colors, radii, spacing }) {
  return {
    header: {
      alignItems: 'flex-start',
      paddingHorizontal: spacing(0.5),
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      backgroundColor: colors.surface
    },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    date: { flexShrink: 1, paddingLeft: spacing(1.5), paddingVertical: spacing(1.625) },
    empty: {
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
      backgroundColor: colors.surface
    },
    emptyText: { paddingHorizontal: spacing(2), paddingVertical: spacing(3) }
  }
}
