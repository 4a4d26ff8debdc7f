import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'

import { useTheme } from '../styles'
import { ConfirmDialog } from './ConfirmDialog'
import { usePhone } from './PhoneContext'

/**
 * Returns `{ pickDate, datePickerDialog }`. Render `datePickerDialog`, and call
 * `pickDate({ title, mode, value, minimumDate, maximumDate })`, where `mode` is 'date' or 'datetime'.
 * It resolves to a Date, or to null if the user dismisses the picker.
 */
export function useDatePicker() {
  const { datePicker, locale } = usePhone()
  const [request, setRequest] = useState(null)

  function pickDate({ title, ...pickerOptions }) {
    Keyboard.dismiss()
    const options = { ...pickerOptions, uses24HourClock: locale.uses24HourClock }
    if (datePicker.openDialog) return datePicker.openDialog(options)
    return new Promise(resolve => setRequest({ title, options, resolve }))
  }

  function handleClose(date) {
    setRequest(null)
    request.resolve(date)
  }

  const datePickerDialog = request && (
    <InlinePickerDialog title={request.title} options={request.options} onClose={handleClose} />
  )
  return { pickDate, datePickerDialog }
}

function InlinePickerDialog({ title, options, onClose }) {
  const { t } = useTranslation()
  const { colors, colorScheme } = useTheme()
  const { InlinePicker } = usePhone().datePicker
  const [value, setValue] = useState(options.value)
  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('general.done')}
      onConfirm={() => onClose(value)}
      onCancel={() => onClose(null)}
    >
      <View style={styles.picker}>
        <InlinePicker
          {...options}
          value={value}
          colorScheme={colorScheme}
          accentColor={colors.primary}
          onChange={setValue}
        />
      </View>
    </ConfirmDialog>
  )
}

// The native picker is about 320 wide, so it takes the dialog's side padding too.
const styles = StyleSheet.create({ picker: { alignItems: 'center', marginHorizontal: -24 } })
