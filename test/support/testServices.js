import { createPhoneServices } from '../../src/services'
import { setMockDevice, startMockProcess } from '../mocks/mockDevice'

/** Makes each method select `device` first, so that a test can use two devices in turn. */
function bindToDevice(service, device) {
  const entries = Object.entries(service).map(([name, member]) => {
    if (typeof member !== 'function') return [name, member]
    function callOnDevice(...parameters) {
      setMockDevice(device)
      return member(...parameters)
    }
    return [name, callOnDevice]
  })
  return Object.fromEntries(entries)
}

/** Creates the services of a new process: the phone adapters, over library mocks on `device`. */
export function createTestServices(device) {
  startMockProcess(device)
  const entries = Object.entries(createPhoneServices())
  return Object.fromEntries(entries.map(([name, service]) => [name, bindToDevice(service, device)]))
}
