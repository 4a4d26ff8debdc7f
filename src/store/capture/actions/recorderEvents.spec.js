import { Platform } from 'react-native'

import { FORMATS, advanceTime, launchPhone } from '../../../../test/durability/testPhone'

let phone

async function interruptAfter(durationMs, format, reason) {
  await phone.start(format)
  await advanceTime(durationMs)
  await phone.run(() => phone.device.microphone.capture.interrupt(reason))
}

function expectInterruption(interruptionReason, durationMs) {
  const recordings = phone.listRecordings()
  expect(recordings).toMatchObject([
    { status: 'interrupted', interruptionReason, durationMs: expect.closeTo(durationMs, -2) }
  ])
  expect(phone.getToast()).toMatchObject({
    text: expect.stringMatching('is saved'),
    isPersistent: true,
    action: { params: { entryId: recordings[0].id } }
  })
  expect(phone.device.microphone.capture).toBeNull()
  expect(phone.device.foregroundService).toBeNull()
}

beforeEach(async () => {
  phone = await launchPhone()
})

it('stores the peak, duration and level history every 5 s', async () => {
  phone.device.microphone.getDbfs = index => (index === 70 ? -10 : -50)
  await phone.start()

  await advanceTime(14_900)

  const [recording] = phone.listRecordings()
  expect(recording).toMatchObject({ status: 'recording', durationMs: 10_000, peakLevel: 110 })
  expect(recording.levelHistory).toHaveLength(100)
})

it('keeps recording when checkpoints fail', async () => {
  await phone.start()
  phone.faults.failCalls(() => true)

  await advanceTime(40_000)

  expect(phone.getCapture().status).toBe('recording')
})

describe.each(FORMATS)('in %s', format => {
  if (Platform.OS === 'ios') {
    it('a call saves the recording', async () => {
      await interruptAfter(2000, format, 'call')
      expectInterruption('call', 2000)
    })
  } else {
    it('a call is recorded as silenced time, and the recording continues', async () => {
      await interruptAfter(2000, format, 'call')
      await advanceTime(4000)
      await phone.stop()

      expect(phone.listRecordings()).toMatchObject([{ status: 'saved', silencedMs: 4000 }])
    })

    it('a write error saves the audio that was written', async () => {
      await interruptAfter(7000, format, 'writeError')
      await advanceTime(35_000)
      expectInterruption('writeError', 7000)
    })
  }

  it('free space under 10 MB saves the recording at the next checkpoint', async () => {
    await phone.start(format)
    await advanceTime(6000)

    phone.device.disk.setFreeBytes(9_000_000)
    await advanceTime(5000)

    expect(phone.listRecordings()).toMatchObject([
      { interruptionReason: 'storageFull', durationMs: expect.closeTo(10_000, -2) }
    ])
  })

  it('a disk that fills completely keeps the audio that was written', async () => {
    await phone.start(format)
    await advanceTime(2000)
    phone.device.disk.setFreeBytes(0)
    await advanceTime(4000)

    phone.device.disk.setFreeBytes(100_000_000)
    await phone.launch()

    expect(phone.listRecordings()).toMatchObject([
      { interruptionReason: 'storageFull', durationMs: expect.closeTo(2000, -2) }
    ])
  })
})

it('saves a WAV recording whose microphone fails', async () => {
  await interruptAfter(2000, 'WAV', 'microphoneError')
  expectInterruption('microphoneError', 2000)
})

it('says that nothing was saved after an interruption in the first second', async () => {
  await interruptAfter(300, 'WAV', 'writeError')
  expect(phone.getToast()).toMatchObject({
    messageKey: 'capture.discarded.empty',
    isPersistent: true
  })
})

it('reports a silenced microphone from 3 s of digital silence until sound returns', async () => {
  phone.device.microphone.getDbfs = index => (index < 40 ? -160 : -50)
  await phone.start()
  const states = []

  for (const durationMs of [2900, 100, 1100]) {
    await advanceTime(durationMs)
    states.push(phone.getCapture().isSilenced)
  }

  expect(states).toEqual([false, true, false])
})
