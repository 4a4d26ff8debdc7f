import { View } from 'react-native'

import { useStyles } from '../styles'
import { Text } from './Text'

export function Tag({ label, isWarning }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.root, isWarning && styles.warning]}>
      <Text variant="tag" color={isWarning ? 'error' : 'secondaryText'} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

function createStyles({ colors, spacing }) {
  return {
    root: {
      paddingHorizontal: spacing(0.75),
      paddingVertical: spacing(0.375),
      borderRadius: 6,
      backgroundColor: colors.raisedSurface
    },
    warning: { backgroundColor: colors.errorContainer },
    label: { textTransform: 'uppercase' }
  }
}
