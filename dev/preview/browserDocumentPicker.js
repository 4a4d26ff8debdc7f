import { createFakeDocumentPicker } from '../fakes/fakeDocumentPicker'
import { downloadFile } from './downloadFile'

/** Resolves to the chosen File, or null if the user cancels. */
function chooseFile() {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' })
    input.addEventListener('change', () => resolve(input.files[0]))
    input.addEventListener('cancel', () => resolve(null))
    input.click()
  })
}

/** The fake document picker, with the browser's file chooser and downloads as its dialogs. */
export function createBrowserDocumentPicker(device) {
  const fakePicker = createFakeDocumentPicker(device)

  return {
    ...fakePicker,

    async pickFile() {
      const file = await chooseFile()
      device.pickedDocument = file && {
        name: file.name,
        bytes: new Uint8Array(await file.arrayBuffer())
      }
      return fakePicker.pickFile()
    },

    async saveFile(request) {
      const isSaved = await fakePicker.saveFile(request)
      if (isSaved) downloadFile(device.savedDocument)
      return isSaved
    }
  }
}
