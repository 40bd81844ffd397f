import type { Services } from '@/contexts/services'
import { createContentClient } from '@/infrastructure/content/createContentClient'
import { createDatabase } from '@/infrastructure/database/createDatabase'
import { createAppLifecycle } from '@/infrastructure/device/createAppLifecycle'

import { previewControls } from './controls/previewControls'
import { openPreviewConnection } from './database/openPreviewConnection'
import { createPreviewDocumentServices } from './documents/createPreviewDocumentServices'
import { createPreviewPlaceServices } from './places/createPreviewPlaceServices'

const isOffline = (): boolean => previewControls.getState().airplane === 'on'

export function createPreviewServices(): Services {
  return {
    ...createPreviewDocumentServices(),
    ...createPreviewPlaceServices(),
    appLifecycle: createAppLifecycle(),
    clock: { getNow: () => new Date() },
    connectivity: {
      isOffline,
      subscribe: listener =>
        previewControls.subscribe((controls, previous) => controls.airplane !== previous.airplane && listener())
    },
    contentClient: createContentClient({
      contentUrl: previewControls.getState().contentUrl,
      allowsPlainHttp: true,
      fetch: (url, options) =>
        isOffline() ? Promise.reject(new TypeError('Network request failed')) : fetch(url, options)
    }),
    database: createDatabase(openPreviewConnection),
    externalLinks: {
      openUrl: async url => void open(url, '_blank', 'noopener'),
      openSystemSettings: async () => alert('A phone opens its settings here. Use the controls beside the preview.')
    },
    haptics: { playTick: () => {}, playSuccess: () => {} },
    idGenerator: { createId: () => crypto.randomUUID() },
    keepAwake: { acquireLock: () => () => {} },
    keyValueStorage: {
      getString: key => localStorage.getItem(key) ?? undefined,
      setString: (key, value) => localStorage.setItem(key, value)
    }
  }
}
