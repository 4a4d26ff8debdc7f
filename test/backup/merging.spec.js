import { createAdtsFile } from '../../dev/device/audioBytes'
import { selectPreferences } from '../../src/store/preferences'
import { resumePendingWork } from '../../src/store/recordings'
import { readManifest } from './archiveEdits'
import { createArchive, createPhone, restoreArchive, snapshotDiary } from './backupHarness'
import {
  EARLIER,
  LATER,
  buildDiary,
  buildNightHours,
  buildNote,
  buildRecording,
  buildWrittenEntry
} from './diaryRows'

const FILE_NAME = 'noise_2025-01-06_01-00-00.m4a'
const OTHER_AUDIO = new TextEncoder().encode('other audio')

async function mergeDiaries({ backup, local }) {
  const archive = await createArchive(backup)
  const phone = await createPhone(local)
  await phone.store.dispatch(resumePendingWork())
  const state = await restoreArchive(phone, archive)
  expect(state.status).toBe('done')
  return { ...snapshotDiary(phone), changes: state.changes, phone, archive }
}

const buildNotedDiary = noteFields => ({
  recordings: [buildRecording(0)],
  notes: [buildNote(0, noteFields)]
})

const buildPendingRecording = fields =>
  buildRecording(0, {
    format: 'AAC',
    targetFormat: 'M4A',
    sha256: null,
    audio: createAdtsFile({ durationMs: 5000 }),
    ...fields
  })

describe('merging recordings', () => {
  it('matches a recording with another id by its SHA-256', async () => {
    const { recordings, notes } = await mergeDiaries({
      backup: buildNotedDiary(),
      local: { recordings: [buildRecording(7, { audio: buildRecording(0).audio })] }
    })
    expect(recordings).toMatchObject([{ id: 'recording-7' }])
    expect(notes).toMatchObject([{ recordingId: 'recording-7', description: 'Note 0' }])
  })

  it('matches by SHA-256 when neither row has a hash yet', async () => {
    const { recordings } = await mergeDiaries({
      backup: { recordings: [buildRecording(0, { sha256: null })] },
      local: { recordings: [buildRecording(0, { id: 'adopted', sha256: null })] }
    })
    expect(recordings).toMatchObject([{ id: 'adopted' }])
  })

  it('keeps apart two recordings that have the same bytes', async () => {
    const recordings = [0, 1].map(index => buildRecording(index, { audio: OTHER_AUDIO }))
    const merged = await mergeDiaries({
      backup: { recordings },
      local: { recordings: [recordings[1]] }
    })
    expect(merged.recordings.map(({ id }) => id)).toEqual(['recording-0', 'recording-1'])
  })

  it('renames a recording whose file name belongs to another', async () => {
    const { files } = await mergeDiaries({
      backup: { recordings: [buildRecording(0)] },
      local: { recordings: [buildRecording(0, { id: 'other', audio: OTHER_AUDIO })] }
    })
    expect(files).toEqual({
      [FILE_NAME]: 'other audio',
      'noise_2025-01-06_01-00-00_2.m4a': 'audio of recording 0'
    })
  })

  it('does not give its audio to another recording whose file is missing', async () => {
    const { files } = await mergeDiaries({
      backup: { recordings: [buildRecording(0)] },
      local: { recordings: [buildRecording(0, { id: 'other', audio: null })] }
    })
    expect(Object.keys(files)).toEqual(['noise_2025-01-06_01-00-00_2.m4a'])
  })

  it('puts back the audio of a recording whose file is missing', async () => {
    const { recordings, files } = await mergeDiaries({
      backup: { recordings: [buildRecording(0)] },
      local: { recordings: [buildRecording(0, { audio: null })] }
    })
    expect(recordings).toMatchObject([{ status: 'saved' }])
    expect(files).toEqual({ [FILE_NAME]: 'audio of recording 0' })
  })

  it('remuxes a restored recording that was awaiting it', async () => {
    const { recordings } = await mergeDiaries({ backup: { recordings: [buildPendingRecording()] } })
    expect(recordings).toMatchObject([{ fileName: FILE_NAME, format: 'M4A', targetFormat: null }])
  })

  it.each(['recording-0', 'another-id'])('does not add AAC that is M4A here, as %s', async id => {
    const { recordings, files } = await mergeDiaries({
      backup: { recordings: [buildPendingRecording()] },
      local: { recordings: [buildPendingRecording({ id })] }
    })
    expect(recordings).toMatchObject([{ id, format: 'M4A' }])
    expect(Object.keys(files)).toEqual([FILE_NAME])
  })

  it('replaces a missing M4A with the AAC that it was made from', async () => {
    const { recordings, files } = await mergeDiaries({
      backup: { recordings: [buildPendingRecording()] },
      local: { recordings: [buildRecording(0, { audio: null })] }
    })
    expect(recordings).toMatchObject([{ status: 'saved', format: 'M4A' }])
    expect(Object.keys(files)).toEqual([FILE_NAME])
  })
})

