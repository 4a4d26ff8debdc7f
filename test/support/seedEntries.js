import { upsertNote } from '../../src/store/db/notesTable'
import { insertRecording } from '../../src/store/db/recordingsTable'
import { getAudioPath } from '../../src/tools/audioPaths'

/** Stores entries from exportFixtures, with a file of zeros for each recording that is not missing. */
export async function seedEntries({ db, files }, device, entries) {
  for (const { recording, note } of entries) {
    if (recording) await insertRecording(db, recording)
    if (note) await upsertNote(db, note)
    if (recording && !recording.isMissing) {
      const path = getAudioPath(files, recording.fileName)
      device.disk.write(path, new Uint8Array(recording.fileSizeBytes))
    }
  }
}
