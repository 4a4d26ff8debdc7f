import { Platform } from 'react-native'

import { createFakeRecorder } from '../../dev/fakes/fakeRecorder'
import { createFiles } from '../../src/services/files'
import { createRecorder } from '../../src/services/recorder'
import { readAudioDurationMs } from '../../src/tools/audioDuration'
import { startMockProcess } from '../mocks/mockDevice'
import { createTestDevice } from '../support/testDevice'
import { describeContract } from './describeContract'

const FORMATS = ['WAV', 'AAC', 'M4A']
const isAndroid = Platform.OS === 'android'

const createAdapter = () => createRecorder(createFiles())
const getFileName = format => `noise.${format.toLowerCase()}`
const getPath = format => `/app/documents/${getFileName(format)}`
const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs)

let device, recorder, levels, interruptions

function observeRecorder(context) {
  device = context.device
  recorder = context.service
  levels = []
  interruptions = []
  recorder.addLevelListener(level => levels.push(level))
  recorder.addInterruptionListener(interruption => interruptions.push(interruption))
}

const startRecording = format => recorder.startRecording({ fileName: getFileName(format), format })

async function recordFor(format, durationMs) {
  await startRecording(format)
  await advanceTime(durationMs)
}

async function interruptCapture(reason) {
  device.microphone.capture.interrupt(reason)
  await advanceTime(0)
}

function readDurationMs(format) {
  return readAudioDurationMs({
    sizeBytes: device.disk.stat(getPath(format)).sizeBytes,
    readBytes: async (start, end) => device.disk.read(getPath(format), start, end)
  })
}

const expectAboutMs = durationMs => expect.closeTo(durationMs, -2)

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describeContract('recorder', { createFake: createFakeRecorder, createAdapter }, setUp => {
  beforeEach(() => observeRecorder(setUp()))

  it('meters without writing a file', async () => {
    await recorder.startMeter()
    await advanceTime(300)
    expect(levels).toHaveLength(3)
    expect(device.disk.listFilePaths('/app')).toEqual([])
  })

  it('runs one meter when it is started twice at once', async () => {
    await Promise.all([recorder.startMeter(), recorder.startMeter()])
    await advanceTime(100)
    expect(levels).toHaveLength(1)
  })

  it('frees the microphone when the meter is stopped before it has started', async () => {
    await Promise.all([recorder.startMeter(), recorder.stopMeter()])
    expect(device.microphone.capture).toBeNull()
  })

  it('rejects the meter without permission', async () => {
    device.microphone.permission = 'blocked'
    await expect(recorder.startMeter()).rejects.toMatchObject({ code: 'recorderUnavailable' })
  })

  it('leaves the meter running when no recording is there to stop', async () => {
    await recorder.startMeter()
    await recorder.stopRecording()
    await advanceTime(100)
    expect(levels).toHaveLength(1)
  })

  describe.each(FORMATS)('%s', format => {
    it('writes a file of the recorded duration', async () => {
      await recordFor(format, 2000)
      await recorder.stopRecording()
      expect(await readDurationMs(format)).toEqual(expectAboutMs(2000))
    })

    it('replaces the meter, and emits one level per 100 ms of audio', async () => {
      device.microphone.getDbfs = index => [-40, -160, -10][index]
      await recorder.startMeter()
      await recordFor(format, 300)

      expect(levels).toEqual([
        { dbfs: expect.closeTo(-40, 1), elapsedMs: 100 },
        { dbfs: -160, elapsedMs: 200 },
        { dbfs: expect.closeTo(-10, 1), elapsedMs: 300 }
      ])
    })

    it('keeps elapsedMs when the wall clock changes', async () => {
      await recordFor(format, 100)
      jest.setSystemTime(Date.now() - 3_600_000)
      await advanceTime(100)
      expect(levels.at(-1).elapsedMs).toBe(200)
    })

    it('emits no level after the call to stop', async () => {
      await recordFor(format, 200)
      const stopping = recorder.stopRecording()
      jest.advanceTimersByTime(200)
      await stopping
      expect(levels).toHaveLength(2)
    })

    it('stops before any audio has arrived', async () => {
      await startRecording(format)
      await recorder.stopRecording()
      expect(device.microphone.capture).toBeNull()
    })

    it('ignores the meter calls during a recording', async () => {
      await startRecording(format)
      await recorder.startMeter()
      await recorder.stopMeter()
      expect(device.microphone.capture.fileName).toBe(getFileName(format))
    })

    it('rejects a second recording', async () => {
      await startRecording(format)
      await expect(startRecording('WAV')).rejects.toMatchObject({ code: 'recorderBusy' })
    })

    it('starts after a start that failed', async () => {
      device.microphone.isAvailable = false
      await expect(startRecording(format)).rejects.toMatchObject({ code: 'recorderUnavailable' })

      device.microphone.isAvailable = true
      await recordFor(format, 100)
      expect(levels).toHaveLength(1)
    })
  })

  it.each(['WAV', 'AAC'])('leaves a readable %s file when the process is killed', async format => {
    await recordFor(format, 2000)
    device.killProcess()
    expect(await readDurationMs(format)).toEqual(expectAboutMs(2000))
  })

  it('leaves an unreadable M4A file when the process is killed', async () => {
    await recordFor('M4A', 2000)
    device.killProcess()
    await expect(readDurationMs('M4A')).rejects.toThrow()
  })

  it.each([true, false])(
    'starts AAC with the sync word if supportsAdts is %s',
    async supportsAdts => {
      device.microphone.supportsAdts = supportsAdts
      await recordFor('AAC', 200)
      expect(device.disk.read(getPath('AAC'))[0] === 0xff).toBe(supportsAdts)
    }
  )

  it('rejects a WAV recording on a full disk', async () => {
    device.disk.setFreeBytes(0)
    await expect(startRecording('WAV')).rejects.toMatchObject({ code: 'storageFull' })
  })

  it('reports a disk that fills during a WAV recording', async () => {
    device.disk.setFreeBytes(100_000)
    await recordFor('WAV', 2000)
    expect(interruptions).toEqual([{ reason: 'storageFull' }])
  })

  it.each(['writeError', 'microphoneError'])(
    'reports a %s during a WAV recording',
    async reason => {
      await recordFor('WAV', 200)
      await interruptCapture(reason)
      expect(interruptions).toEqual([{ reason }])
    }
  )

  it('stops and records again after an interruption', async () => {
    await recordFor('WAV', 200)
    await interruptCapture('writeError')
    await recorder.stopRecording()
    await recordFor('AAC', 100)
    expect(levels.map(level => level.elapsedMs)).toEqual([100, 200, 100])
  })
})

