// A Monday evening, so that every run sees the same sample diary.
const PREVIEW_TIME = '2027-01-18T20:30:00Z'

/** Opens a scenario of the preview. The page's clock starts at PREVIEW_TIME and keeps running. */
export async function openPreview(page, scenario, { fontScale } = {}) {
  await page.clock.setSystemTime(PREVIEW_TIME)
  await page.goto(`/?${new URLSearchParams({ scenario, ...(fontScale && { fontScale }) })}`)
  await page.waitForFunction(() => window.preview)
}

/** The control with the accessible name `name` on the top screen. A dialog's control comes last. */
export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last()
}

/** Presses the buttons `names` in order. */
export async function pressControls(page, ...names) {
  for (const name of names) await getControl(page, name).click()
}

export const openCalendar = page => getControl(page, 'Calendar', 'tab').click()

export const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).last()

/** Resolves once the simulated device is stored, so that a reload keeps its latest state. */
export const waitForStorage = page => page.evaluate(() => window.preview.device.flush())
