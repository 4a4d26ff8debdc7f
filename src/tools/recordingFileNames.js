const FILE_NAME_PATTERN =
  /^noise_(\d{4}-\d{2}-\d{2})_(\d{2})-(\d{2})-(\d{2})(?:_\d+)?\.(aac|wav|m4a)$/

export const isRecordingFileName = fileName => FILE_NAME_PATTERN.test(fileName)

/** Returns `{ wallClock, format }`, where `wallClock` is YYYY-MM-DDTHH:mm:ss, or null. */
export function parseRecordingFileName(fileName) {
  const match = FILE_NAME_PATTERN.exec(fileName)
  if (!match) return null
  const [, date, hour, minute, second, extension] = match
  return { wallClock: `${date}T${hour}:${minute}:${second}`, format: extension.toUpperCase() }
}

/** `sequenceNumber` 2 and above distinguishes recordings that start at the same wall-clock time. */
export function createRecordingFileName({ startedAt, format, sequenceNumber = 1 }) {
  const wallClock = startedAt.slice(0, 19).replace('T', '_').replaceAll(':', '-')
  const suffix = sequenceNumber > 1 ? `_${sequenceNumber}` : ''
  return `noise_${wallClock}${suffix}.${format.toLowerCase()}`
}
