// A manifest is the contents of diary.json: `{ createdAt, settings, recordings, notes, files }`.
import { CodedError } from '../../tools/errors'
import { getLocalDate } from '../../tools/timestamps'
import { checkEntryCount, checkManifestSize } from './limits'
import { FORMAT_NAME, FORMAT_VERSION, manifestSchema } from './manifestSchema'

export const MANIFEST_FILE_NAME = 'diary.json'

const listWrittenEntries = notes => notes.filter(note => note?.recordingId === null)

export const countEntries = ({ recordings, notes }) =>
  recordings.length + listWrittenEntries(notes).length

// The two omitted columns of a recording are derived from `startedAt`.
const encodeRow = ({ startedAtMs, localDate, ...row }) => `\n${JSON.stringify(row)}`

/**
 * Streams diary.json to `writeBytes`, with one row on each line. Await `writeRows(section, rows)` one
 * or more times for each section in turn, then `finish()`, which resolves to the size in bytes.
 */
export function createManifestWriter(createdAt, writeBytes) {
  const header = `{\n"format": "${FORMAT_NAME}",\n"version": ${FORMAT_VERSION},\n"createdAt": "${createdAt}"`
  const encoder = new TextEncoder()
  let sizeBytes = 0
  let openSection = null
  let hasRows = false

  async function writeText(text) {
    const bytes = encoder.encode(text)
    sizeBytes += bytes.length
    checkManifestSize(sizeBytes)
    await writeBytes(bytes)
  }

  return {
    async writeRows(section, rows) {
      if (section !== openSection) {
        await writeText(`${openSection ? '\n]' : header},\n"${section}": [`)
        openSection = section
        hasRows = false
      }
      if (rows.length === 0) return
      await writeText(`${hasRows ? ',' : ''}${rows.map(encodeRow).join(',')}`)
      hasRows = true
    },

    async finish() {
      await writeText('\n]\n}\n')
      return sizeBytes
    }
  }
}

function parseJson(bytes) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes))
  } catch (error) {
    throw new CodedError('unreadableManifest', 'diary.json is not UTF-8 JSON', { cause: error })
  }
}

function createValidationError({ path, message }) {
  const [section, index, field] = path
  const errorMessage = `diary.json is invalid at ${path.join('.')}: ${message}`
  if (index === undefined) {
    return new CodedError('invalidSection', errorMessage, { details: { section } })
  }
  return new CodedError(field === 'fileName' ? 'invalidFileName' : 'invalidRow', errorMessage, {
    details: { section, rowNumber: index + 1 }
  })
}

/** Returns the validated manifest in the bytes of diary.json, or throws a CodedError. */
export function decodeManifest(bytes) {
  const json = parseJson(bytes)
  if (json?.format !== FORMAT_NAME) {
    throw new CodedError('notBackup', `The format of diary.json is not ${FORMAT_NAME}`)
  }
  if (json.version > FORMAT_VERSION) {
    throw new CodedError('newerVersion', `version ${json.version} exceeds ${FORMAT_VERSION}`)
  }
  if (Array.isArray(json.recordings) && Array.isArray(json.notes)) {
    checkEntryCount(countEntries(json))
  }

  const { data, error } = manifestSchema.safeParse(json)
  if (error) throw createValidationError(error.issues[0])

  const { format, version, ...manifest } = data
  for (const recording of manifest.recordings) {
    recording.startedAtMs = Date.parse(recording.startedAt)
    recording.localDate = getLocalDate(recording.startedAt)
  }
  return manifest
}

/** `fromDate` and `toDate` are undefined for a diary without entries. */
export function summarizeManifest({ createdAt, recordings, notes, files }) {
  const writtenEntries = listWrittenEntries(notes)
  const dates = new Set([
    ...recordings.map(recording => recording.localDate),
    ...writtenEntries.map(note => getLocalDate(note.noiseStart))
  ])
  const sortedDates = [...dates].sort()
  return {
    createdAt,
    recordingCount: recordings.length,
    writtenEntryCount: writtenEntries.length,
    audioBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
    fromDate: sortedDates[0],
    toDate: sortedDates.at(-1)
  }
}
