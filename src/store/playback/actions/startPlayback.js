import { getAudioPath } from '../../../tools/audioPaths'
import { getRecording } from '../../db/recordingsTable'
import { checkAudioFile } from '../../recordings'
import { showToast } from '../../toasts'

/**
 * Plays a recording from `positionMs`. Resolves to `{ seek(positionMs), stop() }`, or to null after
 * reporting a failure. `onEnd` fires when playback stops by itself. The caller must call `stop` in
 * either case, because until then remuxing cannot replace the file.
 */
export function startPlayback({ recordingId, positionMs, onProgress, onEnd }) {
  return async (dispatch, getState, { audioFileLock, db, files, player }) => {
    const cleanups = [
      await audioFileLock.acquireShared(),
      player.addProgressListener(event => onProgress(event.positionMs)),
      player.addEndListener(onEnd)
    ]
    const cleanUp = () => cleanups.forEach(cleanup => cleanup())
    const reportFailure = () => dispatch(showToast({ messageKey: 'detail.player.failed' }))

    try {
      const { fileName } = await getRecording(db, recordingId)
      await player.play({ path: getAudioPath(files, fileName), positionMs })
    } catch {
      cleanUp()
      reportFailure()
      await dispatch(checkAudioFile(recordingId))
      return null
    }
    return {
      seek: targetMs => player.seek(targetMs).catch(reportFailure),
      stop: () => player.stop().catch(reportFailure).finally(cleanUp)
    }
  }
}
