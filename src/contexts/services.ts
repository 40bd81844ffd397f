import { createContext, use } from 'react'

import type { ContentClient } from '@/domain/ports/contentClient'
import type { Database } from '@/domain/ports/database'
import type { DeviceServices } from '@/domain/ports/device'
import type { KeyValueStorage } from '@/domain/ports/keyValueStorage'

import type { DocumentServices } from './documentServices'
import type { PlaceServices } from './placeServices'

/** Everything that differs between a phone, the preview and a test. */
export type Services = DeviceServices &
  DocumentServices &
  PlaceServices & { contentClient: ContentClient; database: Database; keyValueStorage: KeyValueStorage }

export const ServicesContext = createContext<Services | null>(null)

export function useServices(): Services {
  const services = use(ServicesContext)
  if (!services) throw new Error('useServices requires a ServicesContext provider')

  return services
}

/** Returns a getter that calls `createInstance` once for each Services object, on first use. */
export function createServiceGetter<Instance extends object>(
  createInstance: (services: Services) => Instance
): (services: Services) => Instance {
  const instances = new WeakMap<Services, Instance>()

  return services => {
    const instance = instances.get(services) ?? createInstance(services)
    instances.set(services, instance)

    return instance
  }
}

/** Returns a hook for a store or repository that is created on first use and shared by all screens. */
export function createServiceHook<Instance extends object>(
  createInstance: (services: Services) => Instance
): () => Instance {
  const getInstance = createServiceGetter(createInstance)

  return function useInstance() {
    return getInstance(useServices())
  }
}
