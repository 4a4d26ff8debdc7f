import { getAudioPath } from '../../tools/audioPaths'

/**
 * Resolves to a path of the recording's audio that stays valid while the receiving app reads it. A
 * file that awaits remuxing will be deleted, so it is copied to `shareDirectory`. Hold
 * `audioFileLock` from reading the recording's row until this resolves.
 */
export async function prepareShareableAudio(files, recording, shareDirectory) {
  const sourcePath = getAudioPath(files, recording.fileName)
  if (!recording.targetFormat) return sourcePath

  const copyPath = `${shareDirectory}/${recording.fileName}`
  await files.copyFile(sourcePath, copyPath)
  return copyPath
}
