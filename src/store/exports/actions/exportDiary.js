import { needsZip, sumFileSizes } from '../../../export/attachments'
import { createDiaryCsv } from '../../../export/diaryCsv'
import { getExportFileNames } from '../../../export/exportFileNames'
import { getRangeError } from '../../../export/exportRange'
import { describeDiary } from '../../../export/exportText'
import { createOriginalTextFile } from '../../../export/originalText'
import { getPageSize } from '../../../export/pdf/pageSize'
import { loadPdfFonts } from '../../../export/pdf/pdfFonts'
import { writeDiaryPdf } from '../../../export/pdf/writeDiaryPdf'
import { getAudioPath } from '../../../tools/audioPaths'
import { CodedError, throwIfAborted } from '../../../tools/errors'
import { createTimestamp } from '../../../tools/timestamps'
import { getDiarySettings } from '../../db/settingsTable'
import { selectPreferences } from '../../preferences'
import { createShareDirectory, openShareSheet, prepareShareableAudio } from '../../sharing'
import { listExportEntries } from '../exportEntries'

/** Sets `sha256` on each of `recordings` that has a file and no stored hash. */
async function fillMissingHashes(files, recordings, { onProgress, signal }) {
  const unhashedRecordings = recordings.filter(({ sha256, isMissing }) => !sha256 && !isMissing)
  for (const [index, recording] of unhashedRecordings.entries()) {
    throwIfAborted(signal)
    onProgress({ step: 'checking', fraction: index / unhashedRecordings.length })
    recording.sha256 = await files.computeSha256(getAudioPath(files, recording.fileName))
  }
}

async function readDiary(services, request) {
  const { range, includesUserDetails, includesRecordings, chosenIds } = request
  const entries = await listExportEntries(services, range)
  if (entries.length === 0) throw new CodedError('emptyRange', 'range has no entries')

  const recordings = entries.flatMap(entry => entry.recording ?? [])
  await fillMissingHashes(services.files, recordings, request)
  const chosenIdSet = new Set(chosenIds ?? recordings.map(recording => recording.id))
  const includedRecordings = recordings.filter(
    ({ id, isMissing }) => includesRecordings && !isMissing && chosenIdSet.has(id)
  )
  const { userDetails, nightHours } = await getDiarySettings(services.db)
  const diary = {
    range,
    entries,
    nightHours,
    userDetails: includesUserDetails ? userDetails : null,
    includedIds: new Set(includedRecordings.map(recording => recording.id)),
    createdAt: createTimestamp()
  }
  return { diary, includedRecordings }
}

/** Resolves to the paths of the PDF and, where there is one, the original text and the CSV. */
async function writeDocuments({ files, formatters, locale }, diary, directory, request) {
  const fileNames = getExportFileNames(diary.range)
  const pdfPath = `${directory}/${fileNames.pdf}`
  const originalTextFile = createOriginalTextFile(diary, formatters)
  await writeDiaryPdf(diary, {
    fonts: await loadPdfFonts(files.readAsset),
    pageSize: getPageSize(locale.countryCode),
    formatters,
    originalTextFile,
    writeBytes: bytes => files.appendBytes(pdfPath, bytes),
    onProgress: fraction => request.onProgress({ step: 'writing', fraction }),
    signal: request.signal
  })

  const textFiles = [
    [`${directory}/${fileNames.originalText}`, originalTextFile],
    [`${directory}/${fileNames.csv}`, request.includesCsv && createDiaryCsv(diary, formatters)]
  ].filter(([, bytes]) => bytes)
  for (const [path, bytes] of textFiles) await files.appendBytes(path, bytes)
  return [pdfPath, ...textFiles.map(([path]) => path)]
}

/** Resolves to the path of each of `recordings`, or to that of one ZIP of them all. */
async function prepareRecordings({ archiver, files }, recordings, directory, request) {
  const { range, onProgress, signal } = request
  if (needsZip(recordings.length)) {
    const targetPath = `${directory}/${getExportFileNames(range).recordingsZip}`
    onProgress({ step: 'packing', fraction: 0 })
    await archiver.zip({
      sourcePaths: recordings.map(recording => getAudioPath(files, recording.fileName)),
      targetPath,
      onProgress: fraction => onProgress({ step: 'packing', fraction }),
      signal
    })
    return [targetPath]
  }

  const paths = []
  for (const recording of recordings) {
    throwIfAborted(signal)
    paths.push(await prepareShareableAudio(files, recording, directory))
  }
  return paths
}

/** Refuses at once a ZIP that would fill the disk, which could end a recording in progress. */
async function requireSpaceForZip(files, recordings) {
  if (!needsZip(recordings.length)) return
  const zipBytes = sumFileSizes(recordings)
  if (zipBytes > (await files.getFreeBytes())) {
    throw new CodedError('storageFull', `No space for a ZIP of ${zipBytes} bytes`)
  }
}

async function createExportFiles(services, request) {
  const { diary, includedRecordings } = await readDiary(services, request)
  await requireSpaceForZip(services.files, includedRecordings)

  const directory = await createShareDirectory(services.files)
  try {
    const documentPaths = await writeDocuments(services, diary, directory, request)
    const audioPaths = await prepareRecordings(services, includedRecordings, directory, request)
    throwIfAborted(request.signal)
    return [...documentPaths, ...audioPaths]
  } catch (error) {
    await services.files.remove(directory)
    throw error
  }
}

/**
 * Writes the diary of `range` and opens the share sheet. `chosenIds` limits the recordings that
 * `includesRecordings` adds. `onProgress` receives `{ step, fraction }`.
 *
 * Rejects with `cancelled`, `storageFull` or another error, and then leaves no file behind.
 */
export function exportDiary({ onProgress = () => {}, ...options }) {
  return async (dispatch, getState, services) => {
    const rangeError = getRangeError(options.range)
    if (rangeError) throw new CodedError('invalidRange', `range is invalid: ${rangeError}`)

    const { includesUserDetails } = selectPreferences(getState())
    const request = { ...options, includesUserDetails, onProgress }
    const paths = await services.audioFileLock.runShared(() => createExportFiles(services, request))
    dispatch(openShareSheet({ paths, subject: describeDiary(options.range, services.formatters) }))
  }
}
