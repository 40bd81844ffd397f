import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { get as requestUrl, type IncomingMessage } from 'node:http'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { json as readJson } from 'node:stream/consumers'

import express from 'express'

import type { ContentManifest } from '@/domain/documents/manifest'
import type { ContentClient } from '@/domain/ports/contentClient'
import { injectFaults, type Fault } from '@dev/server/injectFaults'

import { createContentApp } from '../../server/createContentApp'
import { getEditionBytes } from './testEditions'

export type FaultServer = {
  contentClient: ContentClient
  /** Writes the manifest and its files. The files of earlier editions stay. */
  publishManifest: (manifest: ContentManifest) => void
  removeFile: (fileName: string) => void
  /** Each of the next requests for `fileName` meets one of `faults`, in order. */
  queueFaults: (fileName: string, ...faults: Fault[]) => void
  /** The Range header of each request for `fileName`; null for a request without one. */
  getRanges: (fileName: string) => (string | null)[]
  stopServer: () => void
}

/** The real content server on loopback, behind the fault injector. */
export async function startFaultServer(): Promise<FaultServer> {
  const directory = mkdtempSync(join(tmpdir(), 'tailspot-faults-'))
  const faultsByPath = new Map<string, Fault[]>()
  const requests: { path: string; range: string | null }[] = []

  const server = express()
    .use(
      injectFaults(directory, request => {
        requests.push({ path: request.path, range: request.get('Range') ?? null })
        return faultsByPath.get(request.path)?.shift()
      })
    )
    .use(createContentApp(directory))
    .listen(0, '127.0.0.1')
  await once(server, 'listening')
  const resolveUrl = (relativeUrl: string): string =>
    `http://127.0.0.1:${(server.address() as AddressInfo | null)?.port}/${relativeUrl}`

  return {
    // The native Jest presets replace the global fetch with a stub.
    contentClient: {
      resolveUrl,
      async fetchJson(relativeUrl) {
        const [response] = await once(requestUrl(resolveUrl(relativeUrl), { agent: false }), 'response')
        return readJson(response as IncomingMessage)
      }
    },
    publishManifest(manifest) {
      for (const { remoteUrl } of manifest.documents)
        writeFileSync(join(directory, remoteUrl), getEditionBytes(remoteUrl))
      writeFileSync(join(directory, 'manifest.json'), JSON.stringify(manifest))
    },
    removeFile: fileName => rmSync(join(directory, fileName)),
    queueFaults: (fileName, ...faults) => faultsByPath.set(`/${fileName}`, faults),
    getRanges: fileName => requests.filter(({ path }) => path === `/${fileName}`).map(({ range }) => range),
    stopServer() {
      server.closeAllConnections()
      server.close()
      rmSync(directory, { recursive: true })
    }
  }
}
