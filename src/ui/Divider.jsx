import { View } from 'react-native'

import { useStyles } from '../styles'

/** A rule between the rows of a flush Card. */
export function Divider() {
  return <View style={useStyles(createStyles).root} />
}

function createStyles({ colors, spacing }) {
  return {
    root: { height: 1, marginHorizontal: spacing(2), backgroundColor: colors.raisedSurface }
  }
}
