import { planMerge } from '../../../export/backup'
import { getAudioPath } from '../../../tools/audioPaths'
import { CodedError } from '../../../tools/errors'
import { enlargePageCache } from '../../db/backupQueries'
import { upsertNote } from '../../db/notesTable'
import { insertRecording, updateRecording } from '../../db/recordingsTable'
import { upsertSetting } from '../../db/settingsTable'
import { diaryChanged } from '../../diary'
import { selectPreferences, setPreferences } from '../../preferences'
import { resumePendingWork } from '../../recordings'
import { createFailedState, selectRestoreState, setRestoreState } from '../backupSlice'
import { throttleProgress } from '../progress'
import { readLocalDiary } from '../readLocalDiary'
import { getUnfinishedRestoreMarker, removeStagingPath } from '../staging'
import { throwIfCapturing } from './prepareRestore'

async function writeRows(db, plan, onStep) {
  const writeEach = async (rows, writeRow) => {
    for (const row of rows) {
      await writeRow(row)
      onStep()
    }
  }
  await writeEach(plan.addedRecordings, recording => insertRecording(db, recording))
  await writeEach(plan.repairedRecordings, ({ id, ...changes }) => updateRecording(db, id, changes))
  await writeEach(plan.notes, note => upsertNote(db, note))
  await writeEach(plan.settings, setting => upsertSetting(db, setting))
}

function createStepCounter(plan, onProgress) {
  const { addedRecordings, repairedRecordings, notes, settings, fileMoves } = plan
  const stepLists = [addedRecordings, repairedRecordings, notes, settings, fileMoves]
  const stepCount = stepLists.reduce((sum, steps) => sum + steps.length, 0)
  let completedCount = 0
  return () => onProgress(++completedCount / stepCount)
}

/**
 * All rows are committed before any file moves. Launch recovery adopts a file that has no row under
 * a new id, whereas a row that has no file is only shown as missing, and a retry repairs it.
 */
async function mergeBackup({ db, files }, { manifest, audioPaths }, onProgress) {
  const markerPath = getUnfinishedRestoreMarker(files)
  await files.makeDirectory(markerPath)
  await enlargePageCache(db)

  const { plan, onStep } = await db.runTransaction(async transaction => {
    const local = await readLocalDiary(transaction, files, manifest)
    const plan = planMerge(manifest, audioPaths, local)
    const onStep = createStepCounter(plan, onProgress)
    await writeRows(transaction, plan, onStep)
    return { plan, onStep }
  })

  try {
    for (const { sourceName, targetName } of plan.fileMoves) {
      await files.moveFile(audioPaths.get(sourceName), getAudioPath(files, targetName))
      onStep()
    }
  } catch (error) {
    throw new CodedError('unfinished', 'Some audio files were not moved', { cause: error })
  }
  await removeStagingPath(files, markerPath)
  return plan
}

/** If the backup holds the whole diary, it counts as this phone's last one. */
function adoptBackupDate(createdAt) {
  return (dispatch, getState) => {
    const { lastBackupAt } = selectPreferences(getState())
    if (lastBackupAt && Date.parse(lastBackupAt) >= Date.parse(createdAt)) return
    dispatch(setPreferences({ lastBackupAt: createdAt }))
  }
}

/** Merges the result of `prepareRestore` into the diary. The outcome is in `selectRestoreState`. */
export function applyRestore(stagedBackup) {
  return async (dispatch, getState, services) => {
    const { audioFileLock, files } = services
    if (selectRestoreState(getState()).status !== 'review') return

    const onProgress = throttleProgress(progress =>
      dispatch(setRestoreState({ status: 'applying', progress }))
    )
    onProgress(0)
    let finalState
    try {
      const plan = await audioFileLock.runExclusive(() => {
        throwIfCapturing(getState())
        return mergeBackup(services, stagedBackup, onProgress)
      })
      if (!plan.hasLocalOnlyEntries) dispatch(adoptBackupDate(stagedBackup.manifest.createdAt))
      const withoutAudioCount = plan.recordingsWithoutAudio.length
      finalState = { status: 'done', changes: plan.changes, withoutAudioCount }
    } catch (error) {
      finalState = createFailedState(error)
    }

    await removeStagingPath(files, stagedBackup.directory)
    dispatch(diaryChanged())
    dispatch(setRestoreState(finalState))
    await dispatch(resumePendingWork())
  }
}
