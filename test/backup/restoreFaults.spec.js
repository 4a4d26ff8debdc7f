import { applyRestore, discardRestore } from '../../src/store/backup'
import { startRecording, stopRecording } from '../../src/store/capture'
import { selectVisibleToast } from '../../src/store/toasts'
import { CodedError } from '../../src/tools/errors'
import {
  createArchive,
  createPhone,
  getRestoreState,
  interceptStorage,
  launchPhone,
  listCachedFiles,
  pickArchive,
  restoreArchive,
  snapshotDiary
} from './backupHarness'
import { buildDiary, buildNote, buildRecording, buildWrittenEntry } from './diaryRows'

// One recording takes a file name of the backup, and one needs its audio back.
const LOCAL_DIARY = {
  recordings: [
    buildRecording(0, { id: 'other', audio: new TextEncoder().encode('other audio') }),
    buildRecording(1, { audio: null })
  ],
  notes: [buildNote(9, { recordingId: 'other' })]
}

let archive
let expectedSnapshot
// The name of each storage call of a restore without faults, in order.
let restoreCalls

/** Resolves to a phone on which `onCall(name, callIndex)` precedes each later storage call. */
async function createInterceptedPhone(onCall) {
  let callIndex = null
  const phone = await createPhone(
    LOCAL_DIARY,
    interceptStorage(name => callIndex !== null && onCall(name, callIndex++))
  )
  callIndex = 0
  return phone
}

/** Resolves to the relaunched phone. The killed process never gets past the call. */
function killRestoreAt(killIndex) {
  return new Promise(resolve => {
    const phoneCreation = createInterceptedPhone(async (name, callIndex) => {
      if (callIndex < killIndex) return
      const { device } = await phoneCreation
      device.killProcess()
      resolve(launchPhone(device))
      await new Promise(() => {})
    })
    phoneCreation.then(phone => restoreArchive(phone, archive))
  })
}

function expectLocalDiaryWhole(phone) {
  const { recordings, notes, files } = snapshotDiary(phone)
  expect(recordings).toContainEqual(expect.objectContaining({ id: 'other', status: 'saved' }))
  expect(notes).toContainEqual(expect.objectContaining({ recordingId: 'other' }))
  expect(files[LOCAL_DIARY.recordings[0].fileName]).toBe('other audio')
}

beforeAll(async () => {
  archive = await createArchive(buildDiary())
  restoreCalls = []
  const phone = await createInterceptedPhone(name => restoreCalls.push(name))
  await restoreArchive(phone, archive)
  expectedSnapshot = snapshotDiary(phone)
})

describe('a restore that is cut short', () => {
  it('is completed by a retry after a kill at any step', async () => {
    expect(expectedSnapshot.recordings).toHaveLength(4)
    for (const killIndex of restoreCalls.keys()) {
      const phone = await killRestoreAt(killIndex)
      expectLocalDiaryWhole(phone)
      expect(listCachedFiles(phone)).toEqual([])
      await restoreArchive(phone, archive)
      expect({ killIndex, ...snapshotDiary(phone) }).toEqual({ killIndex, ...expectedSnapshot })
    }
  })

  it('is completed by a retry after a full disk at any step', async () => {
    for (const faultIndex of restoreCalls.keys()) {
      const phone = await createInterceptedPhone((name, callIndex) => {
        if (callIndex === faultIndex) throw new CodedError('storageFull', `No space in ${name}`)
      })
      await restoreArchive(phone, archive)
      expectLocalDiaryWhole(phone)
      await restoreArchive(phone, archive)
      expect({ faultIndex, ...snapshotDiary(phone) }).toEqual({ faultIndex, ...expectedSnapshot })
    }
  })

  it('changes nothing when the disk fills while unpacking', async () => {
    const phone = await createInterceptedPhone(
      name => name === 'archiver.extract' && phone.device.disk.setFreeBytes(10)
    )
    const before = snapshotDiary(phone)
    expect((await restoreArchive(phone, archive)).error.code).toBe('storageFull')
    expect([snapshotDiary(phone), listCachedFiles(phone)]).toEqual([before, []])
  })

  it('changes nothing when the last row cannot be written', async () => {
    const phone = await createInterceptedPhone((name, callIndex) => {
      if (callIndex === restoreCalls.lastIndexOf('transaction.execute')) {
        throw new CodedError('storageFull', 'No space for the row')
      }
    })
    const before = snapshotDiary(phone)
    expect((await restoreArchive(phone, archive)).error.code).toBe('storageFull')
    expect(snapshotDiary(phone)).toEqual(before)
  })

  it('changes nothing when the database cannot grow', async () => {
    const notes = Array.from({ length: 200 }, (_, index) => buildWrittenEntry(index))
    const largeArchive = await createArchive({ notes })
    const phone = await createPhone(LOCAL_DIARY)
    const before = snapshotDiary(phone)
    phone.device.database.execute('PRAGMA max_page_count = 1')
    expect((await restoreArchive(phone, largeArchive)).error.code).toBe('storageFull')
    expect(snapshotDiary(phone)).toEqual(before)
  })

  it('says that it is unfinished when a file cannot be moved', async () => {
    const phone = await createInterceptedPhone(name => {
      if (name === 'files.moveFile') throw new Error('Cannot rename')
    })
    expect((await restoreArchive(phone, archive)).error.code).toBe('unfinished')
  })

  it('is reported by the next launch', async () => {
    const { store } = await killRestoreAt(restoreCalls.indexOf('files.moveFile'))
    expect(selectVisibleToast(store.getState()).messageKey).toBe('backup.restore.interrupted')
  })
})

describe('a restore that the user leaves', () => {
  it('leaves no files when cancelled while checking', async () => {
    const controller = new AbortController()
    const phone = await createInterceptedPhone(
      name => name === 'files.computeSha256' && controller.abort()
    )
    await pickArchive(phone, archive, { signal: controller.signal })
    expect([getRestoreState(phone), listCachedFiles(phone)]).toEqual([{ status: 'idle' }, []])
  })

  it('leaves no files when discarded at the review', async () => {
    const phone = await createPhone()
    await phone.store.dispatch(discardRestore(await pickArchive(phone, archive)))
    expect([getRestoreState(phone), listCachedFiles(phone)]).toEqual([{ status: 'idle' }, []])
  })
})

describe('while recording', () => {
  it('a restore does not start', async () => {
    const phone = await createPhone()
    await phone.store.dispatch(startRecording())
    await pickArchive(phone, archive)
    await phone.store.dispatch(stopRecording())
    expect(getRestoreState(phone).error.code).toBe('recording')
  })

  it('a restore that was checked earlier is not applied', async () => {
    const phone = await createPhone()
    const stagedBackup = await pickArchive(phone, archive)
    await phone.store.dispatch(startRecording())
    await phone.store.dispatch(applyRestore(stagedBackup))
    await phone.store.dispatch(stopRecording())
    expect(getRestoreState(phone).error.code).toBe('recording')
    expect(snapshotDiary(phone).notes).toEqual([])
  })
})
