import { act, fireEvent, render, screen, within } from '@testing-library/react-native'
import { AppState, Platform } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { addEntries } from '../../dev/sampleDiary/addEntries'
import { App } from '../../src/App'
import { createStore } from '../../src/store'
import { launchApp } from '../../src/store/launch'
import { createTestDevice } from './testDevice'
import { createTestServices } from './testServices'

const DEFAULT_NOW = '2027-01-18T20:30:00Z'

// Long enough for queries, batched store updates and navigation to finish.
const SETTLE_STEP_MS = 20
const SETTLE_STEP_COUNT = 3

/** Advances the fake clock, and with it the recorder and the player. */
export const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs))

export async function flushUpdates() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) await advanceTime(SETTLE_STEP_MS)
}

/** Starts fake timers at `now`, and returns a device with `entries` in the format of `addEntries`. */
export async function prepareDevice({ entries = [], now = DEFAULT_NOW } = {}) {
  jest.useFakeTimers({ now: new Date(now) })
  AppState.currentState = 'active'
  AppState.addEventListener.mockClear()
  const device = createTestDevice()
  if (entries.length > 0) await addEntries(device, entries)
  return device
}

/** Launches the app on `device`, with the phone adapters. */
export async function launchOnDevice(device) {
  const services = createTestServices(device)
  const store = createStore(services)
  store.dispatch(launchApp())
  render(<App store={store} services={services} />)
  await flushUpdates()
  return { device, services, store }
}

export const renderApp = async options => launchOnDevice(await prepareDevice(options))

/** Force-quits the app and opens it again. */
export async function relaunchApp(device) {
  device.killProcess()
  jest.clearAllTimers()
  // The dead process must not run its clean-up against the device.
  createTestServices(device)
  screen.unmount()
  return launchOnDevice(device)
}

/** The control with the accessible name `name` on the top screen. A dialog's control comes last. */
export const getControl = (name, role = 'button') => screen.getAllByRole(role, { name }).at(-1)

/** Presses the controls `names` in order: buttons, tabs, chips or switches. */
export async function pressControls(...names) {
  for (const name of names) {
    fireEvent.press(getControl(name, /^(button|tab|radio|checkbox|switch)$/))
    await flushUpdates()
  }
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await flushUpdates()
}

/** Presses the control `name` and chooses `isoDate` in the platform's date picker. */
export async function pickDate(device, name, isoDate) {
  const date = new Date(isoDate)
  if (Platform.OS === 'android') device.dateDialogResults.push(date)
  await pressControls(name)
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByTestId('datePicker'), 'valueChange', {}, date)
    await pressControls('Done')
  }
}

export async function recordFor(durationMs) {
  await pressControls('Start recording')
  await advanceTime(durationMs)
  await pressControls('Stop recording')
}

/** Drags the seek bar from its start to `fraction` of its width. */
export async function dragSeekBar(fraction) {
  const width = 300
  const layout = { width, height: 80 }
  fireEvent(screen.getByLabelText('Playback position'), 'layout', { nativeEvent: { layout } })
  const target = { x: fraction * width }
  await act(async () =>
    fireGestureHandler(getByGestureTestId('seekPan'), [{ x: 0 }, target, target])
  )
}

/** The text of each entry row on the top screen. */
export function listEntryRows() {
  return screen.queryAllByTestId('entryRow').map(row =>
    within(row)
      .getAllByText(/./)
      .map(text => text.props.children)
      .join(' ')
  )
}

export const listNoteRows = device => device.database.execute('SELECT * FROM notes').rows

/** `state` is 'active' or 'background'. */
export async function setAppState(state) {
  AppState.currentState = state
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state))
  )
  await flushUpdates()
}
