import { useState } from 'react'
import { TextInput, View } from 'react-native'

import { TEXT_VARIANTS, useStyles, useTheme } from '../styles'
import { FieldError } from './FieldError'
import { Text } from './Text'

/** An outlined input with its label inside. `counter` is shown opposite the label. */
export function TextField({ label, counter, error, multiline, onBlur, ...props }) {
  const styles = useStyles(createStyles)
  const { colors, colorScheme } = useTheme()
  const [isFocused, setIsFocused] = useState(false)

  function handleBlur() {
    setIsFocused(false)
    onBlur?.()
  }

  return (
    <View style={styles.root}>
      <View style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
        <View style={styles.labelRow}>
          <Text aria-hidden variant="label" color="secondaryText" style={styles.label}>
            {label}
          </Text>
          {Boolean(counter) && (
            <Text
              variant="label"
              color={error ? 'error' : 'secondaryText'}
              maxFontSizeMultiplier={1.3}
            >
              {counter}
            </Text>
          )}
        </View>
        <TextInput
          aria-label={label}
          multiline={multiline}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, multiline ? styles.multiline : styles.singleLine]}
          {...props}
        />
      </View>
      <FieldError message={error} />
    </View>
  )
}

function createStyles({ colors, radii, spacing, touchTargetSize }) {
  return {
    root: { gap: spacing(0.5) },
    frame: { borderWidth: 1, borderColor: colors.outline, borderRadius: radii.field },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.error },
    labelRow: {
      flexDirection: 'row',
      gap: spacing(1),
      paddingTop: spacing(1.25),
      paddingHorizontal: spacing(1.75)
    },
    label: { flex: 1 },
    input: {
      ...TEXT_VARIANTS.body,
      paddingTop: spacing(0.25),
      paddingBottom: spacing(1.25),
      paddingHorizontal: spacing(1.75),
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid'
    },
    // The box extends under the label, to keep its touch target large.
    singleLine: { minHeight: touchTargetSize, marginTop: -spacing(1.5), paddingTop: spacing(1.75) },
    // Longer text scrolls inside the field, so the field always fits above the keyboard.
    multiline: { minHeight: 56, maxHeight: 160, textAlignVertical: 'top' }
  }
}
