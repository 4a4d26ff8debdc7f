import { CACHE_DIRECTORY } from '../../../../dev/device/memoryDisk'
import { FIRST_FILE_STEM, advanceTime, launchPhone } from '../../../../test/durability/testPhone'
import { HOUR_MS } from '../../../tools/timestamps'
import { insertRecording, updateRecording } from '../../db/recordingsTable'
import { createRecordingRow, deleteEntry, resumePendingWork, selectRemuxProgress } from '..'

const SOURCE_NAME = `${FIRST_FILE_STEM}.aac`
const RESULT_NAME = `${FIRST_FILE_STEM}.m4a`

let phone
let recordingId

function expectKeptAsAac(explanation) {
  expect(phone.listRecordings()[0]).toMatchObject({
    format: 'AAC',
    targetFormat: null,
    sha256: expect.any(String)
  })
  expect(phone.listFileNames()).toContain(SOURCE_NAME)
  expect(phone.device.disk.listFilePaths(CACHE_DIRECTORY)).toEqual([])
  expect(phone.getToast().text).toMatch(explanation)
}

beforeEach(async () => {
  phone = await launchPhone()
  recordingId = await phone.start('M4A')
  await advanceTime(3000)
})

it('leaves only the M4A', async () => {
  await phone.stop()

  expect(phone.listRecordings()).toMatchObject([{ format: 'M4A', targetFormat: null }])
  expect(phone.device.disk.listFilePaths('/app')).toEqual([`/app/documents/${RESULT_NAME}`])
})

it('reports progress from 0 to 1, and then null', async () => {
  const values = []
  phone.store.subscribe(() => {
    const progress = selectRemuxProgress(phone.store.getState(), recordingId)
    if (progress !== values.at(-1)) values.push(progress)
  })

  await phone.stop()

  expect(values).toEqual([null, ...Array.from({ length: 101 }, (_, index) => index / 100), null])
})

it('resumes at the next launch after a failed write', async () => {
  phone.faults.failCalls(({ name }) => name === 'files.appendBytes')
  await phone.stop()
  expect(phone.listRecordings()).toMatchObject([{ format: 'AAC', targetFormat: 'M4A' }])

  await phone.launch()
  expect(phone.listFileNames()).toEqual([RESULT_NAME])
})

describe('while the audio is in use', () => {
  let releaseLock

  beforeEach(async () => {
    releaseLock = await phone.getServices().audioFileLock.acquireShared()
    await phone.stop()
  })

  it('keeps the source until it is released', async () => {
    expect(phone.listFileNames()).toEqual([SOURCE_NAME])
    await phone.run(releaseLock)
    expect(phone.listFileNames()).toEqual([RESULT_NAME])
  })

  it('does not delay another recording', async () => {
    await phone.record('WAV')
    expect(phone.listRecordings()).toMatchObject([{ status: 'saved' }, { status: 'saved' }])
  })

  it('does not delay a delete, or bring the recording back', async () => {
    expect(await phone.run(deleteEntry(recordingId))).toBe(true)
    await phone.run(releaseLock)
    expect(phone.device.disk.listFilePaths('/app')).toEqual([])
  })
})

describe('the recording stays AAC', () => {
  it('without space for a copy', async () => {
    phone.device.disk.setFreeBytes(10_010_000)
    await phone.stop()
    expectKeptAsAac('no space')
  })

  it('if the disk fills during the remux', async () => {
    phone.faults.failCalls(({ name }) => name === 'files.appendBytes', 'storageFull')
    await phone.stop()
    expectKeptAsAac('no space')
  })

  it('over 2 h', async () => {
    await updateRecording(phone.getServices().db, recordingId, { durationMs: 3 * HOUR_MS })
    await phone.launch()
    expectKeptAsAac('over 2 hours')
  })

  it('if the result does not read back', async () => {
    phone.faults.intercept(call => {
      if (call.name === 'files.appendBytes') call.args[1] = call.args[1].slice(0, 20_000)
      return call.run()
    })
    await phone.stop()
    expectKeptAsAac('could not be converted')
  })

  it('if another recording has the name of the result', async () => {
    const fields = { fileName: RESULT_NAME, format: 'M4A', status: 'saved', sha256: 'a' }
    const row = createRecordingRow({ ...fields, startedAt: '2027-01-16T02:14:09-05:00' })
    await insertRecording(phone.getServices().db, row)
    phone.writeFile(RESULT_NAME, Uint8Array.of(1, 2, 3))

    await phone.stop()

    expectKeptAsAac('could not be converted')
    expect([...phone.readFile(RESULT_NAME)]).toEqual([1, 2, 3])
  })
})

it('leaves nothing behind if the recording is deleted at any service call of a remux', async () => {
  let wasDeleted = true
  for (let callIndex = 0; wasDeleted; callIndex++) {
    phone = await launchPhone()
    phone.faults.failCalls(({ name }) => name === 'files.appendBytes')
    recordingId = await phone.record('M4A')
    wasDeleted = false
    let callCount = 0
    phone.faults.intercept(call => {
      if (callCount++ === callIndex) {
        wasDeleted = true
        phone.store.dispatch(deleteEntry(recordingId))
      }
      return call.run()
    })

    await phone.run(resumePendingWork())

    expect(phone.device.disk.listFilePaths('/app')).toHaveLength(wasDeleted ? 0 : 1)
    expect(phone.listRecordings()).toHaveLength(wasDeleted ? 0 : 1)
    expect(phone.getToast().messageKey).toBe('capture.saved')
  }
})
