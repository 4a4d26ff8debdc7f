import { createMemoryDisk } from './memoryDisk'

/**
 * The state of a phone that outlives the app's process. The fake services and the native library
 * mocks both act on it, so a test arranges and inspects either in the same way.
 *
 * `readAsset(relativePath)` resolves to the bytes of a file below assets/.
 */
export function createSimulatedDevice({ database, readAsset, disk = createMemoryDisk() }) {
  const device = {
    disk,
    database,
    readAsset,
    keyValues: new Map(),
    locale: { languageTag: 'en-GB', countryCode: 'GB', uses24HourClock: true },

    microphone: {
      // 'undetermined', 'granted' or 'blocked'
      permission: 'granted',
      // The value that `permission` takes when the user answers the system prompt.
      promptResult: 'granted',
      isAvailable: true,
      supportsAdts: true,
      // The level of each consecutive 100 ms window since the capture started.
      getDbfs: () => -60,
      // If set, returns the PCM of each window for the meter and WAV, in place of `getDbfs`.
      getPcmBytes: null,
      // If set, replaces the ADTS frame size. The minimum, 13, keeps a long recording small.
      adtsFrameBytes: undefined,
      // While capturing: `{ fileName, interrupt(reason), release() }`. The idle meter's `fileName`
      // is null.
      capture: null
    },

    // While playing: `{ path, positionMs, release() }`.
    playback: null,
    // While running: `{ title, pressStop() }`.
    foregroundService: null,
    // Android's notification permission, with the same values as the microphone's.
    notifications: { permission: 'undetermined', promptResult: 'granted' },
    // One `{ paths, message, subject }` for each opening of the share sheet.
    shareRequests: [],
    // The results of the next date dialogs: a Date, or null to dismiss one.
    dateDialogResults: [],
    // The result of the next document picker: `{ name, bytes }`, or null to cancel it.
    pickedDocument: null,
    openedSettingsCount: 0,

    /** Releases what the app's process holds, as a force-quit does. */
    killProcess() {
      device.microphone.capture?.release()
      device.playback?.release()
      device.foregroundService = null
      device.database.rollBack()
    }
  }
  return device
}
