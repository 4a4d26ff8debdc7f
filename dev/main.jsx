// The preview's entry point. It passes fake services to the same App as index.js.
import { createRoot } from 'react-dom/client'

import { App } from '../src/App'
import { createStore } from '../src/store'
import { launchApp } from '../src/store/launch'
import { createFakeServices } from './fakes'
import { BrowserDatePicker } from './preview/BrowserDatePicker'
import { openBrowserDevice } from './preview/browserDevice'
import { createBrowserDocumentPicker } from './preview/browserDocumentPicker'
import { createBrowserSharer } from './preview/browserSharer'
import { simulateFontScale } from './preview/simulateFontScale'
import { SCENARIOS } from './scenarios'

const searchParams = new URLSearchParams(location.search)
const scenarioName = searchParams.get('scenario') ?? 'fresh'
if (!SCENARIOS[scenarioName]) {
  document.body.style.color = 'white'
  document.body.textContent = `Unknown scenario. Choose from: ${Object.keys(SCENARIOS).join(', ')}`
  throw new Error(`Unknown scenario ${scenarioName}`)
}
if (searchParams.has('fontScale')) simulateFontScale(Number(searchParams.get('fontScale')))

const device = await openBrowserDevice(scenarioName, SCENARIOS[scenarioName])
const services = {
  ...createFakeServices(device),
  datePicker: { InlinePicker: BrowserDatePicker },
  documentPicker: createBrowserDocumentPicker(device),
  sharer: createBrowserSharer(device)
}
const store = createStore(services)
store.dispatch(launchApp())

// Browser tests and the console inject faults through these.
window.preview = { device, services, store }

createRoot(document.getElementById('root')).render(<App store={store} services={services} />)
