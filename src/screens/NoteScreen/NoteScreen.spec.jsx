import { act, screen } from '@testing-library/react-native'
import { BackHandler } from 'react-native'

import {
  advanceTime,
  getControl,
  listNoteRows,
  pickDate,
  pressControls,
  renderApp,
  flushUpdates,
  typeText
} from '../../../test/support/renderApp'

const STARTED_AT = '2027-01-18T02:14:09.000+00:00'

/** Opens the Note sheet of a recording from 02:14:09 to 02:16:09. */
async function openRecordingNote(note) {
  const app = await renderApp({
    entries: [{ startedAt: STARTED_AT, recording: { durationMs: 120_000 }, note }]
  })
  await pressControls('Calendar', /02:14/, note ? 'Edit' : 'Add note')
  return app
}

describe('the times', () => {
  it('default to those of the recording', async () => {
    await openRecordingNote()

    expect(getControl('Noise started, Mon 18 Jan, 02:14')).toBeOnTheScreen()
    expect(getControl('Noise stopped, Mon 18 Jan, 02:16')).toBeOnTheScreen()
  })

  it('can be cleared', async () => {
    const { device } = await openRecordingNote({
      description: 'Bass',
      noiseEnd: '2027-01-18T04:00:00.000+00:00'
    })

    await pressControls('Clear stop time', 'Save')

    expect(listNoteRows(device)).toMatchObject([{ noiseEnd: null }])
  })

  it('refuse an end before the recording once the start is cleared', async () => {
    const { device } = await openRecordingNote()

    await pressControls('Clear start time')
    await pickDate(device, /^Noise stopped/, '2027-01-18T01:00Z')

    expect(screen.getByText(/cannot stop before/)).toBeOnTheScreen()
  })

  it('are compared by the minute', async () => {
    const { device } = await openRecordingNote()

    await pickDate(device, /^Noise stopped/, '2027-01-18T02:14:00Z')

    expect(screen.queryByText(/cannot stop before/)).toBeNull()
  })

  it('move the start back by 15 min or 1 h', async () => {
    await openRecordingNote()

    await pressControls('15 min earlier', '1 h earlier')

    expect(getControl('Noise started, Mon 18 Jan, 00:59')).toBeOnTheScreen()
  })

  it('refuse the future', async () => {
    const { device } = await openRecordingNote()

    await pickDate(device, /^Noise stopped/, '2027-01-18T20:45Z')
    await pressControls('Save')

    expect(screen.getByText(/That time is in the future/)).toBeOnTheScreen()
    expect(listNoteRows(device)).toEqual([])
  })

  it('stop being still going once an end is picked', async () => {
    const { device } = await openRecordingNote({ isOngoing: true })

    await pickDate(device, 'Noise stopped, Not yet', '2027-01-18T03:00Z')

    expect(getControl('Still going', 'checkbox')).not.toBeChecked()
  })

  it('follow the end of a recording in progress when untouched', async () => {
    await renderApp()
    await pressControls('Start recording', 'Add note', 'Dog', 'Save', 'Calendar')

    await advanceTime(61_000)
    await pressControls('Record', 'Stop recording', 'Open')

    expect(screen.getByText('20:30 to 20:31 · 1 min')).toBeOnTheScreen()
  })
})

describe('the choices', () => {
  it('allow one type', async () => {
    const { device } = await openRecordingNote()

    await pressControls('Music', 'Dog', 'Save')

    expect(listNoteRows(device)).toMatchObject([{ noiseType: 'dog' }])
  })

  it('allow several effects', async () => {
    const { device } = await openRecordingNote()

    await pressControls('Could not sleep', 'Woke me up', 'Save')

    expect(listNoteRows(device)).toMatchObject([{ effectTags: '["wokeMeUp","couldNotSleep"]' }])
  })

  it('repeat the last note in three taps, without its times or text', async () => {
    const choices = { noiseType: 'music', room: 'bedroom', loudness: 'louderThanTv' }
    const note = {
      ...choices,
      effectTags: ['wokeMeUp'],
      description: 'Bass',
      effect: 'Tired',
      noiseEnd: STARTED_AT
    }
    const { device } = await renderApp({ entries: [{ startedAt: STARTED_AT, note }] })
    await pressControls('Start recording')

    await pressControls('Add note', 'Same as last time', 'Save')

    expect(listNoteRows(device).find(row => row.recordingId)).toMatchObject({
      ...choices,
      effectTags: '["wokeMeUp"]',
      description: '',
      effect: '',
      noiseStart: null,
      noiseEnd: null
    })
  })
})

