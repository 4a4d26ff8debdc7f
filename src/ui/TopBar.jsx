import { View } from 'react-native'

import { useStyles } from '../styles'
import { Text } from './Text'

/** `leading` and `actions` are buttons. */
export function TopBar({ title, isTitleCentered, leading, actions }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.root}>
      <View style={[styles.side, isTitleCentered && styles.equalSide]}>{leading}</View>
      <View style={[!isTitleCentered && styles.title, !leading && styles.firstTitle]}>
        {Boolean(title) && (
          <Text variant={isTitleCentered ? 'heading' : 'title'} maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.actions, isTitleCentered && styles.equalSide]}>
        {actions}
      </View>
    </View>
  )
}

function createStyles({ spacing }) {
  return {
    root: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 56,
      paddingHorizontal: spacing(0.5)
    },
    side: { flexDirection: 'row', alignItems: 'center' },
    equalSide: { flex: 1 },
    title: { flex: 1 },
    firstTitle: { paddingLeft: spacing(1.5) },
    actions: { justifyContent: 'flex-end' }
  }
}
