import { setImmediate } from 'node:timers/promises'

import type { ContentClient } from '@/domain/ports/contentClient'

import { openTestConnection } from '../openTestConnection'
import { createFakeDocumentServices, type FakeDocumentServices } from './createFakeDocumentServices'
import type { FakeTransport } from './createFakeTransport'
import type { Phone } from './launchLibrary'
import { createManifest } from './testEditions'

/** `manifest` is the next response: any JSON value, or an Error to reject with. */
export type FakeContentClient = ContentClient & { manifest: unknown; requestCount: number }

export type FakePhone = Phone & FakeDocumentServices & { contentClient: FakeContentClient }

export function createFakeContentClient(): FakeContentClient {
  const client: FakeContentClient = {
    manifest: createManifest(),
    requestCount: 0,
    resolveUrl(relativeUrl) {
      const { href, origin } = new URL(relativeUrl, 'https://content.test/')
      if (origin !== 'https://content.test') throw new Error(`URL "${relativeUrl}" is outside the content server`)
      return href
    },
    async fetchJson() {
      client.requestCount += 1
      if (client.manifest instanceof Error) throw client.manifest
      return client.manifest
    }
  }
  return client
}

export async function createFakePhone(): Promise<FakePhone> {
  return {
    ...createFakeDocumentServices(),
    contentClient: createFakeContentClient(),
    connection: await openTestConnection()
  }
}

/** The fakes settle through promises alone, so one turn of the event loop runs all that can run. */
export function flushPromises(): Promise<void> {
  return setImmediate()
}

export async function completeTransfers(transport: FakeTransport, flush = flushPromises): Promise<void> {
  await flush()
  for (let transfer = transport.findRunningTransfer(); transfer; transfer = transport.findRunningTransfer()) {
    transfer.complete()
    await flush()
  }
}
