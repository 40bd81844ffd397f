import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** Has VoiceOver read `message` when it appears. Android does that itself for an `aria-live` view; iOS has none. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
