import { CodedError } from '../../tools/errors'

const MAX_ENTRY_COUNT = 100_000
// diary.json is read as one base64 string, and a Hermes string holds at most 2^28 characters.
const MAX_MANIFEST_BYTES = 200_000_000

export function checkEntryCount(entryCount) {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new CodedError('tooManyEntries', `entryCount ${entryCount} exceeds ${MAX_ENTRY_COUNT}`, {
      details: { maxCount: MAX_ENTRY_COUNT }
    })
  }
}

export function checkManifestSize(sizeBytes) {
  if (sizeBytes > MAX_MANIFEST_BYTES) {
    throw new CodedError(
      'manifestTooLarge',
      `sizeBytes ${sizeBytes} exceeds ${MAX_MANIFEST_BYTES}`,
      {
        details: { maxBytes: MAX_MANIFEST_BYTES }
      }
    )
  }
}
