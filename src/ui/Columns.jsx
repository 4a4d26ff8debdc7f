import { Children } from 'react'
import { View } from 'react-native'

import { useIsCramped, useStyles } from '../styles'

/** Lays its children out in equal columns, or stacks them when the text is too large for that. */
export function Columns({ children }) {
  const styles = useStyles(createStyles)
  const isCramped = useIsCramped()
  return (
    <View style={[styles.root, !isCramped && styles.row]}>
      {Children.map(children, child => (
        <View style={!isCramped && styles.column}>{child}</View>
      ))}
    </View>
  )
}

function createStyles({ spacing }) {
  return { root: { gap: spacing(1.25) }, row: { flexDirection: 'row' }, column: { flex: 1 } }
}
