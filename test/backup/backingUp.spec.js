import { unzipSync } from 'fflate'

import { closeBackup, createBackup, saveBackup, shareBackup } from '../../src/store/backup'
import { selectPreferences } from '../../src/store/preferences'
import { selectVisibleToast } from '../../src/store/toasts'
import { readManifest } from './archiveEdits'
import {
  backUp,
  createArchive,
  createPhone,
  getBackupState,
  interceptStorage,
  launchPhone,
  listCachedFiles
} from './backupHarness'
import {
  buildDiary,
  buildNote,
  buildRecording,
  buildWrittenEntry,
  computeSha256
} from './diaryRows'

const getLastBackupAt = ({ store }) => selectPreferences(store.getState()).lastBackupAt

async function createReadyPhone() {
  const phone = await createPhone(buildDiary())
  await phone.store.dispatch(createBackup())
  return phone
}

describe('the archive', () => {
  it('has diary.json and the audio under its own names at its root', async () => {
    expect(Object.keys(unzipSync(await createArchive(buildDiary())))).toEqual([
      'diary.json',
      'noise_2025-01-06_01-00-00.m4a',
      'noise_2025-01-06_02-00-00.m4a',
      'noise_2025-01-06_03-00-00.m4a'
    ])
  })

  it('has the hash of a file whose row has none yet', async () => {
    const recording = buildRecording(0, { sha256: null })
    const { files } = readManifest(await createArchive({ recordings: [recording] }))
    expect(files[0].sha256).toBe(computeSha256(recording.audio))
  })

  it.each([500, 1001])('has each of %i rows once', async rowCount => {
    const notes = Array.from({ length: rowCount }, (_, index) => buildWrittenEntry(index))
    expect(readManifest(await createArchive({ notes })).notes).toEqual(notes)
  })

  it('leaves out the recording in progress and its note', async () => {
    const archive = await createArchive({
      recordings: [buildRecording(0, { status: 'recording' })],
      notes: [buildNote(0)]
    })
    expect(readManifest(archive)).toMatchObject({ recordings: [], notes: [], files: [] })
  })
})

describe('making a backup', () => {
  it('counts the recordings whose file is gone', async () => {
    const phone = await createPhone({ recordings: [buildRecording(0, { audio: null })] })
    await phone.store.dispatch(createBackup())
    expect(getBackupState(phone).file).toMatchObject({ entryCount: 1, missingAudioCount: 1 })
  })

  it('reports progress that only rises', async () => {
    const phone = await createPhone(buildDiary())
    const progressValues = []
    phone.store.subscribe(() => progressValues.push(getBackupState(phone).progress ?? 1))
    await phone.store.dispatch(createBackup())
    expect(new Set(progressValues).size).toBeGreaterThan(4)
    expect(progressValues).toEqual([...progressValues].sort())
  })

  it('refuses, before writing, when free space is short', async () => {
    const phone = await createPhone(buildDiary())
    phone.device.disk.setFreeBytes(1_000_000)
    await phone.store.dispatch(createBackup())
    expect(getBackupState(phone).error).toMatchObject({
      code: 'notEnoughSpace',
      details: { freeBytes: 1_000_000 }
    })
  })

  it.each(['files.appendBytes', 'archiver.zip'])(
    'cleans up if the disk fills at %s',
    async call => {
      const phone = await createPhone(
        buildDiary(),
        interceptStorage(name => name === call && phone.device.disk.setFreeBytes(10))
      )
      await phone.store.dispatch(createBackup())
      expect(getBackupState(phone).error.code).toBe('storageFull')
      expect(listCachedFiles(phone)).toEqual([])
    }
  )

  it.each(['files.computeSha256', 'archiver.zip'])('cleans up if cancelled at %s', async call => {
    const controller = new AbortController()
    const phone = await createPhone(
      buildDiary(),
      interceptStorage(name => name === call && controller.abort())
    )
    await phone.store.dispatch(createBackup({ signal: controller.signal }))
    expect(getBackupState(phone)).toEqual({ status: 'idle' })
    expect(listCachedFiles(phone)).toEqual([])
  })

  it('refuses a diary that a restore would refuse for its size', async () => {
    const phone = await createPhone()
    phone.device.database.execute(
      `WITH RECURSIVE numbers (id) AS (SELECT 0 UNION ALL SELECT id + 1 FROM numbers LIMIT 100001)
        INSERT INTO notes (id, noiseStart, createdAt, updatedAt, createdAtMs, searchText)
        SELECT id, '', '', '', 0, '' FROM numbers`
    )
    await phone.store.dispatch(createBackup())
    expect(getBackupState(phone).error.code).toBe('tooManyEntries')
  })

  it('fails if an audio file changes size while it is archived', async () => {
    const diary = buildDiary()
    const path = `/app/documents/${diary.recordings[0].fileName}`
    const phone = await createPhone(
      diary,
      interceptStorage(
        name => name === 'archiver.zip' && phone.device.disk.write(path, new Uint8Array(1))
      )
    )
    await phone.store.dispatch(createBackup())
    expect(getBackupState(phone).error.code).toBe('archiveError')
  })

  it('has its leftovers removed by the launch after a kill', async () => {
    const { device } = await createReadyPhone()
    device.killProcess()
    expect(listCachedFiles(await launchPhone(device))).toEqual([])
  })
})

describe('delivering a backup', () => {
  it('records the date of a saved backup', async () => {
    const phone = await createPhone(buildDiary())
    const { createdAt } = readManifest(await backUp(phone))
    expect(getLastBackupAt(phone)).toBe(createdAt)
  })

  it('keeps no copy of a saved backup', async () => {
    const phone = await createPhone(buildDiary())
    await backUp(phone)
    expect(listCachedFiles(phone)).toEqual([])
  })

  it.each([
    ['cancelled', 'ready'],
    ['failed', 'saveFailed']
  ])('can save again after a save that %s', async (saveDialogResult, status) => {
    const phone = await createReadyPhone()
    phone.device.saveDialogResult = saveDialogResult
    await phone.store.dispatch(saveBackup())
    expect([getBackupState(phone).status, getLastBackupAt(phone)]).toEqual([status, null])

    phone.device.saveDialogResult = 'saved'
    await phone.store.dispatch(saveBackup())
    expect(readManifest(phone.device.savedDocument.bytes).recordings).toHaveLength(3)
  })

  it('keeps a shared file for the receiving app to read', async () => {
    const { device, store } = await createReadyPhone()
    await store.dispatch(shareBackup())
    const [path] = device.shareRequests[0].paths
    expect(readManifest(device.disk.read(path)).recordings).toHaveLength(3)
  })

  it('does not say that a share was sent', async () => {
    const { store } = await createReadyPhone()
    await store.dispatch(shareBackup())
    expect(selectVisibleToast(store.getState())).toBeUndefined()
  })

  it('discards a file that is closed without being saved or shared', async () => {
    const phone = await createReadyPhone()
    await phone.store.dispatch(closeBackup())
    expect([listCachedFiles(phone), getLastBackupAt(phone)]).toEqual([[], null])
  })
})
