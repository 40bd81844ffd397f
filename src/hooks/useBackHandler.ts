import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { BackHandler } from 'react-native'

/** Replaces the action of Android's back button while the screen is focused. */
export function useBackHandler(onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack()
        return true
      })

      return () => subscription.remove()
    }, [onBack])
  )
}
