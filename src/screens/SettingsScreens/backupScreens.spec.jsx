import { act, screen } from '@testing-library/react-native'

import { readManifest, removeEntry } from '../../../test/backup/archiveEdits'
import { createArchive, insertDiary, listCachedFiles } from '../../../test/backup/backupHarness'
import { buildDiary, buildRecording, buildWrittenEntry } from '../../../test/backup/diaryRows'
import {
  advanceTime,
  getControl,
  pressControls,
  renderApp,
  flushUpdates
} from '../../../test/support/renderApp'
import { diaryChanged } from '../../store/diary'
import { createTimestamp } from '../../tools/timestamps'

const REMINDER = /not in a backup/

let archive

beforeAll(async () => {
  archive = await createArchive(buildDiary())
})

async function addToDiary(app, diary) {
  await insertDiary(app, diary)
  act(() => {
    app.store.dispatch(diaryChanged())
  })
  await flushUpdates()
}

/** Adds one recording and `count - 1` written entries, all made now. */
async function addNewEntries(app, count, firstIndex = 0) {
  await advanceTime(1000)
  const now = createTimestamp()
  await addToDiary(app, {
    recordings: [buildRecording(firstIndex, { startedAt: now })],
    notes: Array.from({ length: count - 1 }, (_, index) =>
      buildWrittenEntry(firstIndex + index, { createdAt: now })
    )
  })
}

async function openCalendarWithEntries(count) {
  const app = await renderApp()
  await pressControls('Calendar')
  await addNewEntries(app, count)
  return app
}

async function chooseFile(bytes) {
  const app = await renderApp()
  app.device.pickedDocument = { name: 'backup.zip', bytes }
  await pressControls('Settings', /^Restore/, 'Choose a backup file')
  return app
}

describe('Back up', () => {
  it('saves the diary and shows the date', async () => {
    const app = await renderApp()
    await addToDiary(app, buildDiary())
    await pressControls('Settings', /^Back up/, 'Save to files')
    expect(readManifest(app.device.savedDocument.bytes).recordings).toHaveLength(3)
    expect(screen.getByText('Last made on 18 Jan 2027 at 20:30')).toBeOnTheScreen()
  })

  it('can be cancelled', async () => {
    const app = await renderApp()
    await addToDiary(app, buildDiary())
    const { computeSha256 } = app.services.files
    app.services.files.computeSha256 = async path => {
      await new Promise(resolve => setTimeout(resolve, 1000))
      return computeSha256(path)
    }
    await pressControls('Settings', /^Back up/, 'Cancel')
    await advanceTime(5000)
    expect(screen.queryByText(/Backing up|Your backup is ready/)).toBeNull()
  })

  it('says how much space it needs', async () => {
    const { device } = await renderApp()
    device.disk.setFreeBytes(12_000_000)
    await pressControls('Settings', /^Back up/)
    expect(screen.getByText(/needs 20\.0 MB .* has 12\.0 MB/)).toBeOnTheScreen()
  })
})

describe('the backup reminder', () => {
  it('is absent for 9 entries', async () => {
    await openCalendarWithEntries(9)
    expect(screen.queryByText(REMINDER)).toBeNull()
  })

  it('appears for 10 entries', async () => {
    await openCalendarWithEntries(10)
    expect(screen.getByText('10 entries are not in a backup')).toBeOnTheScreen()
  })

  it('stops counting at 100 entries', async () => {
    await openCalendarWithEntries(120)
    expect(screen.getByText('100+ entries are not in a backup')).toBeOnTheScreen()
  })

  it('starts a backup, and is gone once that is saved', async () => {
    await openCalendarWithEntries(10)
    await pressControls('Back up', 'Save to files', 'Back')
    expect(getControl('Export diary')).toBeOnTheScreen()
    expect(screen.queryByText(REMINDER)).toBeNull()
  })

  it('stays dismissed for 9 more entries', async () => {
    const app = await openCalendarWithEntries(10)
    await pressControls('Dismiss backup reminder')
    await addNewEntries(app, 9, 10)
    expect(screen.queryByText(REMINDER)).toBeNull()
  })

  it('returns after 10 more entries, with the full count', async () => {
    const app = await openCalendarWithEntries(10)
    await pressControls('Dismiss backup reminder')
    await addNewEntries(app, 10, 10)
    expect(screen.getByText('20 entries are not in a backup')).toBeOnTheScreen()
  })
})

describe('Restore', () => {
  it('shows what the file holds', async () => {
    await chooseFile(archive)
    expect(screen.getByText('3 recordings and 1 written entry')).toBeOnTheScreen()
  })

  it('adds the entries once confirmed', async () => {
    const { device } = await chooseFile(archive)
    await pressControls('Restore')
    expect(screen.getByText('Your diary is restored')).toBeOnTheScreen()
    expect(device.database.execute('SELECT id FROM diaryEntries').rows).toHaveLength(4)
  })

  it('has nothing to do the second time', async () => {
    await chooseFile(archive)
    await pressControls('Restore', 'Back', /^Restore/, 'Choose a backup file')
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen()
  })

  it('discards the unpacked files when the user goes back', async () => {
    const app = await chooseFile(archive)
    await pressControls('Back')
    expect(listCachedFiles(app)).toEqual([])
  })

  it('names missing audio and offers to restore the rest', async () => {
    await chooseFile(removeEntry(archive, 'noise_2025-01-06_02-00-00.m4a'))
    expect(screen.getByText('Mon 6 Jan 2025, 02:00')).toBeOnTheScreen()
    expect(getControl('Restore the rest')).toBeEnabled()
  })

  it('names the cause of a refusal', async () => {
    await chooseFile(archive.slice(0, 500))
    expect(screen.getByText('This file is cut short')).toBeOnTheScreen()
  })

  it('is unavailable while recording', async () => {
    await renderApp()
    await pressControls('Start recording', 'Settings')
    expect(getControl(/^Restore/)).toBeDisabled()
  })
})
