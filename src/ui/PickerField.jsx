import { View } from 'react-native'

import { useStyles } from '../styles'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** An outlined field whose value a picker sets. With `onClear` it has a button named `clearLabel`. */
export function PickerField({ label, text, isUnset, isInvalid, clearLabel, onClear, onPress }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.frame, isInvalid && styles.invalid]}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={onPress}
        style={styles.button}
        contentStyle={styles.content}
      >
        <Text variant="label" color="secondaryText" style={onClear && styles.labelBesideClear}>
          {label}
        </Text>
        <Text color={isUnset ? 'secondaryText' : 'text'} style={styles.value}>
          {text}
        </Text>
      </Touchable>
      {onClear && (
        <IconButton
          icon="close"
          iconSize={16}
          color="secondaryText"
          label={clearLabel}
          onPress={onClear}
          style={styles.clear}
        />
      )}
    </View>
  )
}

function createStyles({ colors, radii, spacing }) {
  return {
    frame: { flexGrow: 1, borderWidth: 1, borderColor: colors.outline, borderRadius: radii.field },
    invalid: { borderColor: colors.error },
    button: { flexGrow: 1, borderRadius: radii.field - 1 },
    content: {
      gap: spacing(0.25),
      paddingVertical: spacing(1.25),
      paddingLeft: spacing(1.75),
      paddingRight: spacing(0.5)
    },
    labelBesideClear: { marginRight: spacing(3) },
    value: { fontSize: 15 },
    clear: { position: 'absolute', top: -spacing(0.625), right: -spacing(0.625) }
  }
}
