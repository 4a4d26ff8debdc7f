/** The audio background mode keeps an iOS recording alive. notifee is not linked on iOS. */
export function createForegroundService() {
  return {
    start: async () => {},
    stop: async () => {},
    addStopListener: () => () => {}
  }
}
