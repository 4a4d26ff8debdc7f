import { Children } from 'react'
import { View } from 'react-native'

import { useIsNarrowLayout, useStyles } from '../styles'

/** Lays its children out in equal columns, or stacks them when the text is too large for that. */
export function Columns({ children }) {
  const styles = useStyles(createStyles)
  const isNarrowLayout = useIsNarrowLayout()
  return (
    <View style={[styles.root, !isNarrowLayout && styles.row]}>
      {Children.map(children, child => (
        <View style={!isNarrowLayout && styles.column}>{child}</View>
      ))}
    </View>
  )
}

function createStyles({ spacing }) {
  return { root: { gap: spacing(1.25) }, row: { flexDirection: 'row' }, column: { flex: 1 } }
}
