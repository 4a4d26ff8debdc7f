import { View } from 'react-native'

import { useStyles } from '../styles'
import { ListRow } from './ListRow'

/** The whole row is the switch, so a screen reader meets one control, not two. */
export function SwitchRow({ value, onValueChange, ...props }) {
  const styles = useStyles(createStyles)
  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      aria-checked={value}
      accessibilityHint={props.description}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
      {...props}
    />
  )
}

function createStyles({ colors, radii }) {
  return {
    track: {
      width: 52,
      height: 32,
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderRadius: radii.pill,
      borderWidth: 2,
      borderColor: colors.secondaryText,
      backgroundColor: colors.raisedSurface
    },
    trackOn: {
      alignItems: 'flex-end',
      paddingHorizontal: 2,
      borderColor: colors.primary,
      backgroundColor: colors.primary
    },
    thumb: {
      width: 16,
      height: 16,
      borderRadius: radii.pill,
      backgroundColor: colors.secondaryText
    },
    thumbOn: { width: 24, height: 24, backgroundColor: colors.onPrimary }
  }
}
