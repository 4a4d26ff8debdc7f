import { createAdtsFile, createWavFile } from '../../../../dev/device/audioBytes'
import { joinBytes } from '../../../../test/durability/audioSources'
import {
  FIRST_FILE_STEM,
  FORMATS,
  advanceTime,
  launchPhone
} from '../../../../test/durability/testPhone'
import { HOUR_MS } from '../../../tools/timestamps'
import { startRecording } from '../../capture'
import { updateRecording } from '../../db/recordingsTable'
import { launchApp, selectLaunch } from '../../launch'
import { recoverRecordings } from '..'

const WAV_NAME = `${FIRST_FILE_STEM}.wav`

let phone

/** Leaves a new process that has not launched yet. Resolves to the id of the recording. */
async function killAfter(durationMs, format) {
  const recordingId = await phone.start(format)
  await advanceTime(durationMs)
  phone.restartProcess()
  return recordingId
}

beforeEach(async () => {
  phone = await launchPhone()
})

describe('after a kill', () => {
  it.each(FORMATS)('%s has the duration of its file and the checkpointed peak', async format => {
    await killAfter(7000, format)

    await phone.launch()

    expect(phone.listRecordings()).toMatchObject([
      {
        format,
        status: 'interrupted',
        interruptionReason: 'processKilled',
        durationMs: expect.closeTo(7000, -2),
        peakLevel: 60
      }
    ])
  })

  it('the peak is unknown before the first checkpoint', async () => {
    await killAfter(2000, 'WAV')
    await phone.launch()
    expect(phone.listRecordings()).toMatchObject([{ peakLevel: null, levelHistory: [] }])
  })

  it('a notice opens the recording', async () => {
    const entryId = await killAfter(2000, 'WAV')

    await phone.launch()

    expect(phone.getToast()).toMatchObject({
      text: 'Earwitness closed while recording. Your recording from Sat 16 Jan, 02:14 was saved.',
      isPersistent: true,
      action: { screen: 'EntryDetail', params: { entryId } }
    })
  })

  it('a long AAC file is measured exactly', async () => {
    await killAfter(64_000, 'AAC')
    await phone.launch()
    expect(phone.listRecordings()[0].durationMs).toBeCloseTo(64_000, -2)
  })

  it('an AAC file of over 2 h has the checkpointed duration', async () => {
    const recordingId = await phone.start('AAC')
    await advanceTime(2000)
    await updateRecording(phone.getServices().db, recordingId, { durationMs: 3 * HOUR_MS })

    await phone.launch()

    expect(phone.listRecordings()).toMatchObject([{ durationMs: 3 * HOUR_MS }])
  })

  it.each(FORMATS)('an empty %s recording is removed and its note is kept', async format => {
    await phone.addNote(await phone.start(format), 'Door slams')

    await phone.launch()

    expect(phone.listRecordings()).toEqual([])
    expect(phone.listFileNames()).toEqual([])
    expect(phone.listNotes()).toMatchObject([{ recordingId: null, description: 'Door slams' }])
  })

  it('a row whose file has vanished is kept as missing', async () => {
    await killAfter(6000, 'WAV')
    phone.removeFile(WAV_NAME)

    await phone.launch()

    expect(phone.listRecordings()).toMatchObject([{ status: 'missingFile', durationMs: 5000 }])
  })

  it('an unreadable file keeps its checkpoint, and is read at the next launch', async () => {
    await killAfter(7000, 'WAV')
    phone.faults.failCalls(({ name }) => name.startsWith('files.'))

    await phone.run(launchApp())
    expect(phone.listRecordings()).toMatchObject([{ status: 'interrupted', durationMs: 5000 }])

    await phone.launch()
    expect(phone.listRecordings()).toMatchObject([{ status: 'interrupted', durationMs: 7000 }])
  })

  it('a corrupt file is kept and does not stop the recovery of others', async () => {
    await killAfter(2000, 'WAV')
    phone.writeFile(WAV_NAME, new Uint8Array(5000).fill(9))
    phone.writeFile('noise_2027-01-17_10-00-00.wav', createWavFile({ durationMs: 3000 }))

    await phone.launch()

    expect(phone.listRecordings()).toMatchObject([
      { status: 'interrupted', fileSizeBytes: 5000 },
      { status: 'interrupted', durationMs: 3000 }
    ])
  })

  it('a large file that is damaged in its first second is not discarded as short', async () => {
    await killAfter(2000, 'AAC')
    const bytes = joinBytes(createAdtsFile({ durationMs: 500 }), new Uint8Array(100_000))
    phone.writeFile(`${FIRST_FILE_STEM}.aac`, bytes)

    await phone.launch()

    expect(phone.listFileNames()).toEqual([`${FIRST_FILE_STEM}.aac`])
  })

  it('the app is ready while recovery is still reading', async () => {
    await killAfter(2000, 'WAV')
    phone.faults.intercept(call =>
      call.name === 'files.readBytes' ? new Promise(() => {}) : call.run()
    )

    await phone.run(launchApp())

    expect(selectLaunch(phone.store.getState()).status).toBe('ready')
  })
})

describe('a recording in progress', () => {
  it('is left alone by a second launch in the same process', async () => {
    await phone.start()
    await advanceTime(2000)

    await phone.run(launchApp())

    expect(phone.listRecordings()).toMatchObject([{ status: 'recording' }])
  })

  it('is left alone if it starts at any service call of recovery', async () => {
    let hasStarted = true
    for (let callIndex = 0; hasStarted; callIndex++) {
      phone = await launchPhone()
      await killAfter(1500, 'M4A')
      await phone.getServices().db.open()
      hasStarted = false
      let callCount = 0
      phone.faults.intercept(call => {
        if (callCount++ === callIndex) {
          hasStarted = true
          phone.store.dispatch(startRecording())
        }
        return call.run()
      })

      await phone.run(recoverRecordings())

      const expectedStatuses = hasStarted ? ['interrupted', 'recording'] : ['interrupted']
      expect(phone.listRecordings().map(row => row.status)).toEqual(expectedStatuses)
    }
  })
})
