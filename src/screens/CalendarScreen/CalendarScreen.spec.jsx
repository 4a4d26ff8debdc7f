import { screen } from '@testing-library/react-native'

import {
  advanceTime,
  getControl,
  launchOnDevice,
  listEntryRows,
  prepareDevice,
  pressControls,
  renderApp,
  typeText
} from '../../../test/support/renderApp'

const DECEMBER_ENTRY = {
  startedAt: '2026-12-12T23:10:00.000+00:00',
  recording: { format: 'M4A', durationMs: 65_000, peakLevel: 91 },
  note: { description: 'Party upstairs\nSecond line' }
}

it('opens with today selected', async () => {
  await renderApp()

  await pressControls('Calendar')

  expect(getControl('Monday 18 January 2027')).toBeSelected()
})

it('shows the time, first note line, length, format and peak name of a recording', async () => {
  await renderApp({ entries: [DECEMBER_ENTRY] })

  await pressControls('Calendar', 'Previous month')

  expect(listEntryRows()).toEqual(['23:10 01:05 Party upstairs M4A Very Loud'])
})

it('returns to today from another month', async () => {
  await renderApp()

  await pressControls('Calendar', 'Next month', 'Next month', 'Today')

  expect(getControl('Monday 18 January 2027')).toBeSelected()
})

it('says when a day has no entries', async () => {
  await renderApp({ entries: [DECEMBER_ENTRY] })

  await pressControls('Calendar', 'Previous month', 'Sunday 13 December 2026')

  expect(screen.getByText('Nothing recorded on this day.')).toBeOnTheScreen()
})

it('follows today across midnight', async () => {
  await renderApp({ now: '2027-01-31T23:59:30Z' })
  await pressControls('Calendar')

  await advanceTime(61_000)

  expect(getControl('Monday 1 February 2027')).toBeSelected()
})

it('keeps an entry on its date after the zone changes', async () => {
  const device = await prepareDevice({ entries: [DECEMBER_ENTRY] })
  setTimeZone('Asia/Tokyo')
  await launchOnDevice(device)

  await pressControls('Calendar', 'Previous month')

  expect(getControl('Saturday 12 December 2026, 1 entry')).toBeOnTheScreen()
})

it('starts the week on the first weekday of the country', async () => {
  const device = await prepareDevice()
  device.locale = { languageTag: 'en-US', countryCode: 'US', uses24HourClock: false }
  await launchOnDevice(device)

  await pressControls('Calendar')

  const initials = screen.getAllByText(/^[SMTWF]$/, { includeHiddenElements: true })
  expect(initials.map(text => text.props.children).join('')).toBe('SMTWTFS')
})

it('offers Retry when the diary cannot be read', async () => {
  const { device } = await renderApp()
  device.database.execute('DROP VIEW diaryEntries')

  await pressControls('Calendar')

  expect(getControl('Retry')).toBeOnTheScreen()
})

it('finds an entry of another month by search', async () => {
  await renderApp({ entries: [DECEMBER_ENTRY] })
  await pressControls('Calendar', 'Search')

  await typeText('Search your notes', 'PARTY')
  await pressControls(/Party upstairs/)

  expect(screen.getByText('Saturday 12 December 2026')).toBeOnTheScreen()
})
