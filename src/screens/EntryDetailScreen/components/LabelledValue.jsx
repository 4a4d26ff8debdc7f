import { StyleSheet, View } from 'react-native'

import { Dot, Text } from '../../../ui'

export function LabelledValue({ label, value, dotColor, style, ...textProps }) {
  return (
    <View accessible style={[styles.root, style]}>
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      {Boolean(value) && (
        <View style={styles.valueRow}>
          {dotColor && <Dot color={dotColor} />}
          <Text style={styles.value} {...textProps}>
            {value}
          </Text>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  root: { gap: 2, maxWidth: '100%' },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { flexShrink: 1, minWidth: 0 }
})
