import { isValid, parseISO } from 'date-fns'

import { getAudioPath } from '../../../tools/audioPaths'
import { isRecordingFileName, parseRecordingFileName } from '../../../tools/recordingFileNames'
import { createTimestamp } from '../../../tools/timestamps'
import { hasRecordingNamed, listRecordingFiles } from '../../db/recordingMaintenance'
import { insertRecording } from '../../db/recordingsTable'
import { diaryChanged } from '../../diary'
import { createRecordingRow } from '../recordingRows'
import { getRedundantFileName } from '../remuxFiles'
import { updateFileStatus } from './checkAudioFile'

/** Inserts a row with status 'recording', which recovery then treats as any other. */
function adoptFile({ db, files, captureRuntime }, { name: fileName, modifiedAtMs }) {
  return captureRuntime.fileQueue(async () => {
    // The file may have been deleted, or given a row, since the directory was listed.
    if (await hasRecordingNamed(db, [fileName])) return
    if ((await files.getSize(getAudioPath(files, fileName))) === null) return

    const { wallClock, format } = parseRecordingFileName(fileName)
    const startDate = parseISO(wallClock)
    const startedAt = createTimestamp(isValid(startDate) ? startDate.getTime() : modifiedAtMs)
    await insertRecording(
      db,
      createRecordingRow({ fileName, format, startedAt, interruptionReason: 'foundFile' })
    )
  })
}

async function findMismatches({ db, files }) {
  const audioFiles = (await files.listDirectory(files.documentDirectory)).filter(
    file => !file.isDirectory
  )
  const rows = await listRecordingFiles(db)

  const presentNames = new Set(audioFiles.map(file => file.name))
  const ownedNames = new Set()
  for (const row of rows) {
    ownedNames.add(row.fileName)
    if (row.targetFormat && presentNames.has(row.fileName))
      ownedNames.add(getRedundantFileName(row))
  }
  return {
    staleRows: rows.filter(
      row => presentNames.has(row.fileName) === (row.status === 'missingFile')
    ),
    orphanFiles: audioFiles.filter(({ name }) => !ownedNames.has(name) && isRecordingFileName(name))
  }
}

/**
 * Compares the rows with the document directory. A diary that matches costs one listing and one
 * query. A mismatch that cannot be corrected is left for the next launch.
 */
export function reconcileFiles() {
  return (dispatch, getState, services) =>
    // Rows and files do not match during a restore, which holds this lock exclusively.
    services.audioFileLock.runShared(async () => {
      const { staleRows, orphanFiles } = await findMismatches(services)
      for (const { id } of staleRows) await updateFileStatus(services, id).catch(() => {})
      for (const file of orphanFiles) await adoptFile(services, file).catch(() => {})
      if (staleRows.length > 0) dispatch(diaryChanged())
    })
}
