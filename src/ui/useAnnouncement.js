import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Speaks `text` when it appears or changes. The 'alert' and 'status' roles alone are silent on a phone. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}
