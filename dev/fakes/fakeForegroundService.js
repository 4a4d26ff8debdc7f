import { createEmitter } from '../../src/tools/emitter'

export function createFakeForegroundService(device) {
  const stopEmitter = createEmitter()
  return {
    addStopListener: stopEmitter.addListener,

    async start({ title }) {
      device.foregroundService = { title, pressStop: stopEmitter.emit }
    },

    async stop() {
      device.foregroundService = null
    }
  }
}
