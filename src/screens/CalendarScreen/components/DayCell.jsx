import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FONTS, useStyles, useTheme } from '../../../styles'
import { getToday } from '../../../tools/timestamps'
import { Dot, Text, Touchable, useFormatters } from '../../../ui'

const MAXIMUM_BADGE_COUNT = 99

function getNumberColor({ isSelected, isFuture }) {
  if (isSelected) return 'onPrimary'
  return isFuture ? 'secondaryText' : 'text'
}

/** The `dayComponent` of react-native-calendars. `marking` is `{ count, isSelected }`. */
export function DayCell({ date, marking: { count = 0, isSelected = false } = {}, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { formatWeekdayAndDate } = useFormatters()
  const today = getToday()

  return (
    <Touchable
      aria-label={t('calendar.dayLabel', { date: formatWeekdayAndDate(date.dateString), count })}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress(date)}
      style={styles.root}
    >
      <View
        style={[
          styles.circle,
          date.dateString === today && styles.today,
          isSelected && styles.selected
        ]}
      >
        <Text
          color={getNumberColor({ isSelected, isFuture: date.dateString > today })}
          maxFontSizeMultiplier={1.25}
          style={(count > 0 || isSelected) && styles.bold}
        >
          {date.day}
        </Text>
        {count > 0 && (
          <View style={styles.dot}>
            <Dot size={5} color={isSelected ? colors.onPrimary : colors.primary} />
          </View>
        )}
      </View>
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="tag" color="onPrimaryContainer" maxFontSizeMultiplier={1.15}>
            {count > MAXIMUM_BADGE_COUNT ? `${MAXIMUM_BADGE_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  )
}

function createStyles({ colors, radii, touchTargetSize }) {
  const centered = { alignItems: 'center', justifyContent: 'center' }
  return {
    root: { ...centered, alignSelf: 'stretch', height: touchTargetSize, borderRadius: 8 },
    circle: { ...centered, width: 38, height: 38, borderRadius: radii.pill },
    today: { borderWidth: 1.5, borderColor: colors.primary },
    selected: { backgroundColor: colors.primary },
    bold: { fontFamily: FONTS.bold },
    dot: { position: 'absolute', bottom: 3 },
    badge: {
      ...centered,
      position: 'absolute',
      top: -4,
      right: -1,
      minWidth: 16,
      minHeight: 16,
      paddingHorizontal: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.primaryContainer
    }
  }
}
