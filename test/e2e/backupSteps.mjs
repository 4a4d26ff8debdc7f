import { readFile } from 'node:fs/promises'

import { pressControls } from './preview.mjs'

/** From Settings. Resolves to the bytes of the backup that the browser downloads. */
export async function downloadBackup(page) {
  const download = page.waitForEvent('download')
  await pressControls(page, /^Back up/, 'Save to files')
  return readFile(await (await download).path())
}

/** From Settings. Opens the Restore screen and picks a file with the contents `bytes`. */
export async function chooseBackup(page, bytes) {
  const fileChooser = page.waitForEvent('filechooser')
  await pressControls(page, /^Restore/, 'Choose a backup file')
  const file = { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) }
  await (await fileChooser).setFiles(file)
}
