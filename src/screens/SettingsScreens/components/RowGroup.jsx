import { Children, Fragment } from 'react'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Card, Divider, Text } from '../../../ui'

/** A card of rows with a rule between them, under an optional `title`. */
export function RowGroup({ title, children }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.root}>
      {Boolean(title) && (
        <Text role="heading" variant="label" color="secondaryText" style={styles.title}>
          {title}
        </Text>
      )}
      <Card isFlush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  )
}

function createStyles({ spacing }) {
  return {
    root: { gap: spacing(0.75) },
    title: { marginTop: spacing(0.5), marginHorizontal: spacing(2) }
  }
}
