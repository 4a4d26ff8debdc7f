import { Platform } from 'react-native'
import ReactNativeBlobUtil from 'react-native-blob-util'

// A file system refuses writes before its free space reaches zero.
const RESERVED_BYTES = 1_000_000

export async function getFreeBytes() {
  const usage = await ReactNativeBlobUtil.fs.df()
  return Platform.OS === 'android' ? Number(usage.internal_free) : usage.free
}

/** The libraries have no error code for a full disk, so this decides whether it caused a failure. */
export async function isStorageFull(requiredBytes = 0) {
  const freeBytes = await getFreeBytes().catch(() => Infinity)
  return freeBytes < requiredBytes + RESERVED_BYTES
}
