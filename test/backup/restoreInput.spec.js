import { strFromU8, strToU8, zipSync } from 'fflate'

import { i18n } from '../../src/i18n/i18n'
import { applyRestore } from '../../src/store/backup'
import {
  corruptZipEntry,
  editManifest,
  removeEntry,
  replaceEntry,
  rewriteArchive
} from './archiveEdits'
import {
  backUp,
  createPhone,
  getRestoreState,
  interceptStorage,
  listCachedFiles,
  pickArchive,
  restoreArchive,
  snapshotDiary
} from './backupHarness'
import { buildDiary, buildNote, buildRecording } from './diaryRows'

const DAMAGED_NAME = 'noise_2025-01-06_02-00-00.m4a'

let archive
let sourceSnapshot

beforeAll(async () => {
  const source = await createPhone(buildDiary())
  archive = await backUp(source)
  sourceSnapshot = snapshotDiary(source)
})

const prefixPaths = (entries, prefix) =>
  Object.fromEntries(Object.entries(entries).map(([path, bytes]) => [prefix + path, bytes]))

const editManifestText = editText =>
  rewriteArchive(archive, entries => ({
    ...entries,
    'diary.json': strToU8(editText(strFromU8(entries['diary.json'])))
  }))

function zipAsFinderDoes() {
  return rewriteArchive(archive, entries => ({
    ...prefixPaths(entries, 'Säkerhetskopia 2/'),
    'Säkerhetskopia 2/.DS_Store': strToU8('Bud1'),
    '__MACOSX/Säkerhetskopia 2/._diary.json': strToU8('resource fork')
  }))
}

function markEncrypted() {
  const bytes = archive.slice()
  bytes[Buffer.from(bytes).indexOf('PK\x01\x02') + 8] |= 1
  return bytes
}

describe('a backup that passed through a desktop', () => {
  it.each([
    ['zipped again by Finder', zipAsFinderDoes],
    [
      'with backslash separators',
      () => rewriteArchive(archive, entries => prefixPaths(entries, 'old\\'))
    ],
    ['with a BOM', () => editManifestText(text => `\uFEFF${text}`)],
    ['with CRLF', () => editManifestText(text => text.replaceAll('\n', '\r\n'))],
    [
      'with indented JSON',
      () => editManifestText(text => JSON.stringify(JSON.parse(text), null, 4))
    ]
  ])('restores the same %s', async (name, createBytes) => {
    const phone = await createPhone()
    await restoreArchive(phone, createBytes())
    expect(snapshotDiary(phone)).toEqual(sourceSnapshot)
  })
})

describe('a file that cannot be restored', () => {
  it.each([
    ['emptyFile', () => new Uint8Array(0)],
    ['notZip', () => strToU8('%PDF-1.7 A diary')],
    ['notBackup', () => zipSync({ 'photo.jpg': strToU8('photo') })],
    ['notBackup', () => zipSync({ 'diary.json': strToU8('{"entries": []}') })],
    ['truncated', () => archive.slice(0, -30)],
    ['encrypted', markEncrypted],
    ['newerVersion', () => editManifest(archive, manifest => (manifest.version = 2))],
    ['severalBackups', () => replaceEntry(archive, 'copy/diary.json', strToU8('{}'))],
    ['unsafePath', () => replaceEntry(archive, '../outside.txt', strToU8('text'))],
    ['unreadableManifest', () => corruptZipEntry(archive, 'diary.json')],
    ['unreadableManifest', () => editManifestText(text => text.slice(0, 200))],
    ['invalidRow', () => editManifest(archive, manifest => (manifest.notes[2].noiseStart = null))],
    [
      'invalidFileName',
      () => editManifest(archive, manifest => (manifest.recordings[0].fileName = '../diary.db'))
    ],
    [
      'tooManyEntries',
      () => editManifest(archive, manifest => (manifest.recordings = Array(100_000).fill(0)))
    ]
  ])('is refused as %s and leaves no trace', async (code, createBytes) => {
    const phone = await createPhone({ recordings: [buildRecording(9)], notes: [buildNote(9)] })
    const before = snapshotDiary(phone)
    expect(await restoreArchive(phone, createBytes())).toMatchObject({ error: { code } })
    expect(i18n.exists(`backup.restore.failed.${code}.message`)).toBe(true)
    expect(snapshotDiary(phone)).toEqual(before)
    expect(listCachedFiles(phone)).toEqual([])
  })

  it('is refused before unpacking when it exceeds the free space', async () => {
    const calls = []
    const phone = await createPhone(
      {},
      interceptStorage(name => calls.push(name))
    )
    phone.device.disk.setFreeBytes(21_000_000)
    const state = await restoreArchive(
      phone,
      replaceEntry(archive, DAMAGED_NAME, new Uint8Array(2e6))
    )
    expect(state.error.code).toBe('notEnoughSpace')
    expect(calls).not.toContain('archiver.extract')
  })
})

describe.each([
  ['is absent', () => removeEntry(archive, DAMAGED_NAME)],
  ['fails its CRC', () => corruptZipEntry(archive, DAMAGED_NAME)],
  ['has another hash', () => replaceEntry(archive, DAMAGED_NAME, strToU8('AUDIO OF RECORDING 1'))]
])('a backup with an audio file that %s', (name, createBytes) => {
  it('names the file before anything changes', async () => {
    const phone = await createPhone()
    await pickArchive(phone, createBytes())
    const { recordingsWithoutAudio } = getRestoreState(phone).review
    expect(recordingsWithoutAudio).toMatchObject([{ fileName: DAMAGED_NAME }])
    expect(snapshotDiary(phone).recordings).toEqual([])
  })

  it('restores the rest, with every note', async () => {
    const phone = await createPhone()
    await phone.store.dispatch(applyRestore(await pickArchive(phone, createBytes())))
    const { recordings, notes, files } = snapshotDiary(phone)
    expect(recordings.map(({ status }) => status)).toEqual(['saved', 'missingFile', 'saved'])
    expect(notes).toEqual(sourceSnapshot.notes)
    expect(files).toEqual({ ...sourceSnapshot.files, [DAMAGED_NAME]: undefined })
  })

  it('is completed by an intact copy', async () => {
    const phone = await createPhone()
    await restoreArchive(phone, createBytes())
    await restoreArchive(phone, archive)
    expect(snapshotDiary(phone)).toEqual(sourceSnapshot)
  })
})
