import type { AppLifecycle, Connectivity } from '@/domain/ports/device'
import type { KeyValueStorage } from '@/domain/ports/keyValueStorage'

function createEmitter(): { subscribe: Connectivity['subscribe']; emitEvent: () => void } {
  const listeners = new Set<() => void>()

  return {
    subscribe: listener => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    emitEvent: () => listeners.forEach(listener => listener())
  }
}

export type FakeConnectivity = Connectivity & { setOffline: (isOffline: boolean) => void }

export function createFakeConnectivity(): FakeConnectivity {
  const { subscribe, emitEvent } = createEmitter()
  let isOffline = false

  return {
    subscribe,
    isOffline: () => isOffline,
    setOffline: value => {
      isOffline = value
      emitEvent()
    }
  }
}

export type FakeAppLifecycle = AppLifecycle & { enterForeground: () => void }

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const { subscribe, emitEvent } = createEmitter()

  return { subscribeToForeground: subscribe, enterForeground: emitEvent }
}

export function createMemoryStorage(initialValues: Record<string, string> = {}): KeyValueStorage {
  const values = new Map(Object.entries(initialValues))

  return { getString: key => values.get(key), setString: (key, value) => void values.set(key, value) }
}
