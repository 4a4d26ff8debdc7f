import { screen } from '@testing-library/react-native'

import { listNoteRows, pickDate, pressControls, renderApp } from '../../../test/support/renderApp'

const renderOngoingNoise = () =>
  renderApp({
    entries: [{ startedAt: '2027-01-18T19:50:00.000+00:00', note: { isOngoing: true } }]
  })

it('shows a noise that a note marks as still going', async () => {
  await renderApp()

  await pressControls('Write entry', '15 min earlier', 'Still going', 'Save')

  expect(screen.getByText('Still going since 20:15')).toBeOnTheScreen()
})

it('ends it now', async () => {
  const { device } = await renderOngoingNoise()

  await pressControls('It stopped now')

  expect(listNoteRows(device)).toMatchObject([
    { isOngoing: 0, noiseEnd: expect.stringContaining('T20:30') }
  ])
  expect(screen.queryByText(/Still going/)).toBeNull()
})

it('ends it at a picked time', async () => {
  const { device } = await renderOngoingNoise()

  await pickDate(device, 'Pick the time', '2027-01-18T20:05Z')

  expect(listNoteRows(device)).toMatchObject([
    { isOngoing: 0, noiseEnd: '2027-01-18T20:05:00.000+00:00' }
  ])
})

it('refuses an end before the start', async () => {
  const { device } = await renderOngoingNoise()

  await pickDate(device, 'Pick the time', '2027-01-18T19:00Z')

  expect(screen.getByText(/cannot stop before it started/)).toBeOnTheScreen()
  expect(listNoteRows(device)).toMatchObject([{ isOngoing: 1 }])
})
