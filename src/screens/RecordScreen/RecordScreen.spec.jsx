import { act, screen } from '@testing-library/react-native'

import { DOCUMENT_DIRECTORY } from '../../../dev/device/memoryDisk'
import {
  advanceTime,
  getControl,
  launchOnDevice,
  prepareDevice,
  pressControls,
  recordFor,
  relaunchApp,
  renderApp,
  setAppState
} from '../../../test/support/renderApp'
import { setPreferences } from '../../store/preferences'

async function launchWithMicrophone(microphone) {
  const device = await prepareDevice()
  Object.assign(device.microphone, microphone)
  return launchOnDevice(device)
}

describe('the microphone', () => {
  it('is explained before the system prompt', async () => {
    const { device } = await launchWithMicrophone({ permission: 'undetermined' })

    expect(screen.getByText('Let Earwitness listen')).toBeOnTheScreen()
    expect(device.microphone.permission).toBe('undetermined')
  })

  it('starts the meter once it is allowed', async () => {
    await launchWithMicrophone({ permission: 'undetermined' })

    await pressControls('Allow microphone')
    await advanceTime(500)

    expect(screen.getByText('Moderate')).toBeOnTheScreen()
  })

  it('is checked again on return from the system settings', async () => {
    const { device } = await launchWithMicrophone({
      permission: 'undetermined',
      promptResult: 'blocked'
    })
    await pressControls('Allow microphone')

    await setAppState('background')
    device.microphone.permission = 'granted'
    await setAppState('active')

    expect(getControl('Start recording')).toBeEnabled()
  })

  it('disables Record while the recorder fails, until Try again succeeds', async () => {
    const { device } = await launchWithMicrophone({ isAvailable: false })
    expect(getControl('Start recording')).toBeDisabled()

    device.microphone.isAvailable = true
    await pressControls('Try again')

    expect(getControl('Start recording')).toBeEnabled()
  })
})

describe('the idle meter', () => {
  it('writes no file', async () => {
    const { device } = await renderApp()

    await advanceTime(2000)

    expect(device.disk.listFilePaths('/app')).toEqual([])
  })

  it('stops when the tab is hidden', async () => {
    const { device } = await renderApp()

    await pressControls('Calendar')

    expect(device.microphone.capture).toBeNull()
  })

  it('stops in the background', async () => {
    const { device } = await renderApp()

    await setAppState('background')

    expect(device.microphone.capture).toBeNull()
  })

  it('changes its spoken value only every 5 s', async () => {
    await launchWithMicrophone({ getDbfs: index => -20 - (index % 49) })
    const spokenValues = new Set()

    for (let sample = 0; sample < 40; sample++) {
      await advanceTime(100)
      spokenValues.add(screen.getByLabelText('Noise level').props['aria-valuetext'])
    }

    expect([...spokenValues]).toEqual(['100, Extremely Loud'])
  })
})

describe('the format', () => {
  it('is M4A at first', async () => {
    await renderApp()

    expect(getControl('M4A', 'radio')).toBeChecked()
  })

  it('is remembered over a relaunch', async () => {
    const { device } = await renderApp()
    await pressControls('WAV')

    await relaunchApp(device)

    expect(getControl('WAV', 'radio')).toBeChecked()
  })

  it('does not include AAC on a phone that cannot write ADTS', async () => {
    const { store } = await renderApp()

    await act(async () => store.dispatch(setPreferences({ supportsAdts: false })))

    expect(screen.queryByRole('radio', { name: 'AAC' })).toBeNull()
  })
})

describe('a recording', () => {
  it('shows its timer and running peak', async () => {
    await launchWithMicrophone({ getDbfs: index => (index === 5 ? -29 : -60) })

    await pressControls('Start recording')
    await advanceTime(3100)

    expect(screen.getByText('00:03')).toBeOnTheScreen()
    expect(screen.getByText('91')).toBeOnTheScreen()
  })

  it('continues on other screens, which lead back to it', async () => {
    await renderApp()
    await pressControls('Start recording', 'Calendar', 'Search')
    await advanceTime(2000)

    await pressControls('Recording 00:02')

    expect(getControl('Stop recording')).toBeEnabled()
  })

  it('continues in the background', async () => {
    await renderApp()
    await pressControls('Start recording')

    await setAppState('background')
    await advanceTime(4000)
    await setAppState('active')

    expect(screen.getByText('00:04')).toBeOnTheScreen()
  })

  it('has a saved toast that leads to its note, over its detail screen', async () => {
    await renderApp()
    await recordFor(2000)

    await pressControls('Add note', 'Music', 'Save')

    expect(screen.getByText('Monday 18 January 2027')).toBeOnTheScreen()
    expect(screen.getByText('Music')).toBeOnTheScreen()
  })

  it('is discarded with a toast when it is under 1 s', async () => {
    const { device } = await renderApp()

    await recordFor(400)

    expect(screen.getByText('Recordings under 1 second are not saved.')).toBeOnTheScreen()
    expect(device.disk.listFilePaths(DOCUMENT_DIRECTORY)).toEqual([])
  })

  it('can start after a low-storage warning that states the minutes left', async () => {
    const { device } = await renderApp()
    device.disk.setFreeBytes(40_000_000)

    await pressControls('WAV', 'Start recording')
    expect(screen.getByText(/about 5 minutes of WAV/)).toBeOnTheScreen()

    await pressControls('Record anyway')
    expect(getControl('Stop recording')).toBeEnabled()
  })

  it('says when no sound reaches the microphone', async () => {
    await launchWithMicrophone({ getDbfs: () => -160 })

    await pressControls('Start recording')
    await advanceTime(3200)

    expect(screen.getByText('No sound is reaching the microphone')).toBeOnTheScreen()
  })

  it('shows when auto-stop will end it', async () => {
    await renderApp()

    await pressControls('Start recording', 'Auto-stop', '30 min')

    expect(getControl('Stops at 21:00')).toBeOnTheScreen()
  })

  it('can be opened from the notice after a force-quit', async () => {
    const { device } = await renderApp()
    await pressControls('Start recording')
    await advanceTime(2000)
    await relaunchApp(device)

    await pressControls('Open')

    expect(screen.getByText(/The app was closed or the phone turned off/)).toBeOnTheScreen()
  })
})
