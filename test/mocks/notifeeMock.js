import { AppState, Platform } from 'react-native'

import { defineProcessState, getMockDevice } from './mockDevice'

if (Platform.OS === 'ios') throw new Error('Notifee native module not found.')

export const AndroidDefaults = { LIGHTS: 4 }
export const AndroidForegroundServiceType = { FOREGROUND_SERVICE_TYPE_MICROPHONE: 128 }
export const AndroidImportance = { LOW: 2 }
export const AndroidVisibility = { PUBLIC: 1 }
export const AuthorizationStatus = { DENIED: 0, AUTHORIZED: 1 }
export const EventType = { PRESS: 1, ACTION_PRESS: 2, DELIVERED: 3 }

const getState = defineProcessState(() => ({ channelIds: new Set(), handlers: {} }))

async function getNotificationSettings() {
  const isGranted = getMockDevice().notifications.permission === 'granted'
  return { authorizationStatus: AuthorizationStatus[isGranted ? 'AUTHORIZED' : 'DENIED'] }
}

function startService(device, { handlers }, notification) {
  const [stopAction] = notification.android.actions
  const service = {
    title: notification.title,
    isTaskRunning: true,
    pressStop({ isAppVisible = false } = {}) {
      const handleEvent = isAppVisible ? handlers.foreground : handlers.background
      const detail = { notification, pressAction: stopAction.pressAction }
      handleEvent({ type: EventType.ACTION_PRESS, detail })
    }
  }
  device.foregroundService = service
  handlers.serviceTask(notification).then(() => {
    service.isTaskRunning = false
    if (device.foregroundService === service) device.foregroundService = null
  })
}

export default {
  getNotificationSettings,

  registerForegroundService(task) {
    getState().handlers.serviceTask = task
  },

  onForegroundEvent(handler) {
    getState().handlers.foreground = handler
  },

  onBackgroundEvent(handler) {
    getState().handlers.background = handler
  },

  async createChannel({ id }) {
    getState().channelIds.add(id)
  },

  /** A `promptResult` that is a pending promise leaves the prompt open. */
  async requestPermission() {
    const { notifications } = getMockDevice()
    if (notifications.permission === 'undetermined') {
      notifications.permission = await notifications.promptResult
    }
    return getNotificationSettings()
  },

  async displayNotification(notification) {
    const device = getMockDevice()
    const state = getState()
    // On a phone, either of these crashes the app.
    if (!state.channelIds.has(notification.android.channelId)) throw new Error('Bad notification')
    if (device.microphone.permission !== 'granted') throw new Error('SecurityException')
    // Android 14 throws in the service, after this call has resolved.
    if (!device.foregroundService && AppState.currentState === 'background') {
      device.killProcess()
      return
    }

    if (!device.foregroundService) startService(device, state, notification)
    const isVisible = device.notifications.permission === 'granted'
    device.foregroundService.visibleNotification = isVisible ? notification : null
    state.handlers.foreground({ type: EventType.DELIVERED, detail: { notification } })
  },

  async stopForegroundService() {
    getMockDevice().foregroundService = null
  }
}
