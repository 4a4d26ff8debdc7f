import { defineConfig } from '@playwright/test'

import { createBrowserConfig } from '../e2e/browserConfig.mjs'

const DISPLAYS = {
  small: { viewport: { width: 320, height: 568 } },
  phone: { viewport: { width: 390, height: 844 } },
  tablet: { viewport: { width: 820, height: 1180 } }
}

export default defineConfig({
  ...createBrowserConfig(5274),
  testMatch: 'capture.mjs',
  projects: [
    ...Object.entries(DISPLAYS).flatMap(([name, display]) =>
      ['light', 'dark'].map(colorScheme => ({
        name: `${name}-${colorScheme}`,
        use: { ...display, colorScheme }
      }))
    ),
    { name: 'small-large-text', use: DISPLAYS.small, metadata: { fontScale: 2 } }
  ]
})
