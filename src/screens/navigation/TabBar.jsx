import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'

import { useStyles } from '../../styles'
import { Icon, Text, Touchable } from '../../ui'

const TABS = {
  Record: { icon: 'microphone', labelKey: 'record.tab' },
  Calendar: { icon: 'calendar-month', labelKey: 'calendar.title' }
}

// iOS has no trait for a tab, and VoiceOver would read one as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab'

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View role="tablist" style={[styles.root, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name }, index) => {
        const isSelected = index === state.index
        const label = t(TABS[name].labelKey)
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
            contentStyle={styles.tabContent}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={TABS[name].icon} color={isSelected ? 'primary' : 'secondaryText'} />
            </View>
            <Text
              variant="label"
              color={isSelected ? 'text' : 'secondaryText'}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

function createStyles({ colors, maxContentWidth, spacing }) {
  return {
    root: {
      flexDirection: 'row',
      justifyContent: 'center',
      borderTopWidth: 1,
      borderTopColor: colors.background,
      backgroundColor: colors.surface
    },
    tab: { flex: 1, maxWidth: maxContentWidth / 2 },
    tabContent: {
      alignItems: 'center',
      gap: spacing(0.25),
      paddingTop: spacing(1),
      paddingBottom: spacing(0.75)
    },
    indicator: {
      width: 64,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 16,
      overflow: 'hidden'
    },
    selectedIndicator: { backgroundColor: colors.primaryContainer }
  }
}
