import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { getControl, pressControls, relaunchApp, renderApp } from '../../../test/support/renderApp'
import { dependencies } from '../../../package.json'
import { getDiarySettings } from '../../store/db/settingsTable'
import { selectPreferences } from '../../store/preferences'
import licenses from './licenses.json'

async function openSettings() {
  const app = await renderApp()
  await pressControls('Settings')
  return app
}

describe('Settings', () => {
  it('keeps the chosen appearance after a relaunch', async () => {
    const { device } = await openSettings()
    await pressControls(/^Appearance/, 'Dark')
    const { store } = await relaunchApp(device)
    expect(selectPreferences(store.getState()).appearance).toBe('dark')
  })

  it('sets the peak hold time', async () => {
    const { store } = await openSettings()
    await pressControls(/^Peak hold time/, '3 seconds')
    expect(selectPreferences(store.getState()).meterPeakHoldMs).toBe(3000)
  })

  it('shows the free space', async () => {
    await openSettings()
    expect(screen.getByText(/kB used · 8\.0 GB free$/)).toBeOnTheScreen()
  })

  it('says whether the phone’s own backup includes the diary', async () => {
    await openSettings()
    await pressControls(/^Privacy/)
    const text =
      Platform.OS === 'ios' ? /backup includes your diary/ : /does not include your diary/
    expect(screen.getByText(text)).toBeOnTheScreen()
  })
})

describe('night hours', () => {
  it('are saved in the diary, past midnight too', async () => {
    const { services } = await openSettings()
    await pressControls(/^Night hours/, 'Start an hour later', 'End an hour earlier', 'Save')
    expect((await getDiarySettings(services.db)).nightHours).toEqual({
      nightStartHour: 0,
      nightEndHour: 6
    })
    expect(screen.getByText('00:00 to 06:00')).toBeOnTheScreen()
  })

  it('cannot start and end at the same hour', async () => {
    await openSettings()
    await pressControls(/^Night hours/, ...Array(8).fill('Start an hour later'))
    expect(getControl('Save')).toBeDisabled()
  })

  it('stay in their dialog if saving fails', async () => {
    const { device } = await openSettings()
    device.database.execute('PRAGMA query_only = ON')
    await pressControls(/^Night hours/, 'Start an hour earlier', 'Save')
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen()
    expect(screen.getByText('22:00')).toBeOnTheScreen()
  })
})

describe('open-source licences', () => {
  it('list every production dependency (if not, run `npm run generate:licenses`)', () => {
    const names = licenses.packages.map(({ name }) => name)
    expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)))
  })

  it('show a package’s own text', async () => {
    await openSettings()
    await pressControls(/^Open-source licences/, /^abort-controller/)
    expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen()
  })
})
