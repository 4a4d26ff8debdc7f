import { CodedError } from '../../src/tools/errors'
import { CACHE_DIRECTORY } from '../device/memoryDisk'

const COPY_DIRECTORY = `${CACHE_DIRECTORY}/picked`

/**
 * Picks `device.pickedDocument`. Saving sets `device.savedDocument` to `{ name, bytes }`, unless
 * `device.saveDialogResult` is 'cancelled' or 'failed'.
 */
export function createFakeDocumentPicker(device) {
  const { disk } = device

  return {
    async pickFile() {
      if (!device.pickedDocument) return null
      const { name, bytes } = device.pickedDocument
      if (bytes.length === 0) throw new CodedError('emptyFile', `${name} has no bytes`)
      const path = `${COPY_DIRECTORY}/document`
      disk.makeDirectory(COPY_DIRECTORY)
      try {
        disk.write(path, bytes)
      } catch (error) {
        disk.remove(COPY_DIRECTORY)
        throw error
      }
      return { name, path }
    },

    removeCopies: async () => disk.remove(COPY_DIRECTORY),

    async saveFile({ path }) {
      if (device.saveDialogResult === 'cancelled') return false
      if (device.saveDialogResult === 'failed') {
        throw new CodedError('pickerError', `Cannot save ${path}`)
      }
      device.savedDocument = { name: disk.stat(path).name, bytes: disk.read(path) }
      return true
    }
  }
}