describe(`recorder adapter on ${Platform.OS}`, () => {
  beforeEach(() => {
    const newDevice = createTestDevice()
    startMockProcess(newDevice)
    observeRecorder({ device: newDevice, service: createAdapter() })
  })

  it(`measures the ${isAndroid ? 'peak' : 'RMS'} of PCM that arrives in uneven chunks`, async () => {
    const samples = new Int16Array(4410).fill(16384, 0, 441)
    const bytes = new Uint8Array(samples.buffer)
    device.microphone.getPcmBytes = index => [bytes.subarray(0, 333), bytes.subarray(333)][index]
    await recordFor('WAV', 200)

    const expectedDbfs = isAndroid ? -6.02 : -16.02
    expect(levels).toEqual([{ dbfs: expect.closeTo(expectedDbfs, 1), elapsedMs: 100 }])
  })

  if (isAndroid) {
    it.each(FORMATS)('records a call as digital silence in %s', async format => {
      await startRecording(format)
      await interruptCapture('call')
      await advanceTime(100)
      expect({ levels, interruptions }).toEqual({
        levels: [{ dbfs: -160, elapsedMs: 100 }],
        interruptions: []
      })
    })

    it('reports a recorder that fails during an AAC recording', async () => {
      await recordFor('AAC', 200)
      await interruptCapture('microphoneError')
      expect(interruptions).toEqual([{ reason: 'microphoneError' }])
    })

    it('reports nothing when the disk fills during an AAC recording', async () => {
      device.disk.setFreeBytes(10_000)
      await recordFor('AAC', 2000)
      expect(interruptions).toEqual([])
    })
  } else {
    it.each(FORMATS)('finishes the %s file and reports a call', async format => {
      await recordFor(format, 2000)
      await interruptCapture('call')
      expect(interruptions).toEqual([{ reason: 'call' }])
      expect(await readDurationMs(format)).toEqual(expectAboutMs(2000))
    })

    it('reports a disk that fills during an AAC recording', async () => {
      device.disk.setFreeBytes(10_000)
      await recordFor('AAC', 2000)
      expect(interruptions).toEqual([{ reason: 'storageFull' }])
    })
  }
})
