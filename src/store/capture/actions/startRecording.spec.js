import { AppState, Platform } from 'react-native'

import { FIRST_FILE_STEM, advanceTime, launchPhone } from '../../../../test/durability/testPhone'
import { createWavFile } from '../../../../dev/device/audioBytes'
import { setPreferences } from '../../preferences'
import { dismissLowStorageWarning, startRecording, stopRecording } from '..'

let phone

beforeEach(async () => {
  AppState.currentState = 'active'
  phone = await launchPhone()
})

it.each([
  ['AAC', { fileName: `${FIRST_FILE_STEM}.aac`, format: 'AAC', targetFormat: null }],
  ['M4A', { fileName: `${FIRST_FILE_STEM}.aac`, format: 'AAC', targetFormat: 'M4A' }],
  ['WAV', { fileName: `${FIRST_FILE_STEM}.wav`, format: 'WAV', targetFormat: null }]
])('captures %s in a container that survives a kill', async (format, expectedFields) => {
  await phone.start(format)

  expect(phone.listRecordings()).toMatchObject([{ ...expectedFields, status: 'recording' }])
  expect(phone.device.microphone.capture.fileName).toBe(expectedFields.fileName)
})

it('reports the chosen format and the start time', async () => {
  const recordingId = await phone.start('M4A')

  expect(phone.getCapture()).toMatchObject({
    status: 'recording',
    recordingId,
    format: 'M4A',
    startedAt: '2027-01-16T02:14:09.000+00:00'
  })
})

it('runs the foreground service on Android only', async () => {
  await phone.start()

  const expectedTitle = Platform.OS === 'android' ? 'Recording noise' : undefined
  expect(phone.device.foregroundService?.title).toBe(expectedTitle)
})

it('runs the foreground service if the screen locks while the recorder starts', async () => {
  phone.faults.intercept(({ name, run }) => {
    if (name === 'recorder.startRecording') AppState.currentState = 'background'
    return run()
  })

  await phone.start()

  expect(Boolean(phone.device.foregroundService)).toBe(Platform.OS === 'android')
})

it('makes one recording for a double tap', async () => {
  phone.store.dispatch(startRecording())
  await phone.run(startRecording())

  expect(phone.listRecordings()).toHaveLength(1)
})

it('obeys a stop that is requested before the start has finished', async () => {
  phone.store.dispatch(startRecording())
  await phone.run(stopRecording())

  expect(phone.getCapture().status).toBe('idle')
  expect(phone.device.microphone.capture).toBeNull()
})

it('stops playback first', async () => {
  await phone.record('WAV')
  const { files, player } = phone.getServices()
  await player.play({ path: `${files.documentDirectory}/${FIRST_FILE_STEM}.wav`, positionMs: 0 })

  await phone.start()

  expect(phone.device.playback).toBeNull()
})

it('numbers a name that a file of any format already has', async () => {
  phone.writeFile(`${FIRST_FILE_STEM}.m4a`, createWavFile({ durationMs: 10 }))
  phone.writeFile(`${FIRST_FILE_STEM}_2.wav`, createWavFile({ durationMs: 10 }))

  await phone.start('AAC')

  expect(phone.device.microphone.capture.fileName).toBe(`${FIRST_FILE_STEM}_3.aac`)
})

it('records M4A directly on a phone that cannot write ADTS', async () => {
  phone.store.dispatch(setPreferences({ supportsAdts: false }))

  await phone.start('AAC')

  expect(phone.listRecordings()).toMatchObject([{ format: 'M4A', targetFormat: null }])
})

describe('without the microphone permission', () => {
  it('asks, and records if the user allows it', async () => {
    phone.device.microphone.permission = 'undetermined'
    await phone.start()
    expect(phone.getCapture().status).toBe('recording')
  })

  it('starts nothing if it is blocked', async () => {
    phone.device.microphone.permission = 'blocked'

    await phone.start()

    expect(phone.getCapture()).toMatchObject({ status: 'idle', microphonePermission: 'blocked' })
    expect(phone.listRecordings()).toEqual([])
  })
})

describe('with little free space', () => {
  it.each([
    ['M4A', 31],
    ['WAV', 5]
  ])('warns with the minutes left in %s instead of starting', async (format, minutesLeft) => {
    phone.device.disk.setFreeBytes(40_000_000)

    await phone.start(format)

    expect(phone.getCapture()).toMatchObject({
      status: 'idle',
      lowStorageWarning: { freeBytes: 40_000_000, minutesLeft }
    })
  })

  it('does not warn at 50 MB', async () => {
    phone.device.disk.setFreeBytes(50_000_000)
    await phone.start()
    expect(phone.getCapture().status).toBe('recording')
  })

  it('keeps recording if the user continues', async () => {
    phone.device.disk.setFreeBytes(20_000_000)
    await phone.start()

    await phone.run(startRecording({ ignoresLowStorage: true }))
    await advanceTime(11_000)

    expect(phone.getCapture()).toMatchObject({ status: 'recording', lowStorageWarning: null })
  })

  it('clears a dismissed warning', async () => {
    phone.device.disk.setFreeBytes(20_000_000)
    await phone.start()

    phone.store.dispatch(dismissLowStorageWarning())

    expect(phone.getCapture().lowStorageWarning).toBeNull()
  })

  it('refuses under 10 MB even if the user continues', async () => {
    phone.device.disk.setFreeBytes(9_000_000)

    await phone.run(startRecording({ ignoresLowStorage: true }))

    expect(phone.listRecordings()).toEqual([])
    expect(phone.getToast().text).toMatch('too full to record')
  })
})

describe('after a failure', () => {
  it('removes the row and reports the error if the recorder refuses', async () => {
    phone.device.microphone.isAvailable = false

    await phone.start()

    expect(phone.getCapture()).toMatchObject({
      status: 'idle',
      recorderError: 'recorderUnavailable'
    })
    expect(phone.listRecordings()).toEqual([])
    expect(phone.listFileNames()).toEqual([])
  })

  it('stops the foreground service if the recorder refuses', async () => {
    phone.device.microphone.isAvailable = false

    await phone.start()

    expect(phone.device.foregroundService).toBeNull()
  })

  it('says so if the row cannot be inserted', async () => {
    phone.faults.failCalls(({ name }) => name === 'db.execute')

    await phone.start()

    expect(phone.getToast().text).toBe('The recording did not start. Try again.')
    expect(phone.device.microphone.capture).toBeNull()
  })

  it('records and warns if the foreground service cannot start', async () => {
    phone.faults.failCalls(({ name }) => name === 'foregroundService.start')

    await phone.start()

    expect(phone.getCapture().status).toBe('recording')
    expect(phone.getToast().text).toMatch('Keep Earwitness open')
  })
})
