// Mail encodes attachments in base64, which adds a third. These sizes fit limits of 10 and 25 MB.
export const ANY_EMAIL_LIMIT_BYTES = 7_000_000
export const MOST_EMAIL_LIMIT_BYTES = 18_000_000

const MAX_SEPARATE_RECORDINGS = 20

// Upper estimates for the PDF and the CSV together: the embedded fonts, then each entry's own share.
const DOCUMENT_BASE_BYTES = 60_000
const DOCUMENT_BYTES_PER_ENTRY = 1200
const DOCUMENT_BYTES_PER_CHARACTER = 2

export const needsZip = recordingCount => recordingCount > MAX_SEPARATE_RECORDINGS

export function estimateDocumentBytes(entries) {
  return entries.reduce(
    (totalBytes, { note }) =>
      totalBytes +
      DOCUMENT_BYTES_PER_ENTRY +
      (note ? (note.description.length + note.effect.length) * DOCUMENT_BYTES_PER_CHARACTER : 0),
    DOCUMENT_BASE_BYTES
  )
}

export function sumFileSizes(recordings) {
  return recordings.reduce((totalBytes, recording) => totalBytes + recording.fileSizeBytes, 0)
}

/** Returns `anyEmail`, `mostEmail` or `tooLarge`. */
export function getEmailFit(totalBytes) {
  if (totalBytes <= ANY_EMAIL_LIMIT_BYTES) return 'anyEmail'
  return totalBytes <= MOST_EMAIL_LIMIT_BYTES ? 'mostEmail' : 'tooLarge'
}

/** Takes `recordings` by descending peak, passing over each one that would exceed `budgetBytes`. */
export function chooseLoudestRecordings(recordings, budgetBytes) {
  const loudestFirst = [...recordings].sort(
    (first, second) => (second.peakLevel ?? -1) - (first.peakLevel ?? -1)
  )
  const chosenRecordings = []
  let remainingBytes = budgetBytes
  for (const recording of loudestFirst) {
    if (recording.fileSizeBytes > remainingBytes) continue
    chosenRecordings.push(recording)
    remainingBytes -= recording.fileSizeBytes
  }
  return chosenRecordings
}