describe('merging notes', () => {
  it.each([
    ['the backup', LATER, EARLIER, 'From the backup'],
    ['this phone', EARLIER, LATER, 'From this phone'],
    ['this phone, by instant', '2025-03-01T12:00:00.000+09:00', EARLIER, 'From this phone']
  ])('keeps the later edit when it is on %s', async (name, backupTime, localTime, description) => {
    const { notes } = await mergeDiaries({
      backup: buildNotedDiary({ description: 'From the backup', updatedAt: backupTime }),
      local: buildNotedDiary({ id: 'local', description: 'From this phone', updatedAt: localTime })
    })
    expect(notes).toMatchObject([{ id: 'local', description }])
  })

  it('matches written entries by id', async () => {
    const { notes } = await mergeDiaries({
      backup: { notes: [buildWrittenEntry(0, { description: 'Edited', updatedAt: LATER })] },
      local: { notes: [buildWrittenEntry(0), buildWrittenEntry(1)] }
    })
    expect(notes.map(note => note.description)).toEqual(['Edited', 'Note 1'])
  })

  it('gives a written entry back to the recording that it lost', async () => {
    const { notes } = await mergeDiaries({
      backup: buildNotedDiary(),
      local: { notes: [buildWrittenEntry(0, { description: 'Edited', updatedAt: LATER })] }
    })
    expect(notes).toMatchObject([{ recordingId: 'recording-0', description: 'Edited' }])
  })

  it('keeps a note attached when the backup has it as a written entry', async () => {
    const { notes } = await mergeDiaries({
      backup: { notes: [buildWrittenEntry(0, { description: 'Edited', updatedAt: LATER })] },
      local: buildNotedDiary()
    })
    expect(notes).toMatchObject([{ recordingId: 'recording-0', description: 'Edited' }])
  })

  it('keeps a written entry apart when its former recording has a new note', async () => {
    const { notes } = await mergeDiaries({
      backup: buildNotedDiary({ description: 'Edited', updatedAt: LATER }),
      local: {
        recordings: [buildRecording(0)],
        notes: [buildWrittenEntry(0), buildNote(1, { recordingId: 'recording-0' })]
      }
    })
    expect(notes).toMatchObject([
      { recordingId: null, description: 'Edited' },
      { recordingId: 'recording-0', description: 'Note 1' }
    ])
  })
})

describe('merging settings', () => {
  it.each([
    [LATER, EARLIER, 21],
    [EARLIER, LATER, 23]
  ])('keeps the later of %s and %s', async (backupTime, localTime, expectedHour) => {
    const { settings } = await mergeDiaries({
      backup: { settings: [buildNightHours(21, backupTime)] },
      local: { settings: [buildNightHours(23, localTime)] }
    })
    expect(JSON.parse(settings[0].value).nightStartHour).toBe(expectedHour)
  })
})

describe('after a merge', () => {
  const getLastBackupAt = ({ store }) => selectPreferences(store.getState()).lastBackupAt

  it('reports each kind of change', async () => {
    const { changes } = await mergeDiaries({
      backup: buildDiary(),
      local: { recordings: [buildRecording(0, { audio: null })] }
    })
    expect(changes).toEqual({
      addedEntryCount: 3,
      repairedRecordingCount: 1,
      updatedNoteCount: 1,
      settingKeys: ['nightHours']
    })
  })

  it('counts a backup of the whole diary as the last backup', async () => {
    const { phone, archive } = await mergeDiaries({ backup: buildDiary() })
    expect(getLastBackupAt(phone)).toBe(readManifest(archive).createdAt)
  })

  it('does not count a backup that lacks an entry of this phone', async () => {
    const { phone } = await mergeDiaries({
      backup: buildDiary(),
      local: { notes: [buildWrittenEntry(9)] }
    })
    expect(getLastBackupAt(phone)).toBeNull()
  })
})
