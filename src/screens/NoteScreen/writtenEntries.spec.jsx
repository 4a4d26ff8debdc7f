import { screen } from '@testing-library/react-native'

import {
  getControl,
  launchOnDevice,
  listEntryRows,
  listNoteRows,
  pickDate,
  prepareDevice,
  pressControls,
  renderApp,
  typeText
} from '../../../test/support/renderApp'

const ENTRY = { startedAt: '2027-01-18T06:30:00.000+00:00', note: { description: 'Furniture' } }

it('is written from the Record tab with the microphone denied', async () => {
  const device = await prepareDevice()
  device.microphone.permission = 'blocked'
  await launchOnDevice(device)

  await pressControls('Write entry', 'Dog', 'Save', 'Calendar')

  expect(listEntryRows()).toEqual([expect.stringMatching(/20:30.*Dog.*Written/)])
})

it('is written on a past calendar day', async () => {
  await renderApp()

  await pressControls('Calendar', 'Tuesday 5 January 2027', 'Write entry', 'Dog', 'Save')

  expect(getControl('Tuesday 5 January 2027, 1 entry')).toBeOnTheScreen()
})

it('is not offered on a future day', async () => {
  await renderApp({ entries: [ENTRY] })

  await pressControls('Calendar', 'Tuesday 19 January 2027')

  expect(screen.queryByRole('button', { name: 'Write entry' })).toBeNull()
})

it('cannot be empty', async () => {
  const { device } = await renderApp()

  await pressControls('Write entry', 'Save')

  expect(screen.getByText('Choose what it was, or write a few words.')).toBeOnTheScreen()
  expect(listNoteRows(device)).toEqual([])
})

it('stops being flagged as empty once it has a choice', async () => {
  await renderApp()

  await pressControls('Write entry', 'Save', 'Bedroom')

  expect(screen.queryByText('Choose what it was, or write a few words.')).toBeNull()
})

it('is edited in place', async () => {
  const { device } = await renderApp({ entries: [ENTRY] })
  await pressControls('Calendar', /Furniture/, 'Edit')

  await typeText('Description', 'Hoovering')
  await pressControls('Save')

  expect(listNoteRows(device)).toMatchObject([{ description: 'Hoovering' }])
})

it('moves to the day of its new start', async () => {
  const { device } = await renderApp({ entries: [ENTRY] })
  await pressControls('Calendar', /Furniture/, 'Edit')

  await pickDate(device, /^Noise started/, '2027-01-17T23:50Z')
  await pressControls('Save', 'Back')

  expect(getControl('Sunday 17 January 2027, 1 entry')).toBeOnTheScreen()
})

it('is shared as text', async () => {
  const { device } = await renderApp({ entries: [ENTRY] })

  await pressControls('Calendar', /Furniture/, 'Share')

  expect(device.shareRequests).toMatchObject([
    { paths: [], message: 'Noise on Monday 18 January 2027\nAt 06:30\n\nFurniture' }
  ])
})

it('is deleted after confirmation', async () => {
  const { device } = await renderApp({ entries: [ENTRY] })

  await pressControls('Calendar', /Furniture/, 'Delete', 'Delete')

  expect(listNoteRows(device)).toEqual([])
})
