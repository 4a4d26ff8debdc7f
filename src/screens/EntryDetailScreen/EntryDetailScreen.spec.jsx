import { fireEvent, screen } from '@testing-library/react-native'

import { DOCUMENT_DIRECTORY } from '../../../dev/device/memoryDisk'
import {
  advanceTime,
  getControl,
  listNoteRows,
  pressControls,
  renderApp,
  flushUpdates
} from '../../../test/support/renderApp'

const AUDIO_PATH = `${DOCUMENT_DIRECTORY}/noise_2027-01-18_02-14-00.aac`

function renderRecording(recording) {
  const entry = {
    startedAt: '2027-01-18T02:14:00.000+00:00',
    recording: { durationMs: 30_000, peakLevel: 91, ...recording },
    note: { description: 'Bass' }
  }
  return renderApp({ entries: [entry] })
}

async function openRecording(recording) {
  const app = await renderRecording(recording)
  await pressControls('Calendar', /Bass/)
  return app
}

it('shows the peak, format, size and fingerprint', async () => {
  await openRecording()

  for (const text of ['91 Very Loud', 'AAC', '481 kB', /^[0-9a-f]{64}$/]) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
})

it.each([
  ['call', /A call or another app/],
  ['processKilled', /The app was closed/],
  ['storageFull', /ran out of space/],
  ['writeError', /could not write/],
  ['microphoneError', /stopped responding/],
  ['lengthLimit', /longest allowed length/],
  ['foundFile', /added back/]
])('explains the interruption %s', async (interruptionReason, expectedText) => {
  await openRecording({ status: 'interrupted', interruptionReason })

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it('does not present a silenced stretch as a quiet room', async () => {
  await openRecording({ silencedMs: 12_000 })

  expect(screen.getByText(/No sound reached the microphone for 12 s/)).toBeOnTheScreen()
})

it('shares the audio without the note', async () => {
  const { device } = await openRecording()

  await pressControls('Share without the note')

  expect(device.shareRequests).toMatchObject([{ paths: [AUDIO_PATH], message: undefined }])
})

describe('playback', () => {
  it('starts from a position chosen before playing', async () => {
    const { device } = await openRecording()

    await pressControls('Forward 10 seconds', 'Play')
    await advanceTime(500)

    expect(Math.floor(device.playback.positionMs / 1000)).toBe(10)
  })

  it('clamps a seek to the start', async () => {
    await openRecording()

    await pressControls('Back 10 seconds', 'Forward 10 seconds')

    expect(screen.getByText('00:10')).toBeOnTheScreen()
  })

  it('clamps a seek to the end', async () => {
    await openRecording()

    await pressControls(...Array(4).fill('Forward 10 seconds'), 'Back 10 seconds')

    expect(screen.getByText('00:20')).toBeOnTheScreen()
  })

  it('is adjustable by a screen reader', async () => {
    await openRecording()
    const seekBar = screen.getByRole('adjustable')

    fireEvent(seekBar, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })

    expect(seekBar).toHaveAccessibilityValue({ text: '00:01 of 00:30' })
  })

  it('returns to the start at the end', async () => {
    await openRecording({ durationMs: 2000 })

    await pressControls('Play')
    await advanceTime(2500)

    expect(getControl('Play')).toBeOnTheScreen()
    expect(screen.getByText('00:00')).toBeOnTheScreen()
  })

  it.each(['Back', 'Edit'])('stops when %s leaves the screen', async buttonName => {
    const { device } = await openRecording()

    await pressControls('Play', buttonName)

    expect(device.playback).toBeNull()
  })

  it('is unavailable while recording, and says why', async () => {
    await renderRecording()

    await pressControls('Start recording', 'Calendar', /Bass/)

    expect(getControl('Play')).toBeDisabled()
    expect(screen.getByText(/Playback is off while you record/)).toBeOnTheScreen()
  })

  it('reports a file that cannot be played', async () => {
    const { device } = await openRecording()
    device.disk.write(AUDIO_PATH, new Uint8Array(100))

    await pressControls('Play')

    expect(screen.getByText('This recording could not be played.')).toBeOnTheScreen()
  })
})

describe('a missing file', () => {
  async function openWithoutFile() {
    const app = await renderRecording()
    app.device.disk.remove(AUDIO_PATH)
    await pressControls('Calendar', /Bass/)
    await flushUpdates()
    return app
  }

  it('is reported, with the note still shown', async () => {
    await openWithoutFile()

    expect(screen.getByText('Audio file not found')).toBeOnTheScreen()
    expect(screen.getByText('Bass')).toBeOnTheScreen()
  })

  it('is noticed when sharing', async () => {
    const { device } = await openRecording()
    device.disk.remove(AUDIO_PATH)

    await pressControls('Share')

    expect(screen.getByText('Audio file not found')).toBeOnTheScreen()
    expect(device.shareRequests).toEqual([])
  })

  it('does not prevent deleting the entry', async () => {
    const { device } = await openWithoutFile()

    await pressControls('Delete', 'Delete')

    expect(listNoteRows(device)).toEqual([])
  })
})
