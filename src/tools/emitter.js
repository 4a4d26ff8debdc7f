/** A single-event emitter. `addListener` returns a function that removes the listener. */
export function createEmitter() {
  const listeners = new Set()
  return {
    addListener(listener) {
      listeners.add(listener)
      return () => {
        listeners.delete(listener)
      }
    },
    emit(event) {
      for (const listener of [...listeners]) listener(event)
    }
  }
}
