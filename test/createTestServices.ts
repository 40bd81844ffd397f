import { randomUUID } from 'node:crypto'

import type { Services } from '@/contexts/services'
import { createDatabase } from '@/infrastructure/database/createDatabase'

import { createFakeDocumentServices } from './documents/createFakeDocumentServices'
import {
  createFakeAppLifecycle,
  createFakeConnectivity,
  createMemoryStorage,
  type FakeAppLifecycle,
  type FakeConnectivity
} from './fakeDevice'
import { openTestConnection } from './openTestConnection'
import { createFakePlaceServices } from './places/createFakePlaceServices'

export type TestServices = Services &
  ReturnType<typeof createFakeDocumentServices> &
  ReturnType<typeof createFakePlaceServices> & { appLifecycle: FakeAppLifecycle; connectivity: FakeConnectivity }

/** A fresh install whose content server is unreachable. Replace any port by spreading the result. */
export async function createTestServices(): Promise<TestServices> {
  // WebAssembly does not finish compiling under the fake timers that an earlier render left on.
  jest.useRealTimers()
  const connection = await openTestConnection()

  return {
    ...createFakeDocumentServices(),
    ...createFakePlaceServices(),
    appLifecycle: createFakeAppLifecycle(),
    clock: { getNow: () => new Date() },
    connectivity: createFakeConnectivity(),
    contentClient: {
      resolveUrl: relativeUrl => `https://content.test/${relativeUrl}`,
      fetchJson: jest.fn(() => Promise.reject(new TypeError('Network request failed')))
    },
    database: createDatabase(async () => connection),
    externalLinks: { openUrl: jest.fn(async () => {}), openSystemSettings: jest.fn(async () => {}) },
    haptics: { playTick: jest.fn(), playSuccess: jest.fn() },
    idGenerator: { createId: randomUUID },
    keepAwake: { acquireLock: jest.fn(() => jest.fn()) },
    keyValueStorage: createMemoryStorage()
  }
}
