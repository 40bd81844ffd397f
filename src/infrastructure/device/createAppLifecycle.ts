import { AppState } from 'react-native'

import type { AppLifecycle } from '@/domain/ports/device'

export function createAppLifecycle(): AppLifecycle {
  return {
    subscribeToForeground: listener => {
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') listener()
      })

      return () => subscription.remove()
    }
  }
}
