import { createShareMessage, createShareSubject } from '../../../export/shareText'
import { getAudioPath } from '../../../tools/audioPaths'
import { getEntry } from '../../db/entriesView'
import { checkAudioFile } from '../../recordings'
import { showToast } from '../../toasts'
import { prepareShareableAudio } from '../shareableAudio'
import { createShareDirectory } from '../shareDirectories'
import { openShareSheet } from './openShareSheet'

/** Shares an entry's audio if `includesAudio`, and its note as the message if `includesNote`. */
export function shareEntry(entryId, { includesAudio, includesNote }) {
  return async (dispatch, getState, { audioFileLock, db, files, formatters }) => {
    async function prepareAudio(recording) {
      if ((await files.getSize(getAudioPath(files, recording.fileName))) === null) {
        throw new Error(`No audio file named ${recording.fileName}`)
      }
      return prepareShareableAudio(files, recording, await createShareDirectory(files))
    }

    try {
      const request = await audioFileLock.runShared(async () => {
        const entry = await getEntry(db, entryId)
        return {
          paths: includesAudio ? [await prepareAudio(entry.recording)] : [],
          subject: createShareSubject(entry, formatters),
          message: includesNote ? createShareMessage(entry, formatters) : undefined
        }
      })
      dispatch(openShareSheet(request))
    } catch {
      dispatch(showToast({ messageKey: 'general.shareFailed' }))
      if (includesAudio) await dispatch(checkAudioFile(entryId))
    }
  }
}
