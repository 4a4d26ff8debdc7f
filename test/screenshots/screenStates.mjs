import { readdirSync } from 'node:fs'

import { openPreview } from '../e2e/preview.mjs'

const stateDirectory = new URL('states/', import.meta.url)
const modules = await Promise.all(
  readdirSync(stateDirectory).map(fileName => import(new URL(fileName, stateDirectory)))
)

/**
 * Every state of every screen, for the screenshots and the accessibility check. Each file in states/
 * exports STATES, an array of `{ name, scenario, reach(page) }`. `reach` resolves once the state is
 * on screen.
 */
export const SCREEN_STATES = modules.flatMap(module => module.STATES)

export async function showState(page, { scenario, reach }, options) {
  await openPreview(page, scenario, options)
  await reach(page)
  // A colour that is halfway through a transition would fail the contrast check.
  await page.addStyleTag({ content: '* { transition: none !important }' })
  await page.evaluate(() => document.fonts.ready)
  await page.mouse.move(0, 0)
}
