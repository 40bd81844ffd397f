import { randomUUID } from 'expo-crypto'
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { openSettings, openURL } from 'expo-linking'

import type { DeviceServices } from '@/domain/ports/device'

import { createAppLifecycle } from './createAppLifecycle'
import { createNetInfoConnectivity } from './createNetInfoConnectivity'

// Haptics and the wake lock are comforts: a phone that refuses them must not fail the action that asked.
function ignoreRejection(promise: Promise<void>): void {
  promise.catch(() => {})
}

export function createNativeDeviceServices(): DeviceServices {
  return {
    appLifecycle: createAppLifecycle(),
    clock: { getNow: () => new Date() },
    connectivity: createNetInfoConnectivity(),
    externalLinks: {
      openUrl: async url => {
        await openURL(url)
      },
      openSystemSettings: openSettings
    },
    haptics: {
      playTick: () => ignoreRejection(selectionAsync()),
      playSuccess: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success))
    },
    idGenerator: { createId: randomUUID },
    keepAwake: {
      acquireLock: () => {
        const tag = randomUUID()
        ignoreRejection(activateKeepAwakeAsync(tag))

        return () => ignoreRejection(deactivateKeepAwake(tag))
      }
    }
  }
}
