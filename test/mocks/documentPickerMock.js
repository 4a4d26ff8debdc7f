// @react-native-documents/picker 12.1.0. The dialogs answer as dev/fakes/fakeDocumentPicker.js does.
import { randomUUID } from 'node:crypto'
import { Platform } from 'react-native'

import { CACHE_DIRECTORY } from '../../dev/device/memoryDisk'
import { getMockDevice } from './mockDevice'

const isAndroid = Platform.OS === 'android'

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' }

const createError = (code, message) => Object.assign(new Error(message), { code })
const createCancellation = () => createError(errorCodes.OPERATION_CANCELED, 'user canceled')

export async function pick() {
  const { pickedDocument } = getMockDevice()
  if (!pickedDocument) throw createCancellation()
  const { name, bytes } = pickedDocument
  const uri = isAndroid ? 'content://documents/1' : `file:///tmp/Inbox/${encodeURIComponent(name)}`
  return [{ uri, name, size: bytes.length, error: null }]
}

/** Never rejects. On Android a failure leaves a partial file, whose path it does not report. */
export async function keepLocalCopy({ files: [{ uri: sourceUri, fileName }] }) {
  const { disk, pickedDocument } = getMockDevice()
  const directory = `${CACHE_DIRECTORY}/${isAndroid ? randomUUID() : randomUUID().toUpperCase()}`
  const path = `${directory}/${fileName}`
  const createFailure = copyError => [{ status: 'error', sourceUri, copyError }]

  // Android throws outside the promise if it cannot create the directory, which ends the process.
  if (isAndroid && disk.getFreeBytes() === 0) throw new Error('Failed to create directory')
  disk.makeDirectory(directory)
  try {
    disk.write(path, pickedDocument.bytes)
  } catch {
    if (isAndroid) return createFailure('sendfile failed: ENOSPC (No space left on device)')
    // iOS moves the copy that the system made for the dialog, and its error text is localised.
    disk.remove(path)
    return createFailure('The file couldn’t be saved.')
  }
  if (isAndroid && pickedDocument.bytes.length === 0) {
    return createFailure('No data was copied to the destination file')
  }
  return [{ status: 'success', sourceUri, localUri: `file://${encodeURI(path)}` }]
}

export async function saveDocuments({ sourceUris: [sourceUri], fileName, mimeType, copy }) {
  const device = getMockDevice()
  if (isAndroid && !mimeType) throw createError('OTHER_PRESENTING_ERROR', 'No MIME type')
  if (device.saveDialogResult === 'cancelled') throw createCancellation()
  if (device.saveDialogResult === 'failed') {
    if (!isAndroid) throw createError('NULL_PRESENTER', 'RCTPresentedViewController was nil')
    return [{ uri: 'content://documents/2', name: null, error: 'No output stream found' }]
  }

  const path = decodeURIComponent(sourceUri.replace('file://', ''))
  const name = isAndroid ? fileName : device.disk.stat(path).name
  device.savedDocument = { name, bytes: device.disk.read(path) }
  if (!isAndroid && !copy) device.disk.remove(path)
  return [{ uri: `file:///saved/${encodeURIComponent(name)}`, name, error: null }]
}
