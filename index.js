import './src/polyfills'

import { AppRegistry } from 'react-native'

import { name as appName } from './app.json'
import { App } from './src/App'
import { createPhoneServices } from './src/services'
import { createStore } from './src/store'
import { launchApp } from './src/store/launch'

// These belong to the process and not to a component, so a recording survives a destroyed Activity.
const services = createPhoneServices()
const store = createStore(services)
store.dispatch(launchApp())

function Root() {
  return <App store={store} services={services} />
}

AppRegistry.registerComponent(appName, () => Root)
