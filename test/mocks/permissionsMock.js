import { Platform } from 'react-native'

import { getMockDevice } from './mockDevice'

const isAndroid = Platform.OS === 'android'

export const PERMISSIONS = {
  ANDROID: isAndroid ? { RECORD_AUDIO: 'android.permission.RECORD_AUDIO' } : {},
  IOS: isAndroid ? {} : { MICROPHONE: 'ios.permission.MICROPHONE' }
}

function getStatus() {
  const { permission } = getMockDevice().microphone
  return permission === 'undetermined' ? 'denied' : permission
}

export async function check(permissionName) {
  if (!permissionName) return 'unavailable'
  return isAndroid && getStatus() === 'blocked' ? 'denied' : getStatus()
}

export async function request(permissionName) {
  if (!permissionName) return 'unavailable'
  const { microphone } = getMockDevice()
  if (microphone.permission === 'undetermined') microphone.permission = microphone.promptResult
  return getStatus()
}

export async function openSettings() {
  getMockDevice().openedSettingsCount++
}
