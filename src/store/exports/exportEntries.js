import { listEntries } from '../db/entriesView'

function inspectRecording(recording, sizesByFileName) {
  const { status, interruptionReason, fileName, fileSizeBytes } = recording
  return {
    ...recording,
    fileSizeBytes: sizesByFileName.get(fileName) ?? fileSizeBytes,
    isMissing: !sizesByFileName.has(fileName),
    isInterrupted: status === 'interrupted' || interruptionReason !== null
  }
}

/**
 * Resolves to the entries of `range`, with `isMissing` and `isInterrupted` on each recording. The
 * disk decides what is missing, because a row's status changes only when its recording is opened.
 */
export async function listExportEntries({ db, files }, range) {
  const entries = await listEntries(db, range)
  const listing = await files.listDirectory(files.documentDirectory)
  const sizesByFileName = new Map(listing.map(({ name, sizeBytes }) => [name, sizeBytes]))
  return entries.map(entry => ({
    ...entry,
    recording: entry.recording && inspectRecording(entry.recording, sizesByFileName)
  }))
}
