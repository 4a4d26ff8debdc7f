import { View } from 'react-native'

import { useStyles } from '../styles'

/** `isFlush` drops the padding, for a card of rows that pad themselves. */
export function Card({ isFlush, style, ...props }) {
  const styles = useStyles(createStyles)
  return <View style={[styles.root, !isFlush && styles.padded, style]} {...props} />
}

function createStyles({ colors, radii, spacing }) {
  return {
    root: { backgroundColor: colors.surface, borderRadius: radii.card, overflow: 'hidden' },
    padded: { padding: spacing(2), gap: spacing(1.5) }
  }
}
