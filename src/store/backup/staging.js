import { nanoid } from 'nanoid'

import { CodedError } from '../../tools/errors'

// Above the level at which a recording in progress saves itself.
const RESERVED_BYTES = 20_000_000

export const getStagingRoot = files => `${files.cacheDirectory}/backup-staging`

// Exists from the first write of a restore until its last file is in the document directory.
export const getUnfinishedRestoreMarker = files => `${getStagingRoot(files)}/unfinished-restore`

/** Each backup and restore has its own directory, so one's cleanup cannot affect the next. */
export const createStagingPath = files => `${getStagingRoot(files)}/${nanoid()}`

/** Never rejects: the next launch removes whatever is left. */
export const removeStagingPath = (files, path) => files.remove(path).catch(() => {})

export async function checkFreeSpace(files, sizeBytes) {
  const requiredBytes = sizeBytes + RESERVED_BYTES
  const freeBytes = await files.getFreeBytes()
  if (requiredBytes > freeBytes) {
    throw new CodedError('notEnoughSpace', `requiredBytes ${requiredBytes} exceeds ${freeBytes}`, {
      details: { requiredBytes, freeBytes }
    })
  }
}
