import { CodedError } from '../../src/tools/errors'

const INTERCEPTED_SERVICES = [
  'db',
  'files',
  'foregroundService',
  'permissions',
  'player',
  'recorder'
]

const waitForever = () => new Promise(() => {})

/**
 * Wraps the services of one process. `intercept(interceptCall)` routes each later call, including
 * each statement of a transaction, through `interceptCall({ name, args, run })`.
 */
export function createFaultInjector(services, device) {
  let interceptCall = call => call.run()
  let isKilled = false
  const listeners = []

  function wrapListenerMethod(name, addListener) {
    return listener => {
      listeners.push({ name, listener })
      return addListener(event => !isKilled && listener(event))
    }
  }

  function wrapMethod(name, method) {
    if (name.endsWith('Listener')) return wrapListenerMethod(name, method)
    return async (...args) => {
      if (isKilled) return waitForever()
      try {
        return await interceptCall({ name, args, run: () => method(...args) })
      } finally {
        if (isKilled) await waitForever()
      }
    }
  }

  function wrapService(serviceName, service) {
    const members = Object.entries(service).map(([key, value]) => [
      key,
      typeof value === 'function' ? wrapMethod(`${serviceName}.${key}`, value) : value
    ])
    return Object.fromEntries(members)
  }

  const db = {
    ...services.db,
    runTransaction: callback =>
      services.db.runTransaction(transaction => callback(wrapService('transaction', transaction)))
  }
  const wrappedServices = { ...services, db }
  for (const name of INTERCEPTED_SERVICES) {
    wrappedServices[name] = wrapService(name, wrappedServices[name])
  }

  return {
    services: wrappedServices,

    /** `name` is that of the method that added the listeners, such as 'recorder.addLevelListener'. */
    countListeners: name => listeners.filter(entry => entry.name === name).length,

    emitEvent(name, event) {
      for (const entry of listeners) if (entry.name === name) entry.listener(event)
    },

    intercept(nextInterceptCall) {
      interceptCall = nextInterceptCall
    },

    /** Rejects every call for which `isFailing(call)` is true, without running it. */
    failCalls(isFailing, code = 'ioError') {
      interceptCall = call =>
        isFailing(call) ? Promise.reject(new CodedError(code, `${call.name} failed`)) : call.run()
    },

    /** No call of this process starts or settles afterwards, and no event reaches it. */
    kill() {
      isKilled = true
      device.killProcess()
    }
  }
}
