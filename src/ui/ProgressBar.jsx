import { View } from 'react-native'

import { useStyles } from '../styles'

/** `progress` is 0 to 1. Without a `label` the bar is decorative. */
export function ProgressBar({ progress, label }) {
  const styles = useStyles(createStyles)
  const percent = Math.round(progress * 100)
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent
  }
  return (
    <View style={styles.track} {...accessibilityProps}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

function createStyles({ colors, radii }) {
  return {
    track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.outline },
    fill: { height: 8, minWidth: 8, borderRadius: radii.pill, backgroundColor: colors.primary }
  }
}
