import { expect, test } from '@playwright/test'

import { getControl, getVisibleText, openCalendar, openPreview, pressControls } from './preview.mjs'

async function waitForDownload(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControls(page, buttonName)
  ])
  return download.suggestedFilename()
}

test('a new user records, notes, reviews, shares and exports', async ({ page }) => {
  const errors = []
  page.on('pageerror', error => errors.push(error.message))
  page.on('console', message => message.type() === 'error' && errors.push(message.text()))
  await openPreview(page, 'fresh')

  await pressControls(page, 'Allow microphone', 'Start recording', 'Add note')
  await getControl(page, 'Music', 'radio').click()
  await getControl(page, 'Description', 'textbox').fill('Bass through the wall')
  await pressControls(page, 'Save')
  await expect(getVisibleText(page, /^00:(0[2-9]|[1-5]\d)$/)).toBeVisible()
  await pressControls(page, 'Stop recording', 'Dismiss')

  await openCalendar(page)
  await pressControls(page, /Bass through the wall.*M4A/)
  expect(await waitForDownload(page, 'Share')).toMatch(/^noise_2027-01-18_20-3.*\.m4a$/)

  await pressControls(page, 'Back', 'Export diary')
  expect(await waitForDownload(page, 'Generate')).toBe('noise-diary_2027-01-01_to_2027-01-31.pdf')
  expect(errors).toEqual([])
})

test('the gauge and the waveform move with the level', async ({ page }) => {
  await openPreview(page, 'empty')
  const readGeometry = () =>
    page.locator('svg path').evaluateAll(paths => paths.map(path => path.getAttribute('d')))
  await expect(getVisibleText(page, /^Quiet$/)).toBeVisible()
  const quietGeometry = await readGeometry()

  await expect(getVisibleText(page, /Loud$/)).toBeVisible()

  await expect.poll(readGeometry).not.toEqual(quietGeometry)
})

test('dragging the level history seeks', async ({ page }) => {
  await openPreview(page, 'unusual')
  await openCalendar(page)
  await pressControls(page, /Barking/)
  const seekBar = getControl(page, 'Playback position', 'slider')
  const { x, y, width } = await seekBar.boundingBox()

  await page.mouse.move(x + 10, y + 40)
  await page.mouse.down()
  await page.mouse.move(x + width / 2, y + 40, { steps: 8 })
  await page.mouse.up()

  await expect(seekBar).toHaveAttribute('aria-valuetext', '00:22 of 00:45')
})

test('a reload while recording recovers the recording', async ({ page }) => {
  await openPreview(page, 'empty')
  await pressControls(page, 'Start recording')
  await expect(getVisibleText(page, /^00:0[3-9]$/)).toBeVisible()

  await page.reload()
  await pressControls(page, 'Open')

  await expect(getVisibleText(page, 'Interrupted')).toBeVisible()
})

test('the large diary opens', async ({ page }) => {
  await openPreview(page, 'large')

  await openCalendar(page)

  await expect(getVisibleText(page, 'Noise on 18 days this month')).toBeVisible()
})

for (const fontScale of [1, 2]) {
  test(`Record and Stop are in view at 320 by 568 and text scale ${fontScale}`, async ({
    page
  }) => {
    await page.setViewportSize({ width: 320, height: 568 })
    await openPreview(page, 'unusual', { fontScale })
    await expect(getControl(page, 'Start recording')).toBeInViewport({ ratio: 1 })

    await pressControls(page, 'Start recording')

    await expect(getControl(page, 'Stop recording')).toBeInViewport({ ratio: 1 })
  })
}
