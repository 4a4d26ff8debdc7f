// The free space that a file system still reports when it refuses a write.
const UNUSABLE_FREE_BYTES = 500_000

/** No library names a full disk as the cause of a failure, so the disk itself has to be full. */
export function applyInterruptionCause({ disk }, reason) {
  if (reason === 'storageFull') {
    disk.setFreeBytes(Math.min(disk.getFreeBytes(), UNUSABLE_FREE_BYTES))
  }
}
