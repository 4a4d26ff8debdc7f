import DateTimePicker from '@react-native-community/datetimepicker'

/** The picker follows the phone's 12- or 24-hour clock by itself. */
function InlinePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  accentColor,
  onChange
}) {
  return (
    <DateTimePicker
      mode={mode}
      display="spinner"
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(event, date) => onChange(date)}
    />
  )
}

export function createDatePicker() {
  return { InlinePicker }
}
