import { createRecordingFileName, parseRecordingFileName } from '../../tools/recordingFileNames'
import { listClaimedFileNames, matchRecordings } from './matchRecordings'

/** Returns a function that gives a recording its own file name or, if that is taken, a new one. */
function createFileNameAllocator(backupRecordings, local) {
  const localNames = new Set([
    ...local.fileNames,
    ...local.recordings.flatMap(listClaimedFileNames)
  ])
  const takenNames = new Set([...localNames, ...backupRecordings.flatMap(listClaimedFileNames)])

  return function allocateFileName(recording, localRecording) {
    if (localRecording?.format === recording.format) return localRecording.fileName
    const ownNames = localRecording ? listClaimedFileNames(localRecording) : []
    const isAvailable = name => !localNames.has(name) || ownNames.includes(name)
    if (
      listClaimedFileNames(recording).every(isAvailable) &&
      !local.fileNames.has(recording.fileName)
    ) {
      return recording.fileName
    }

    const { wallClock, format } = parseRecordingFileName(recording.fileName)
    for (let sequenceNumber = 2; ; sequenceNumber++) {
      const fileName = createRecordingFileName({ startedAt: wallClock, format, sequenceNumber })
      const claimedNames = listClaimedFileNames({ ...recording, fileName })
      if (claimedNames.some(name => takenNames.has(name))) continue
      claimedNames.forEach(name => takenNames.add(name))
      return fileName
    }
  }
}

/**
 * A recording that is not here is added. One that is here without its file is repaired: it takes
 * the backup's row and audio, under its local id. One that is here with its file is left alone.
 */
export function planRecordings(manifest, intactFileNames, local) {
  const fileHashes = new Map(manifest.files.map(file => [file.fileName, file.sha256]))
  const matches = matchRecordings(
    manifest.recordings.map(recording => ({
      ...recording,
      sha256: recording.sha256 ?? fileHashes.get(recording.fileName) ?? null
    })),
    local.recordings
  )
  const allocateFileName = createFileNameAllocator(manifest.recordings, local)
  const plan = {
    addedRecordings: [],
    repairedRecordings: [],
    fileMoves: [],
    recordingsWithoutAudio: [],
    localIds: new Map()
  }

  for (const recording of manifest.recordings) {
    const localRecording = matches.get(recording.id)
    const id = localRecording?.id ?? recording.id
    plan.localIds.set(recording.id, id)
    if (localRecording && local.fileNames.has(localRecording.fileName)) continue

    if (intactFileNames.has(recording.fileName)) {
      const fileName = allocateFileName(recording, localRecording)
      const rows = localRecording ? plan.repairedRecordings : plan.addedRecordings
      rows.push({ ...recording, id, fileName })
      plan.fileMoves.push({ sourceName: recording.fileName, targetName: fileName })
      continue
    }

    plan.recordingsWithoutAudio.push(recording)
    if (!localRecording) {
      const fileName = allocateFileName(recording)
      plan.addedRecordings.push({ ...recording, fileName, status: 'missingFile' })
    }
  }
  return plan
}
