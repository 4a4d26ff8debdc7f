import which from 'which'

/** The Playwright settings that the browser tests and the screenshots share. */
export function createBrowserConfig(defaultPort) {
  // PREVIEW_PORT selects a preview that is already running.
  const port = process.env.PREVIEW_PORT ?? defaultPort
  const baseURL = `http://127.0.0.1:${port}`
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium')
  return {
    fullyParallel: true,
    workers: 2,
    retries: process.env.CI ? 1 : 0,
    timeout: 90_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    outputDir: `../../test-results/${port}`,
    use: {
      baseURL,
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      viewport: { width: 390, height: 844 },
      launchOptions: { executablePath }
    },
    webServer: {
      command: `npm run dev -- --port ${port} --strictPort`,
      url: baseURL,
      reuseExistingServer: Boolean(process.env.PREVIEW_PORT),
      timeout: 120_000
    }
  }
}
