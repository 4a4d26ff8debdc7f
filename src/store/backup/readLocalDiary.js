import { getAudioPath } from '../../tools/audioPaths'
import { listNotes, listRecordingIdentities } from '../db/backupQueries'
import { listSettingRows } from '../db/settingsTable'

/** Resolves to the `local` argument of `planMerge`. */
export async function readLocalDiary(db, files, manifest) {
  const directoryEntries = await files.listDirectory(files.documentDirectory)
  const fileNames = new Set(directoryEntries.map(entry => entry.name))
  const recordings = await listRecordingIdentities(db)

  // A row has no hash until its file is final. Only one that no id matches needs it.
  const backupIds = new Set(manifest.recordings.map(recording => recording.id))
  for (const recording of recordings) {
    if (!recording.sha256 && !backupIds.has(recording.id) && fileNames.has(recording.fileName)) {
      recording.sha256 = await files.computeSha256(getAudioPath(files, recording.fileName))
    }
  }
  return { recordings, fileNames, notes: await listNotes(db), settings: await listSettingRows(db) }
}
