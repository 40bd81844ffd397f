import { setTimeout as delay } from 'node:timers/promises'

import { createNativeDocumentFiles } from '@/infrastructure/documents/createNativeDocumentFiles'
import { createNativeDownloadTransport } from '@/infrastructure/downloads/createNativeDownloadTransport'

import { openTestConnection } from '../openTestConnection'
import { killNativeTasks, nativeSystem, resetNativeSystem } from './fakeNativeDownloadTask'
import type { Phone } from './launchLibrary'
import { startFaultServer, type FaultServer } from './startFaultServer'
import { createManifest } from './testEditions'

const POLL_INTERVAL_MS = 2
const MAX_POLL_COUNT = 10_000

export type NativeHarness = { server: FaultServer; phone: Phone }

/** A fresh install with the real adapters, and a server that publishes revision 1. The app's timers are fake. */
export async function startNativeHarness(): Promise<NativeHarness> {
  jest.useRealTimers()
  resetNativeSystem()
  const [server, connection] = await Promise.all([startFaultServer(), openTestConnection()])
  server.publishManifest(createManifest())
  // Sockets need the real nextTick and setImmediate.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] })

  const adapters = { documentFiles: createNativeDocumentFiles(), downloadTransport: createNativeDownloadTransport() }
  return { server, phone: { ...adapters, connection, contentClient: server.contentClient } }
}

export function killProcess(): void {
  killNativeTasks()
  jest.clearAllTimers()
}

/** Waits in real time for socket events. The app's timers do not advance. */
export async function waitUntil(isMet: () => unknown): Promise<void> {
  for (let pollCount = 0; !(await isMet()); pollCount += 1) {
    if (pollCount === MAX_POLL_COUNT) throw new Error(`Timed out waiting for ${isMet.toString()}`)
    await delay(POLL_INTERVAL_MS)
  }
}

export function waitForReceivedBytes(byteCount: number): Promise<void> {
  return waitUntil(() => nativeSystem.tasks.some(task => task.bytes.length === byteCount))
}
