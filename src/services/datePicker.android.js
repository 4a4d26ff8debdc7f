import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'

function openSystemDialog(options) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject
    })
  })
}

/** Android has no combined dialog, so the mode 'datetime' asks for the date and then the time. */
async function openDialog({ mode, value, minimumDate, maximumDate, uses24HourClock }) {
  const date = await openSystemDialog({ mode: 'date', value, minimumDate, maximumDate })
  if (!date || mode === 'date') return date

  const dateTime = await openSystemDialog({ mode: 'time', value: date, is24Hour: uses24HourClock })
  if (!dateTime) return null
  // The time dialog has no limits.
  if (minimumDate && dateTime < minimumDate) return minimumDate
  if (maximumDate && dateTime > maximumDate) return maximumDate
  return dateTime
}

export function createDatePicker() {
  return { openDialog }
}
