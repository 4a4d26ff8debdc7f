// A remux keeps `targetFormat` set until only the M4A remains:
//
//   row                    files in the document directory
//   AAC, targetFormat M4A  the source, and possibly an M4A that the row does not refer to yet
//   M4A, targetFormat M4A  the verified M4A, and possibly the source
//   M4A, no targetFormat   the M4A
//
// In the first two states the row owns both names, and the file that it does not refer to is a
// redundant copy. So a kill at any step neither loses the audio nor duplicates the entry.
import { replaceExtension } from '../../tools/audioFormats'
import { getAudioPath } from '../../tools/audioPaths'
import { hasRecordingNamed } from '../db/recordingMaintenance'

export const getStagingDirectory = files => `${files.cacheDirectory}/remux`

export function getRedundantFileName({ fileName, format }) {
  return replaceExtension(fileName, format === 'AAC' ? 'M4A' : 'AAC')
}

/** Call it in `fileQueue`, with a row that has a `targetFormat`. */
export async function removeRedundantFile({ db, files }, recording) {
  const fileName = getRedundantFileName(recording)
  const hasOwnFile = (await files.getSize(getAudioPath(files, recording.fileName))) !== null
  if (hasOwnFile && !(await hasRecordingNamed(db, [fileName]))) {
    await files.remove(getAudioPath(files, fileName))
  }
}
