import { test } from '@playwright/test'

import { SCREEN_STATES, showState } from './screenStates.mjs'

// Long enough for press feedback to fade.
const SETTLE_MS = 500

for (const state of SCREEN_STATES) {
  test(state.name, async ({ page }, { project }) => {
    await showState(page, state, project.metadata)
    await page.waitForTimeout(SETTLE_MS)
    await page.screenshot({ path: `screenshots/${project.name}/${state.name}.png` })
  })
}
