import { createHash } from 'node:crypto'
import { Platform } from 'react-native'

import {
  FIRST_FILE_STEM,
  FORMATS,
  advanceTime,
  launchPhone
} from '../../../../test/durability/testPhone'
import { selectPreferences } from '../../preferences'
import { stopRecording } from '..'

let phone

beforeEach(async () => {
  phone = await launchPhone()
})

it.each(FORMATS)('saves %s with its duration, peak, size and hash', async format => {
  phone.device.microphone.getDbfs = index => (index === 10 ? -20 : -50)

  await phone.record(format, 2000)

  const fileName = `${FIRST_FILE_STEM}.${format.toLowerCase()}`
  const bytes = phone.readFile(fileName)
  expect(phone.listRecordings()).toMatchObject([
    {
      status: 'saved',
      interruptionReason: null,
      fileName,
      format,
      durationMs: expect.closeTo(2000, -1),
      peakLevel: 100,
      peakAmplitudeDbfs: expect.closeTo(-20, 1),
      fileSizeBytes: bytes.length,
      sha256: createHash('sha256').update(bytes).digest('hex')
    }
  ])
})

it('offers to add a note', async () => {
  const entryId = await phone.record('WAV')

  expect(phone.getToast()).toMatchObject({
    text: 'Recording saved (00:02)',
    action: {
      labelKey: 'capture.addNote',
      screen: 'EntryDetail',
      params: { entryId, opensNote: true }
    }
  })
})

it('offers to open a recording that has a note', async () => {
  const entryId = await phone.start()
  await advanceTime(2000)
  await phone.addNote(entryId, 'Drums')

  await phone.stop()

  expect(phone.getToast().action).toEqual({
    labelKey: 'general.open',
    screen: 'EntryDetail',
    params: { entryId }
  })
})

it('saves once for a double tap', async () => {
  await phone.start()
  await advanceTime(2000)

  phone.store.dispatch(stopRecording())
  await phone.stop()

  expect(phone.listRecordings()).toMatchObject([{ status: 'saved' }])
})

it('saves a long AAC recording without waiting to read it', async () => {
  await phone.start('AAC')
  await advanceTime(60_000)
  phone.faults.intercept(call => (call.args[2] > 8 ? new Promise(() => {}) : call.run()))

  await phone.stop()

  expect(phone.listRecordings()).toMatchObject([{ status: 'saved', durationMs: 60_000 }])
})

if (Platform.OS === 'android') {
  it('saves when Stop is pressed in the notification', async () => {
    await phone.start()
    await advanceTime(2000)

    await phone.run(() => phone.device.foregroundService.pressStop())

    expect(phone.listRecordings()).toMatchObject([{ status: 'saved' }])
    expect(phone.device.foregroundService).toBeNull()
  })
}

describe('under 1 s', () => {
  it.each(FORMATS)('discards %s and says so', async format => {
    await phone.record(format, 900)

    expect(phone.listRecordings()).toEqual([])
    expect(phone.listFileNames()).toEqual([])
    expect(phone.getToast().text).toBe('Recordings under 1 second are not saved.')
  })

  it('keeps exactly 1 s', async () => {
    await phone.record('WAV', 1000)
    expect(phone.listRecordings()).toMatchObject([{ durationMs: 1000 }])
  })

  it('discards the invalid file of an encoder that was stopped at once', async () => {
    await phone.start('WAV')
    phone.writeFile(`${FIRST_FILE_STEM}.wav`, new Uint8Array(500))

    await phone.stop()

    expect(phone.listFileNames()).toEqual([])
  })

  it('keeps the note as a written entry', async () => {
    await phone.addNote(await phone.start(), 'One loud bang')

    await phone.stop()

    const notes = phone.listNotes()
    expect(notes).toMatchObject([
      {
        recordingId: null,
        description: 'One loud bang',
        noiseStart: '2027-01-16T02:14:09.000+00:00'
      }
    ])
    expect(phone.getToast().action.params).toEqual({ entryId: notes[0].id })
  })
})

it('keeps the audio and says so if the row cannot be updated', async () => {
  await phone.start('WAV')
  await advanceTime(2000)
  phone.faults.failCalls(({ name }) => name === 'db.execute')

  await phone.stop()

  expect(phone.listFileNames()).toEqual([`${FIRST_FILE_STEM}.wav`])
  expect(phone.getToast()).toMatchObject({ messageKey: 'capture.saveDelayed', isPersistent: true })
})

describe('on a phone that writes M4A when asked for ADTS', () => {
  beforeEach(async () => {
    phone.device.microphone.supportsAdts = false
    await phone.record('AAC')
  })

  it('withdraws the AAC format', () => {
    expect(selectPreferences(phone.store.getState())).toMatchObject({
      supportsAdts: false,
      lastFormat: 'M4A'
    })
  })

  it('gives the recording its true format and extension', () => {
    expect(phone.listRecordings()).toMatchObject([{ format: 'M4A', targetFormat: null }])
    expect(phone.listFileNames()).toEqual([`${FIRST_FILE_STEM}.m4a`])
  })
})
