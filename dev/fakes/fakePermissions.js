export function createFakePermissions(device) {
  const { microphone } = device
  return {
    // As on Android, a check cannot distinguish 'blocked' from 'undetermined'.
    checkMicrophone: async () => (microphone.permission === 'granted' ? 'granted' : 'denied'),

    async requestMicrophone() {
      if (microphone.permission === 'undetermined') microphone.permission = microphone.promptResult
      return microphone.permission === 'undetermined' ? 'denied' : microphone.permission
    },

    async openSettings() {
      device.openedSettingsCount++
    }
  }
}
