import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Icon, Text, Touchable } from '../../../ui'
import { useIsShortScreen } from '../useIsShortScreen'

/** A round button with a caption, beside the record button. */
export function SideButton({ icon, label, isActive, onPress }) {
  const styles = useStyles(createStyles)
  const isShortScreen = useIsShortScreen()
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={styles.root}
      contentStyle={styles.content}
    >
      <View style={[styles.circle, isShortScreen && styles.shortCircle, isActive && styles.active]}>
        <Icon name={icon} size={22} />
      </View>
      <Text variant="label" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  )
}

function createStyles({ colors, radii, spacing }) {
  return {
    root: { flex: 1, borderRadius: radii.field },
    content: { alignItems: 'center', gap: spacing(0.5), paddingVertical: spacing(0.5) },
    circle: {
      width: 52,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.raisedSurface
    },
    shortCircle: { width: 40, height: 40 },
    active: { backgroundColor: colors.primaryContainer }
  }
}
