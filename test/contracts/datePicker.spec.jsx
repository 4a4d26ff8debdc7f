import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { createFakeDatePicker } from '../../dev/fakes/fakeDatePicker'
import { createDatePicker } from '../../src/services/datePicker'
import { startMockProcess } from '../mocks/mockDevice'
import { createTestDevice } from '../support/testDevice'
import { describeContract } from './describeContract'

const IMPLEMENTATIONS = { createFake: createFakeDatePicker, createAdapter: createDatePicker }
const value = new Date('2027-03-10T22:15:00Z')
const answer = new Date('2027-03-12T01:45:00Z')

if (Platform.OS === 'android') {
  describeContract('datePicker', IMPLEMENTATIONS, setUp => {
    function openDialog(mode, dialogResult) {
      const { device, service } = setUp()
      device.dateDialogResults.push(dialogResult)
      return service.openDialog({ mode, value })
    }

    it('resolves to the chosen day', async () => {
      expect((await openDialog('date', answer)).toDateString()).toBe('Fri Mar 12 2027')
    })

    it('resolves to the chosen date and time', async () => {
      expect(await openDialog('datetime', answer)).toEqual(answer)
    })

    it.each(['date', 'datetime'])('resolves to null when a %s dialog is dismissed', async mode => {
      expect(await openDialog(mode, null)).toBeNull()
    })
  })

  describe('datePicker adapter on Android', () => {
    beforeEach(() => {
      const device = createTestDevice()
      device.dateDialogResults.push(answer)
      startMockProcess(device)
    })

    afterEach(() => jest.restoreAllMocks())

    it.each([
      ['minimumDate', new Date('2027-03-12T02:00:00Z')],
      ['maximumDate', new Date('2027-03-12T01:00:00Z')]
    ])('limits the time to %s', async (optionName, limit) => {
      const options = { mode: 'datetime', value, [optionName]: limit }
      expect(await createDatePicker().openDialog(options)).toEqual(limit)
    })

    it('resolves to null when only the time dialog is dismissed', async () => {
      jest
        .spyOn(DateTimePickerAndroid, 'open')
        .mockImplementationOnce(({ onValueChange }) => onValueChange({}, answer))
        .mockImplementationOnce(({ onDismiss }) => onDismiss())
      expect(await createDatePicker().openDialog({ mode: 'datetime', value })).toBeNull()
    })
  })
} else {
  describe('datePicker adapter on iOS', () => {
    const { InlinePicker } = createDatePicker()

    it('passes the chosen date to onChange', () => {
      const onChange = jest.fn()
      render(<InlinePicker mode="datetime" value={value} onChange={onChange} />)
      fireEvent(screen.getByTestId('datePicker'), 'valueChange', {}, answer)
      expect(onChange).toHaveBeenCalledWith(answer)
    })

    it("uses the app's colour scheme", () => {
      render(<InlinePicker mode="date" value={value} colorScheme="dark" />)
      expect(screen.getByTestId('datePicker')).toHaveProp('themeVariant', 'dark')
    })
  })
}