describe('the text', () => {
  it('saves at 2,000 characters', async () => {
    const { device } = await openRecordingNote()

    await typeText('Effect on me', 'a'.repeat(2000))
    await pressControls('Save')

    expect(listNoteRows(device)[0].effect).toHaveLength(2000)
  })

  it('is flagged with a counter above 2,000 characters, and is not cut', async () => {
    const { device } = await openRecordingNote()

    await typeText('Effect on me', 'a'.repeat(2001))
    await pressControls('Save')

    expect(screen.getByText('2001 / 2000')).toBeOnTheScreen()
    expect(screen.getByLabelText('Effect on me').props.value).toHaveLength(2001)
    expect(listNoteRows(device)).toEqual([])
  })

  it('counts an emoji as one character', async () => {
    await openRecordingNote()

    await typeText('Effect on me', '🐕'.repeat(2000))

    expect(screen.getByText('2000 / 2000')).toBeOnTheScreen()
    expect(screen.queryByText(/over the limit/)).toBeNull()
  })

  it('is shown as typed, whatever it contains', async () => {
    const text = `'); DROP TABLE notes; -- {{count}} $t(general.save) <b> 🐕`
    await openRecordingNote()

    await typeText('Description', text)
    await pressControls('Save')

    expect(screen.getByText(text)).toBeOnTheScreen()
  })
})

describe('saving', () => {
  it('removes a note that has become empty', async () => {
    const { device } = await openRecordingNote({ description: 'Bass', room: 'bedroom' })

    await typeText('Description', ' \n')
    await pressControls('Bedroom', 'Save')

    expect(listNoteRows(device)).toEqual([])
  })

  it('does not mark an untouched note as edited', async () => {
    const { device } = await openRecordingNote({ description: 'Bass' })

    await pressControls('Save')

    expect(listNoteRows(device)).toMatchObject([{ updatedAt: STARTED_AT }])
  })

  it('keeps the sheet and its text after a failure', async () => {
    const { device } = await openRecordingNote()
    device.database.execute('PRAGMA query_only = ON')

    await typeText('Description', 'Bass')
    await pressControls('Save')

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen()
    expect(screen.getByDisplayValue('Bass')).toBeOnTheScreen()
  })
})

describe('closing', () => {
  it('does not ask when nothing was edited', async () => {
    await openRecordingNote()

    await pressControls('Cancel')

    expect(screen.queryByLabelText('Description')).toBeNull()
  })

  it('keeps the edits after Keep editing', async () => {
    await openRecordingNote()
    await typeText('Description', 'Bass')

    await pressControls('Cancel', 'Keep editing')

    expect(screen.getByDisplayValue('Bass')).toBeOnTheScreen()
  })

  it('drops the edits after Discard', async () => {
    await openRecordingNote()
    await typeText('Description', 'Bass')

    await pressControls('Cancel', 'Discard', 'Add note')

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('')
  })

  it('asks on Android back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener').mockClear()
    await openRecordingNote()
    await typeText('Description', 'Bass')

    await act(async () => addListener.mock.calls.at(-1)[1]())

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })

  it('asks on the iOS swipe', async () => {
    await openRecordingNote()
    await typeText('Description', 'Bass')
    const [sheet] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true })

    await act(async () =>
      sheet.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } })
    )
    await flushUpdates()

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })
})
