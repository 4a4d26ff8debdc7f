import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getChoiceLabel } from '../../../i18n/entryText'
import { NOTE_CHOICES } from '../../../tools/noteChoices'
import { ChoiceChips, Text } from '../../../ui'

/** A second tap on a choice removes it. */
export function NoteChoiceField({ name, allowsSeveral }) {
  const { t } = useTranslation()
  // A choice can be what makes an empty entry valid, whose error is shown on the description.
  const { field } = useController({ name, rules: { deps: ['description'] } })
  const label = t(`note.${name}`)
  const keys = NOTE_CHOICES[name]
  const selectedKeys = allowsSeveral ? field.value : [field.value]

  function handlePress(pressedKey) {
    const isSelected = selectedKeys.includes(pressedKey)
    if (allowsSeveral) {
      field.onChange(
        keys.filter(key => (key === pressedKey ? !isSelected : selectedKeys.includes(key)))
      )
    } else {
      field.onChange(isSelected ? null : pressedKey)
    }
  }

  return (
    <View style={styles.root}>
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      <ChoiceChips
        label={label}
        role={allowsSeveral ? 'checkbox' : 'radio'}
        options={keys.map(value => ({ value, label: getChoiceLabel(name, value) }))}
        selectedValues={selectedKeys}
        onPress={handlePress}
      />
    </View>
  )
}

const styles = StyleSheet.create({ root: { gap: 8 } })
