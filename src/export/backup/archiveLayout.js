import { CodedError } from '../../tools/errors'
import { isRecordingFileName } from '../../tools/recordingFileNames'
import { checkEntryCount, checkManifestSize } from './limits'
import { MANIFEST_FILE_NAME } from './manifest'

// "PK\x03\x04", the signature of an archive's first local file header.
export const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04]

const splitPath = path => path.split(/[/\\]/)

function findManifestEntry(entries) {
  const [entry, otherEntry] = entries.filter(({ path }) => {
    const segments = splitPath(path)
    return segments.at(-1) === MANIFEST_FILE_NAME && !segments.includes('__MACOSX')
  })
  if (!entry) throw new CodedError('notBackup', `The archive has no ${MANIFEST_FILE_NAME}`)
  if (otherEntry) {
    throw new CodedError('severalBackups', `The archive has ${entry.path} and ${otherEntry.path}`)
  }
  return entry
}

/**
 * Finds the backup among `entries`, the result of `archiver.listEntries`. A desktop that zips it
 * again adds an enclosing directory and files of its own, so the backup is wherever diary.json is.
 *
 * Returns `{ manifestEntry, audioEntryPaths, unpackedBytes }`, where `audioEntryPaths` maps a file
 * name to its path in the archive. Throws a CodedError if the archive must not be unpacked.
 */
export function locateBackup(entries) {
  const manifestEntry = findManifestEntry(entries)
  if (entries.some(entry => entry.isEncrypted)) {
    throw new CodedError('encrypted', 'The archive has encrypted entries')
  }
  const unsafeEntry = entries.find(entry => splitPath(entry.path).includes('..'))
  if (unsafeEntry) throw new CodedError('unsafePath', `${unsafeEntry.path} leaves the archive`)

  const directoryPrefix = manifestEntry.path.slice(0, -MANIFEST_FILE_NAME.length)
  const audioEntryPaths = new Map(
    entries
      .filter(({ path }) => path.startsWith(directoryPrefix))
      .map(({ path }) => [path.slice(directoryPrefix.length), path])
      .filter(([fileName]) => isRecordingFileName(fileName))
  )
  checkEntryCount(audioEntryPaths.size)
  checkManifestSize(manifestEntry.sizeBytes)

  const unpackedBytes = entries.reduce((sum, entry) => sum + entry.sizeBytes, 0)
  return { manifestEntry, audioEntryPaths, unpackedBytes }
}
