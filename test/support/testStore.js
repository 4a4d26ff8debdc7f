import { createStore } from '../../src/store'
import { launchApp } from '../../src/store/launch'
import { createTestServices } from './testServices'

/** Starts a process on `device`, and resolves after its launch maintenance. */
export async function launchStore(device, services = createTestServices(device)) {
  const store = createStore(services)
  await store.dispatch(launchApp())
  return { store, services }
}
