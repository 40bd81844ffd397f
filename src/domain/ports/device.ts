export type Unsubscribe = () => void

export type Connectivity = {
  /** False while the state is unknown. */
  isOffline: () => boolean
  subscribe: (listener: () => void) => Unsubscribe
}

export type AppLifecycle = {
  subscribeToForeground: (listener: () => void) => Unsubscribe
}

export type ExternalLinks = {
  /** Rejects when no app handles `url`. */
  openUrl: (url: string) => Promise<void>
  openSystemSettings: () => Promise<void>
}

export type Haptics = {
  playTick: () => void
  playSuccess: () => void
}

export type KeepAwake = {
  /** Keeps the screen on until the returned function is called. */
  acquireLock: () => Unsubscribe
}

export type Clock = { getNow: () => Date }

export type IdGenerator = { createId: () => string }

export type DeviceServices = {
  appLifecycle: AppLifecycle
  clock: Clock
  connectivity: Connectivity
  externalLinks: ExternalLinks
  haptics: Haptics
  idGenerator: IdGenerator
  keepAwake: KeepAwake
}
