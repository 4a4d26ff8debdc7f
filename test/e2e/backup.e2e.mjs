import { expect, test } from '@playwright/test'

import { chooseBackup, downloadBackup } from './backupSteps.mjs'
import { getVisibleText, openPreview, pressControls } from './preview.mjs'

/** Resolves to every row, and the hash of every file in the document directory. */
function readDiary(page) {
  return page.evaluate(async () => {
    const { db, files } = window.preview.services
    const diary = { hashes: {} }
    for (const table of ['recordings', 'notes', 'settings']) {
      diary[table] = (await db.execute(`SELECT * FROM ${table} ORDER BY 1`)).rows
    }
    for (const { name } of await files.listDirectory(files.documentDirectory)) {
      diary.hashes[name] = await files.computeSha256(`${files.documentDirectory}/${name}`)
    }
    return diary
  })
}

test('a downloaded backup restores the sample diary on an empty install', async ({ page }) => {
  await openPreview(page, 'sample')
  await pressControls(page, 'Settings')
  const backupBytes = await downloadBackup(page)
  const sampleDiary = await readDiary(page)
  expect(sampleDiary.recordings.length).toBeGreaterThan(10)

  await openPreview(page, 'empty')
  await pressControls(page, 'Settings')
  await chooseBackup(page, backupBytes)
  await expect(getVisibleText(page, 'What will change')).toBeVisible()
  await pressControls(page, 'Restore')
  await expect(getVisibleText(page, 'Your diary is restored')).toBeVisible()
  expect(await readDiary(page)).toEqual(sampleDiary)
})
