import { ZIP_SIGNATURE, decodeManifest, locateBackup } from '../../export/backup'
import { CodedError, throwIfAborted } from '../../tools/errors'
import { checkFreeSpace } from './staging'

// The rows take about the size of diary.json in the database, and as much again in its journal.
const DATABASE_BYTES_PER_MANIFEST_BYTE = 2
// The share of the progress that unpacking takes. Verifying takes the rest.
const UNPACK_SHARE = 0.7

async function listArchiveEntries({ archiver, files }, archivePath) {
  try {
    return await archiver.listEntries(archivePath)
  } catch (error) {
    // An archive's directory is at its end, so a truncated one has only the opening signature.
    const firstBytes = await files.readBytes(archivePath, 0, ZIP_SIGNATURE.length)
    const isZip = ZIP_SIGNATURE.every((byte, index) => firstBytes[index] === byte)
    throw new CodedError(isZip ? 'truncated' : 'notZip', error.message, { cause: error })
  }
}

async function readManifest({ archiver, files }, request, entryPath) {
  const outputPaths = await archiver.extract({ ...request, entryPaths: [entryPath] })
  if (!outputPaths.has(entryPath)) {
    throw new CodedError('unreadableManifest', `${entryPath} cannot be extracted`)
  }
  return decodeManifest(await files.readBytes(outputPaths.get(entryPath)))
}

/**
 * Unpacks the archive into `targetDirectory` and verifies it. Resolves to `{ manifest, audioPaths }`,
 * where `audioPaths` maps the name of each audio file whose hash is right to its unpacked path.
 */
export async function unpackBackup(services, { onProgress, ...request }) {
  const { archiver, files } = services
  const { manifestEntry, audioEntryPaths, unpackedBytes } = locateBackup(
    await listArchiveEntries(services, request.archivePath)
  )
  const databaseBytes = manifestEntry.sizeBytes * DATABASE_BYTES_PER_MANIFEST_BYTE
  await checkFreeSpace(files, unpackedBytes + databaseBytes)
  const manifest = await readManifest(services, request, manifestEntry.path)

  const archivedFiles = manifest.files.filter(file => audioEntryPaths.has(file.fileName))
  const outputPaths = await archiver.extract({
    ...request,
    entryPaths: archivedFiles.map(file => audioEntryPaths.get(file.fileName)),
    onProgress: fraction => onProgress(fraction * UNPACK_SHARE)
  })

  const audioPaths = new Map()
  for (const [index, { fileName, sizeBytes, sha256 }] of archivedFiles.entries()) {
    throwIfAborted(request.signal)
    const path = outputPaths.get(audioEntryPaths.get(fileName))
    const isIntact =
      path !== undefined &&
      (await files.getSize(path)) === sizeBytes &&
      (await files.computeSha256(path)) === sha256
    if (isIntact) audioPaths.set(fileName, path)
    onProgress(UNPACK_SHARE + ((1 - UNPACK_SHARE) * (index + 1)) / archivedFiles.length)
  }
  return { manifest, audioPaths }
}
