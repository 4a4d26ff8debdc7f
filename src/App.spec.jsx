import { act, screen } from '@testing-library/react-native'
import { StatusBar } from 'react-native'

import {
  advanceTime,
  getControl,
  launchOnDevice,
  prepareDevice,
  pressControls,
  renderApp,
  flushUpdates
} from '../test/support/renderApp'
import { autoStopChanged } from './store/capture'
import { setPreferences } from './store/preferences'

it('blocks on a database that cannot open, until Retry succeeds', async () => {
  const device = await prepareDevice()
  device.database.isUnavailable = true
  await launchOnDevice(device)
  expect(screen.getByText('Your diary could not be opened')).toBeOnTheScreen()

  device.database.isUnavailable = false
  await pressControls('Retry')

  expect(getControl('Start recording')).toBeOnTheScreen()
})

it('explains a database from a newer release', async () => {
  const device = await prepareDevice()
  device.database.execute('PRAGMA user_version = 99')

  await launchOnDevice(device)

  expect(screen.getByText(/newer version of Earwitness/)).toBeOnTheScreen()
})

it('keeps recording through a render error, and recovers from it', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  const { store } = await renderApp()
  await pressControls('Start recording')
  const setAutoStopAt = autoStopAt =>
    act(async () => store.dispatch(autoStopChanged({ autoStopMs: null, autoStopAt })))

  // The Record screen cannot render an auto-stop time that is not a timestamp.
  await setAutoStopAt(1)
  expect(screen.getByText(/your recording is still running/)).toBeOnTheScreen()

  await setAutoStopAt(null)
  await advanceTime(3000)
  await pressControls('Back to Earwitness')
  expect(screen.getByText('00:03')).toBeOnTheScreen()
  consoleError.mockRestore()
})

describe('the appearance', () => {
  const getStatusBarStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle

  async function renderWithAppearance(appearance) {
    const { store } = await renderApp()
    await act(async () => store.dispatch(setPreferences({ appearance })))
    await flushUpdates()
  }

  it('is dark on the Record tab and its sheets under the light setting', async () => {
    await renderWithAppearance('light')
    expect(getStatusBarStyle()).toBe('light-content')

    await pressControls('Write entry')
    expect(getStatusBarStyle()).toBe('light-content')
  })

  it.each([
    ['light', 'dark-content'],
    ['dark', 'light-content']
  ])('follows the %s setting on the Calendar', async (appearance, expectedStyle) => {
    await renderWithAppearance(appearance)

    await pressControls('Calendar')

    expect(getStatusBarStyle()).toBe(expectedStyle)
  })
})
