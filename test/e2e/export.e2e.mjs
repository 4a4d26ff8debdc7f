import { expect, test } from '@playwright/test'
import { createRequire } from 'node:module'

import { getControl, openCalendar, openPreview, pressControls } from './preview.mjs'

const resolveModule = createRequire(import.meta.url).resolve

const SAMPLE_LINES = ['Zażółć', 'Θόρυβος', 'Шум', 'Tiếng', '😡', '👍🏽', '🇵🇱']

async function downloadPdf(page) {
  const download = page.waitForEvent('download')
  await pressControls(page, 'Export diary', 'Generate')
  return (await download).path()
}

/** Renders page 1 with pdf.js. Resolves to the inked fraction of the box of each piece of text. */
async function measureInk(page, pdfPath) {
  const routes = {
    'diary.pdf': pdfPath,
    'pdf.mjs': resolveModule('pdfjs-dist/build/pdf.mjs'),
    'pdf.worker.mjs': resolveModule('pdfjs-dist/build/pdf.worker.mjs')
  }
  for (const [name, path] of Object.entries(routes)) {
    await page.route(`**/test-files/${name}`, route => route.fulfill({ path }))
  }

  return page.evaluate(async () => {
    const pdfjs = await import('/test-files/pdf.mjs')
    // Loading the worker's module here runs it on the main thread.
    await import('/test-files/pdf.worker.mjs')
    // Without font faces, every outline comes from the embedded fonts, never from the system's.
    const pdf = await pdfjs.getDocument({ url: '/test-files/diary.pdf', disableFontFace: true })
      .promise
    const pdfPage = await pdf.getPage(1)
    const viewport = pdfPage.getViewport({ scale: 3 })
    const canvas = new OffscreenCanvas(viewport.width, viewport.height)
    const context = canvas.getContext('2d')
    await pdfPage.render({ canvasContext: context, viewport }).promise

    const { items } = await pdfPage.getTextContent()
    const visibleItems = items.filter(item => item.str.trim())
    return visibleItems.map(({ str, transform, width, height }) => {
      const [left, top] = viewport.convertToViewportPoint(transform[4], transform[5] + height)
      const { data } = context.getImageData(left, top, width * 3, height * 3)
      const reds = data.filter((_, index) => index % 4 === 0)
      return { text: str, inkFraction: reds.filter(red => red < 160).length / reds.length }
    })
  })
}

test('the exported PDF draws the glyphs of every script and of emoji', async ({ page }) => {
  await openPreview(page, 'empty')
  await openCalendar(page)
  await pressControls(page, 'Write entry')
  await getControl(page, 'Description', 'textbox').fill(SAMPLE_LINES.join('\n'))
  await pressControls(page, 'Save')

  const items = await measureInk(page, await downloadPdf(page))
  expect(items.map(item => item.text)).toEqual(
    expect.arrayContaining(['Noise diary', ...SAMPLE_LINES])
  )
  expect(items.filter(item => item.inkFraction < 0.04)).toEqual([])
})

test('Cancel stops a long export and leaves no file', async ({ page }) => {
  const listCachedFiles = () =>
    page.evaluate(() => {
      const { device, services } = window.preview
      return device.disk.listFilePaths(services.files.cacheDirectory)
    })
  await openPreview(page, 'large')
  await openCalendar(page)
  await pressControls(page, 'Export diary')
  await getControl(page, '12 months', 'radio').click()
  await pressControls(page, 'Generate')
  await expect.poll(listCachedFiles).toHaveLength(1)

  await pressControls(page, 'Cancel')
  await expect.poll(listCachedFiles).toEqual([])
  expect(await page.evaluate(() => window.preview.device.shareRequests)).toEqual([])
})
