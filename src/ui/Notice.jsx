import { View } from 'react-native'

import { useStyles } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

/** An inline message. With `isError`, a screen reader announces it. */
export function Notice({ icon, title, message, isError, style, children }) {
  const styles = useStyles(createStyles)
  useAnnouncement(isError && (title ?? message))
  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.root, isError && styles.error, style]}
    >
      <Icon
        name={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')}
        size={22}
        color={isError ? 'error' : 'primary'}
      />
      <View style={styles.texts}>
        {Boolean(title) && <Text variant="control">{title}</Text>}
        {Boolean(message) && <Text variant="small">{message}</Text>}
        {children}
      </View>
    </View>
  )
}

function createStyles({ colors, radii, spacing }) {
  return {
    root: {
      flexDirection: 'row',
      gap: spacing(1.5),
      paddingHorizontal: spacing(2),
      paddingVertical: spacing(1.5),
      borderRadius: radii.card,
      backgroundColor: colors.primaryContainer
    },
    error: { backgroundColor: colors.errorContainer },
    texts: { flex: 1, gap: spacing(0.25), justifyContent: 'center' }
  }
}
