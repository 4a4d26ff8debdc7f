import { View } from 'react-native'

import { useStyles } from '../styles'
import { Button } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'

/** Says what happened and offers the next step. `actions` are the props of its buttons. */
export function EmptyState({ icon, title, message, actions = [], style }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.root, style]}>
      {icon && (
        <View style={styles.badge}>
          <Icon name={icon} size={38} color="primary" />
        </View>
      )}
      <Text variant="heading" align="center" style={styles.text}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="secondaryText" align="center" style={styles.text}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'tonal'} {...action} />
        ))}
      </View>
    </View>
  )
}

function createStyles({ colors, radii, spacing }) {
  return {
    root: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing(1.25),
      padding: spacing(2)
    },
    badge: {
      width: 80,
      height: 80,
      marginBottom: spacing(0.5),
      borderRadius: radii.pill,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primaryContainer
    },
    text: { width: '100%', maxWidth: 360 },
    actions: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      gap: spacing(1),
      marginTop: spacing(0.5)
    }
  }
}
