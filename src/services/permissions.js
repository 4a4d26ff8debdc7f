import { Platform } from 'react-native'
import { PERMISSIONS, check, openSettings, request } from 'react-native-permissions'

const MICROPHONE =
  Platform.OS === 'android' ? PERMISSIONS.ANDROID.RECORD_AUDIO : PERMISSIONS.IOS.MICROPHONE

export function createPermissions() {
  return {
    checkMicrophone: () => check(MICROPHONE),
    requestMicrophone: () => request(MICROPHONE),
    openSettings: () => openSettings('application')
  }
}
