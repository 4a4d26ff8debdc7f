// The twelve acceptance checks of the product, on the real screens, adapters and SQLite.
import { screen } from '@testing-library/react-native'

import { DOCUMENT_DIRECTORY } from '../../dev/device/memoryDisk'
import { readPdf } from '../support/readPdf'
import {
  advanceTime,
  dragSeekBar,
  getControl,
  launchOnDevice,
  listEntryRows,
  pickDate,
  prepareDevice,
  pressControls,
  recordFor,
  relaunchApp,
  renderApp,
  flushUpdates,
  typeText
} from '../support/renderApp'

const TODAY = 'Monday 18 January 2027'

const createEntry = (startedAt, description, recording = {}) => ({
  startedAt: `${startedAt}:00.000+00:00`,
  recording,
  note: { description }
})

const listAudioPaths = device => device.disk.listFilePaths(DOCUMENT_DIRECTORY)

it('1. Fresh install: the current month has no dots and says so', async () => {
  await renderApp()

  await pressControls('Calendar')

  expect(screen.getByText('January 2027')).toBeOnTheScreen()
  expect(screen.queryAllByLabelText(/\d+ entr(y|ies)$/)).toHaveLength(0)
  expect(screen.getByText('No recordings this month.')).toBeOnTheScreen()
})

it('2. Permission denied: Record is disabled and Open settings is offered', async () => {
  const device = await prepareDevice()
  Object.assign(device.microphone, { permission: 'undetermined', promptResult: 'blocked' })
  await launchOnDevice(device)
  await pressControls('Allow microphone')

  await relaunchApp(device)
  await pressControls('Open settings')

  expect(getControl('Start recording')).toBeDisabled()
  expect(device.openedSettingsCount).toBe(1)
})

it('3. WAV recording saved: a 44.1 kHz file, listed as WAV and 00:10, with a dot on today', async () => {
  const { device } = await renderApp()

  await pressControls('WAV')
  await recordFor(10_100)
  await pressControls('Calendar')

  const [path] = listAudioPaths(device)
  expect(path).toBe(`${DOCUMENT_DIRECTORY}/noise_2027-01-18_20-30-00.wav`)
  expect(new DataView(device.disk.read(path).buffer).getUint32(24, true)).toBe(44100)
  expect(listEntryRows()).toEqual([expect.stringMatching(/00:10.*WAV/)])
  expect(getControl(`${TODAY}, 1 entry`)).toBeOnTheScreen()
})

it('4. Meter reacts: a clap raises the value, and changes the name and the colour', async () => {
  const device = await prepareDevice()
  device.microphone.getDbfs = () => -75
  await launchOnDevice(device)
  await advanceTime(500)
  expect(screen.getByText('Quiet')).toHaveStyle({ color: 'rgb(197, 204, 77)' })

  device.microphone.getDbfs = () => -6
  await advanceTime(500)

  expect(screen.getByText('114')).toBeOnTheScreen()
  expect(screen.getByText('Extremely Loud')).toHaveStyle({ color: 'rgb(242, 85, 63)' })
})

it('5. Note during recording: the detail view shows its description', async () => {
  await renderApp()
  await pressControls('Start recording', 'Add note')

  await typeText('Description', 'Bass through the wall')
  await pressControls('Save')
  await advanceTime(2000)
  await pressControls('Stop recording', 'Open')

  expect(screen.getByText(TODAY)).toBeOnTheScreen()
  expect(screen.getByText('Bass through the wall')).toBeOnTheScreen()
})

it('6. Invalid note times: Save is blocked, and corrected times persist after a restart', async () => {
  const { device } = await renderApp({ entries: [createEntry('2027-01-18T02:14', 'Bass')] })
  await pressControls('Calendar', /Bass/, 'Edit')

  await pickDate(device, /^Noise stopped/, '2027-01-18T01:00Z')
  await pressControls('Save')
  expect(screen.getByText(/cannot stop before it started/)).toBeOnTheScreen()

  await pickDate(device, /^Noise stopped/, '2027-01-18T04:30Z')
  await pressControls('Save')
  await relaunchApp(device)
  await pressControls('Calendar', /Bass/)

  expect(screen.getByText('02:14 to 04:30 · 2 h 16 min')).toBeOnTheScreen()
})

it('7. Calendar navigation: each day lists only its recordings, in time order', async () => {
  await renderApp({
    entries: [
      createEntry('2027-01-09T23:00', 'Late party'),
      createEntry('2027-01-12T08:00', 'Drilling'),
      createEntry('2027-01-09T01:00', 'Early party')
    ]
  })

  await pressControls('Calendar', 'Saturday 9 January 2027, 2 entries')
  expect(listEntryRows()).toEqual([
    expect.stringContaining('Early party'),
    expect.stringContaining('Late party')
  ])

  await pressControls('Tuesday 12 January 2027, 1 entry')
  expect(listEntryRows()).toEqual([expect.stringContaining('Drilling')])
})

it('8. Playback and seek: audio continues from the middle, and pause stops it', async () => {
  const entries = [createEntry('2027-01-18T02:14', 'Bass', { durationMs: 30_000 })]
  const { device } = await renderApp({ entries })
  await pressControls('Calendar', /Bass/, 'Play')

  await dragSeekBar(0.5)
  expect(screen.getByText('00:15')).toBeOnTheScreen()

  await advanceTime(2200)
  expect(screen.getByText('00:17')).toBeOnTheScreen()

  await pressControls('Pause')
  await advanceTime(2000)
  expect(device.playback).toBeNull()
  expect(screen.getByText('00:17')).toBeOnTheScreen()
})

it('9. Delete cancel and confirm: only a confirmed delete removes the file, row and dot', async () => {
  const { device } = await renderApp({ entries: [createEntry('2027-01-18T02:14', 'Bass')] })
  await pressControls('Calendar', /Bass/)

  await pressControls('Delete', 'Cancel')
  expect(listAudioPaths(device)).toHaveLength(1)

  await pressControls('Delete', 'Delete')
  expect(listAudioPaths(device)).toHaveLength(0)
  expect(device.database.execute('SELECT * FROM diaryEntries').rows).toEqual([])
  expect(getControl(TODAY)).toBeOnTheScreen()
})

it('10. PDF export: a PDF of three entries with their notes opens in the share sheet', async () => {
  const { device } = await renderApp({
    entries: [
      createEntry('2027-01-02T23:00', 'Party upstairs'),
      createEntry('2027-01-09T08:00', 'Drilling at dawn'),
      createEntry('2027-01-16T02:00', 'Dog barking')
    ]
  })

  await pressControls('Calendar', 'Export diary', 'Generate')
  while (device.shareRequests.length === 0) await flushUpdates()

  const { text } = readPdf(device.disk.read(device.shareRequests[0].paths[0]))
  expect(text).toMatch(/3 recordings.*Party upstairs.*Drilling at dawn.*Dog barking/s)
})

it('11. Interrupted recording: it is marked interrupted, with its real duration', async () => {
  const { device } = await renderApp()
  await pressControls('Start recording')
  await advanceTime(7300)

  await relaunchApp(device)
  await pressControls('Calendar')

  expect(listEntryRows()).toEqual([expect.stringMatching(/00:07.*Interrupted/)])
})

it('12. Share with note: the audio is attached and the note is the message', async () => {
  const { device } = await renderApp({ entries: [createEntry('2027-01-18T02:14', 'Bass again')] })

  await pressControls('Calendar', /Bass/, 'Share')

  expect(device.shareRequests).toMatchObject([
    { paths: listAudioPaths(device), message: expect.stringContaining('Bass again') }
  ])
})
