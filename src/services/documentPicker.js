import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker'

import { CodedError } from '../tools/errors'
import { createFiles } from './files'
import { isStorageFull } from './freeSpace'

// The library copies a picked file to `<cache directory>/<UUID>/<fileName>`.
const COPY_DIRECTORY_NAME = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i
const COPY_FILE_NAME = 'picked-document'

/** Resolves to the dialog's only result, or null if the user cancels it. */
async function openDialog(showDialog) {
  try {
    const [result] = await showDialog()
    return result
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null
    throw new CodedError('pickerError', error.message, { cause: error })
  }
}

export function createDocumentPicker() {
  const files = createFiles()

  async function removeCopies() {
    for (const { name } of await files.listDirectory(files.cacheDirectory)) {
      const directory = `${files.cacheDirectory}/${name}`
      const isCopy =
        COPY_DIRECTORY_NAME.test(name) &&
        (await files.getSize(`${directory}/${COPY_FILE_NAME}`)) !== null
      if (isCopy) await files.remove(directory)
    }
  }

  async function pickFile() {
    // No type filter: a renamed file, or one from a cloud drive, can have any type.
    const document = await openDialog(() => pick({ mode: 'import' }))
    if (!document) return null
    // On Android the library crashes the app if it cannot create the copy's directory.
    if (await isStorageFull()) throw new CodedError('storageFull', `No space for ${document.name}`)

    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: COPY_FILE_NAME }],
      destination: 'cachesDirectory'
    })
    if (copy.status === 'success' && document.size !== 0) {
      return { name: document.name, path: decodeURIComponent(copy.localUri.replace('file://', '')) }
    }

    await removeCopies()
    if (document.size === 0) throw new CodedError('emptyFile', `${document.name} has no bytes`)
    const code = copy.copyError.includes('ENOSPC') ? 'storageFull' : 'pickerError'
    throw new CodedError(code, copy.copyError)
  }

  async function saveFile({ path, mimeType }) {
    const result = await openDialog(() =>
      saveDocuments({
        sourceUris: [`file://${encodeURI(path)}`],
        fileName: path.split('/').pop(),
        mimeType,
        // Without this, iOS moves the source.
        copy: true
      })
    )
    if (result?.error) throw new CodedError('pickerError', result.error)
    return result !== null
  }

  return { pickFile, removeCopies, saveFile }
}
