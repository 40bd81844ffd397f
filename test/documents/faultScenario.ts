import { Platform } from 'react-native'

import { PROGRESS_SAMPLE_INTERVAL_MS, STALL_TIMEOUT_MS } from '@/domain/documents/runTransfer'
import type { DownloadStatus } from '@/domain/documents/summarizeLibrary'
import { getDocumentFile } from '@/infrastructure/documents/documentDirectory'
import type { Fault } from '@dev/server/injectFaults'

import { launchLibrary, type LibraryProcess, type Phone } from './launchLibrary'
import { killProcess, startNativeHarness, waitForReceivedBytes, waitUntil } from './nativeHarness'
import type { FaultServer } from './startFaultServer'
import { createManifest, getEditionBytes } from './testEditions'

// The steps that the fault tests share. They follow Florida's regulations through two editions.
export const FIRST_EDITION = 'fl-regulations-r1.pdf'
export const SECOND_EDITION = 'fl-regulations-r2.pdf'

export let server: FaultServer
export let phone: Phone
export let app: LibraryProcess

export async function launchApp(options?: { isOffline: boolean }): Promise<void> {
  app = await launchLibrary(phone, options)
  await app.checkForUpdates()
}

export async function relaunchApp(): Promise<void> {
  app.killAfterSteps(0)
  killProcess()
  await launchApp()
}

export const waitForStatus = (status: DownloadStatus): Promise<void> =>
  waitUntil(() => app.getJurisdiction('FL').status === status)
export const listFiles = (): Promise<string[]> => phone.documentFiles.listFileNames()

export function expectSavedEdition(remoteUrl: string): void {
  const bytes = Buffer.from(getDocumentFile(app.getDocument('fl-regulations')?.saved?.fileName ?? '').bytesSync())
  expect(bytes.equals(getEditionBytes(remoteUrl))).toBe(true)
}

export async function installFlorida(): Promise<void> {
  await app.selectJurisdiction('FL')
  await waitForStatus('ready')
}

export async function publishUpdate(): Promise<void> {
  server.publishManifest(createManifest(2))
  await app.checkForUpdates()
}

export async function retryUntilReady(): Promise<void> {
  await app.refreshJurisdiction('FL')
  await waitForStatus('ready')
}

// Android reports a drop at once. iOS keeps waiting, until the app's own timeout.
export async function waitForDrop(byteCount: number): Promise<void> {
  await waitForReceivedBytes(byteCount)
  if (Platform.OS === 'ios') jest.advanceTimersByTime(STALL_TIMEOUT_MS + PROGRESS_SAMPLE_INTERVAL_MS)
  await waitForStatus('failed')
}

export async function dropFirstEditionAt30(...laterFaults: Fault[]): Promise<void> {
  server.queueFaults(FIRST_EDITION, 'drop-at-30', ...laterFaults)
  await app.selectJurisdiction('FL')
  await waitForDrop(3000)
}

export async function stallFirstEdition(): Promise<void> {
  server.queueFaults(FIRST_EDITION, 'stall-at-99')
  await app.selectJurisdiction('FL')
  await waitForReceivedBytes(9900)
}

export async function setUpFreshInstall(): Promise<void> {
  ;({ server, phone } = await startNativeHarness())
}

export function tearDownScenario(): void {
  killProcess()
  server.stopServer()
}
