import { format, parseISO } from 'date-fns'

const MODES = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" }
}

/** The browser's date input, as the `InlinePicker` of the datePicker service. */
export function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange
}) {
  const { type, pattern } = MODES[mode]
  return (
    <input
      type={type}
      aria-label="Date"
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={({ target }) => target.value && onChange(parseISO(target.value))}
      style={{ colorScheme, font: '18px Roboto-Regular', padding: 12, borderRadius: 12 }}
    />
  )
}
