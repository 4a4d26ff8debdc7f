import { ScrollView } from 'react-native'

import { useStyles } from '../styles'

/** A row of Chips that scrolls sideways, out to the edges of the screen. */
export function ChipRow(props) {
  const styles = useStyles(createStyles)
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.root}
      contentContainerStyle={styles.content}
      {...props}
    />
  )
}

function createStyles({ screenMargin, spacing }) {
  return {
    // The vertical padding holds the chips' hitSlop, which a ScrollView would otherwise clip.
    root: {
      flexGrow: 0,
      flexShrink: 0,
      marginHorizontal: -screenMargin,
      marginVertical: -spacing(0.5)
    },
    content: { gap: spacing(1), paddingHorizontal: screenMargin, paddingVertical: spacing(0.5) }
  }
}
