import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription.remove()
}

// iOS is 'inactive' behind a system prompt or the control centre, where the app is still visible.
const getIsActive = () => AppState.currentState !== 'background'

export const useIsAppActive = () => useSyncExternalStore(subscribeToAppState, getIsActive)
