import { AUDIO_FORMATS, replaceExtension } from '../../tools/audioFormats'
import { getAudioPath } from '../../tools/audioPaths'
import { createRecordingFileName } from '../../tools/recordingFileNames'
import { createRecordingStatistics } from '../../tools/recordingStatistics'
import { createTimestamp } from '../../tools/timestamps'
import { hasRecordingNamed } from '../db/recordingMaintenance'
import { createRecordingRow } from '../recordings'

/** Remuxing changes the extension, so a name is taken if it exists in any format. */
async function isFileNameTaken({ db, files }, fileName) {
  const fileNames = Object.keys(AUDIO_FORMATS).map(format => replaceExtension(fileName, format))
  const sizes = await Promise.all(fileNames.map(name => files.getSize(getAudioPath(files, name))))
  return sizes.some(sizeBytes => sizeBytes !== null) || hasRecordingNamed(db, fileNames)
}

async function findFreeFileName(services, { startedAt, format }) {
  for (let sequenceNumber = 1; ; sequenceNumber++) {
    const fileName = createRecordingFileName({ startedAt, format, sequenceNumber })
    if (!(await isFileNameTaken(services, fileName))) return fileName
  }
}

/** Resolves to the state of a recording that starts now. Writes nothing. */
export async function createSession(services, { chosenFormat, supportsAdts }) {
  // An M4A file that is cut short is unplayable, so it is captured as ADTS and remuxed afterwards.
  const needsRemux = chosenFormat === 'M4A' && supportsAdts
  const format = needsRemux ? 'AAC' : chosenFormat
  const startedAt = createTimestamp()
  const fileName = await findFreeFileName(services, { startedAt, format })
  const targetFormat = needsRemux ? 'M4A' : null

  return {
    recording: createRecordingRow({ fileName, format, targetFormat, startedAt }),
    statistics: createRecordingStatistics(),
    latestSample: null,
    // These three are positions in the audio, because Android stops timers in the background.
    lastCheckpointMs: 0,
    lastGrowthMs: 0,
    autoStopPositionMs: Infinity,
    lastSizeBytes: 0,
    isStopRequested: false
  }
}
