import { createWavFile } from '../../../../dev/device/audioBytes'
import { CACHE_DIRECTORY } from '../../../../dev/device/memoryDisk'
import { FIRST_FILE_STEM, advanceTime, launchPhone } from '../../../../test/durability/testPhone'
import { insertRecording } from '../../db/recordingsTable'
import { checkAudioFile, createRecordingRow, recoverRecordings } from '..'

const WAV_NAME = `${FIRST_FILE_STEM}.wav`
const OLD_WAV_NAME = 'noise_2026-07-10_00-30-00.wav'

let phone

beforeEach(async () => {
  phone = await launchPhone()
})

describe('reconciliation', () => {
  it('adds back a recording file that has no row, at the time in its name', async () => {
    phone.writeFile(OLD_WAV_NAME, createWavFile({ durationMs: 3000 }))

    await phone.launch()

    expect(phone.listRecordings()).toMatchObject([
      {
        status: 'interrupted',
        interruptionReason: 'foundFile',
        startedAt: '2026-07-10T00:30:00.000+01:00',
        localDate: '2026-07-10',
        durationMs: 3000,
        peakLevel: null
      }
    ])
    expect(phone.getToast().text).toMatch('added back to your diary')
  })

  it('dates a file by its modification time if its name is no valid date', async () => {
    phone.writeFile('noise_2026-13-45_00-30-00.wav', createWavFile({ durationMs: 3000 }))
    await phone.launch()
    expect(phone.listRecordings()).toMatchObject([{ localDate: '2027-01-16' }])
  })

  it('ignores other files', async () => {
    phone.writeFile('holiday.wav', createWavFile({ durationMs: 3000 }))

    await phone.launch()

    expect(phone.listRecordings()).toEqual([])
    expect(phone.listFileNames()).toEqual(['holiday.wav'])
  })

  it('clears the staging directory without adopting its files', async () => {
    const { disk } = phone.device
    disk.makeDirectory(`${CACHE_DIRECTORY}/remux`)
    disk.write(`${CACHE_DIRECTORY}/remux/${OLD_WAV_NAME}`, createWavFile({ durationMs: 3000 }))

    await phone.launch()

    expect(phone.listRecordings()).toEqual([])
    expect(disk.listFilePaths(CACHE_DIRECTORY)).toEqual([])
  })

  it('does not adopt a file while a restore holds the lock', async () => {
    phone.getServices().audioFileLock.runExclusive(() => new Promise(() => {}))
    phone.writeFile(OLD_WAV_NAME, createWavFile({ durationMs: 3000 }))

    await phone.run(recoverRecordings())

    expect(phone.listRecordings()).toEqual([])
  })

  it('marks a recording whose file is gone', async () => {
    await phone.record('WAV')
    phone.removeFile(WAV_NAME)

    await phone.launch()

    expect(phone.listRecordings()).toMatchObject([{ status: 'missingFile' }])
  })

  it('makes as many service calls for 200 recordings as for none', async () => {
    async function countCalls() {
      const interceptCall = jest.fn(call => call.run())
      phone.faults.intercept(interceptCall)
      await phone.run(recoverRecordings())
      return interceptCall.mock.calls.length
    }
    const emptyDiaryCount = await countCalls()
    for (let index = 0; index < 200; index++) {
      const fileName = `${FIRST_FILE_STEM}_${index + 2}.wav`
      const fields = { format: 'WAV', startedAt: '2027-01-16T02:14:09Z', status: 'saved' }
      const row = createRecordingRow({ ...fields, fileName, sha256: 'a' })
      await insertRecording(phone.getServices().db, row)
      phone.writeFile(fileName, new Uint8Array(1))
    }

    expect(await countCalls()).toBe(emptyDiaryCount)
  })
})

describe('checkAudioFile', () => {
  it.each([
    ['saved', () => phone.stop()],
    ['interrupted', () => phone.launch()]
  ])('returns a recording to %s when its file is found again', async (status, endRecording) => {
    const recordingId = await phone.start('WAV')
    await advanceTime(2000)
    await endRecording()
    const bytes = phone.readFile(WAV_NAME)

    phone.removeFile(WAV_NAME)
    await phone.run(checkAudioFile(recordingId))
    expect(phone.listRecordings()).toMatchObject([{ status: 'missingFile' }])

    phone.writeFile(WAV_NAME, bytes)
    await phone.run(checkAudioFile(recordingId))
    expect(phone.listRecordings()).toMatchObject([{ status }])
  })

  it('does not take a failed check for a missing file', async () => {
    const recordingId = await phone.record('WAV')
    phone.faults.failCalls(({ name }) => name === 'files.getSize')

    await phone.run(checkAudioFile(recordingId))

    expect(phone.listRecordings()).toMatchObject([{ status: 'saved' }])
  })
})
