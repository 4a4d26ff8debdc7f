import { defineConfig } from '@playwright/test'

import { createBrowserConfig } from './browserConfig.mjs'

export default defineConfig({ ...createBrowserConfig(5273), testMatch: '*.e2e.mjs' })
