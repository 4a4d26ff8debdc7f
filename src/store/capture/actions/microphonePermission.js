import { selectPreferences, setPreferences } from '../../preferences'
import { showToast } from '../../toasts'
import { microphonePermissionChanged, recorderErrorChanged, selectCapture } from '../captureSlice'
import { syncMeter } from './syncMeter'

function resolvePermission(result, { wasPrompted, state }) {
  if (result === 'granted') return 'granted'
  if (result !== 'denied' || wasPrompted) return 'blocked'
  // On Android a check returns 'denied' both before the first prompt and after a refusal.
  const wasRefused =
    selectCapture(state).microphonePermission === 'blocked' ||
    selectPreferences(state).isMicrophoneBlocked
  return wasRefused ? 'blocked' : 'undetermined'
}

/** Resolves to the new `microphonePermission`, or to null if the system did not answer. */
export function updatePermission({ shouldPrompt }) {
  return async (dispatch, getState, { permissions }) => {
    let result
    try {
      result = await (shouldPrompt
        ? permissions.requestMicrophone()
        : permissions.checkMicrophone())
    } catch {
      dispatch(recorderErrorChanged('recorderUnavailable'))
      return null
    }

    // A refusal that the system lets the app ask about again is not remembered over a relaunch.
    if (result === 'granted' || result === 'blocked') {
      const isMicrophoneBlocked = result === 'blocked'
      if (isMicrophoneBlocked !== selectPreferences(getState()).isMicrophoneBlocked) {
        dispatch(setPreferences({ isMicrophoneBlocked }))
      }
    }
    const permission = resolvePermission(result, { wasPrompted: shouldPrompt, state: getState() })
    dispatch(microphonePermissionChanged(permission))
    return permission
  }
}

function updatePermissionAndMeter(options) {
  return async dispatch => {
    await dispatch(updatePermission(options))
    await dispatch(syncMeter())
  }
}

/** Reads the permission without prompting. */
export const checkMicrophone = () => updatePermissionAndMeter({ shouldPrompt: false })

export const requestMicrophone = () => updatePermissionAndMeter({ shouldPrompt: true })

export function openMicrophoneSettings() {
  return async (dispatch, getState, { permissions }) => {
    try {
      await permissions.openSettings()
    } catch {
      dispatch(showToast({ messageKey: 'capture.settingsFailed' }))
    }
  }
}
