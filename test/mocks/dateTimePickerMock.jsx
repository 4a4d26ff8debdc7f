import { View } from 'react-native'

import { defineProcessState, getMockDevice } from './mockDevice'

// One entry of `dateDialogResults` answers a date dialog and the time dialog that follows it.
const getState = defineProcessState(() => ({ answer: null }))

function requireValidOptions({ value, minimumDate, maximumDate }) {
  if (!(value instanceof Date)) throw new Error('`value` prop must be an instance of Date object')
  if (minimumDate > maximumDate) throw new Error('minimumDate is after maximumDate')
}

export const DateTimePickerAndroid = {
  open(options) {
    const { mode, value, onValueChange, onDismiss } = options
    requireValidOptions(options)
    if (mode !== 'date' && mode !== 'time') throw new Error(`Android has no mode ${mode}`)

    const state = getState()
    if (mode === 'date') state.answer = getMockDevice().dateDialogResults.shift()
    if (!state.answer) {
      onDismiss()
      return
    }
    // A dialog changes only its own fields of `value`, and zeroes the seconds.
    const [day, time] = mode === 'date' ? [state.answer, value] : [value, state.answer]
    const date = new Date(day)
    date.setHours(time.getHours(), time.getMinutes(), 0, 0)
    onValueChange({}, date)
  }
}

/** Drive it with `fireEvent(picker, 'valueChange', {}, date)`. */
export default function DateTimePicker(props) {
  requireValidOptions(props)
  return <View testID="datePicker" {...props} />
}
