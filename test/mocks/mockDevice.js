let currentDevice = null
const processStates = new WeakMap()

/** Selects the simulated device that the library mocks act on. */
export function setMockDevice(device) {
  currentDevice = device
}

export function getMockDevice() {
  if (!currentDevice) throw new Error('Call setMockDevice(device) before using a library mock')
  return currentDevice
}

/** Selects `device` and discards the libraries' listeners and other in-memory state on it. */
export function startMockProcess(device) {
  setMockDevice(device)
  processStates.delete(device)
}

/** Returns a getter of a library's in-memory state, which `createState(device)` creates per process. */
export function defineProcessState(createState) {
  return function getProcessState() {
    const device = getMockDevice()
    if (!processStates.has(device)) processStates.set(device, new Map())
    const states = processStates.get(device)
    if (!states.has(createState)) states.set(createState, createState(device))
    return states.get(createState)
  }
}
