import AxeBuilder from '@axe-core/playwright'
import { expect, test } from '@playwright/test'

import { SCREEN_STATES, showState } from '../screenshots/screenStates.mjs'

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze()
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`))
}

for (const state of SCREEN_STATES) {
  test(`${state.name} has no axe violations, light or dark`, async ({ page }) => {
    await showState(page, state)
    expect(await listViolations(page)).toEqual([])

    await page.emulateMedia({ colorScheme: 'dark' })
    expect(await listViolations(page)).toEqual([])
  })
}
