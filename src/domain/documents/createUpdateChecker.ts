import type { ContentClient } from '../ports/contentClient'
import type { Clock, IdGenerator } from '../ports/device'
import type { LibraryStore } from './createLibraryStore'
import { manifestSchema, MAX_MANIFEST_BYTES, type ContentManifest } from './manifest'
import { applyManifest } from './recordChanges'

const DAY_MS = 24 * 60 * 60 * 1000

// Seasons open and close at a few weeks' notice, so an older check earns a warning.
const STALE_AFTER_DAYS = 30

/** `rejected`: the response was not a usable, current manifest. Only `accepted` changes the records. */
export type CheckResult = 'accepted' | 'unreachable' | 'rejected' | 'unsaved'

export type UpdateCheckerDependencies = {
  clock: Clock
  idGenerator: IdGenerator
  contentClient: ContentClient
  /** Not awaited, and must not reject. */
  onManifestAccepted: (manifest: ContentManifest) => Promise<void>
}

export type UpdateChecker = {
  /** Concurrent calls share one request. Never rejects. */
  checkForUpdates: () => Promise<CheckResult>
  /** Checks when no check has succeeded within a day. */
  checkIfDue: () => Promise<void>
}

export function createUpdateChecker(dependencies: UpdateCheckerDependencies, store: LibraryStore): UpdateChecker {
  const { clock, idGenerator, contentClient, onManifestAccepted } = dependencies
  let runningCheck: Promise<CheckResult> | null = null

  // Absolute, so that a check dated in the future by a wrong clock does not suppress the next ones.
  function getCheckAgeMs(): number | null {
    const { lastCheck } = store.getState().records
    return lastCheck && Math.abs(clock.getNow().getTime() - Date.parse(lastCheck.checkedAt))
  }

  function setCheckStatus(checkStatus: 'idle' | 'checking' | 'failed'): void {
    store.setState({ checkStatus, isStale: (getCheckAgeMs() ?? 0) > STALE_AFTER_DAYS * DAY_MS })
  }

  function parseManifest(json: unknown): ContentManifest | null {
    try {
      const manifest = manifestSchema.parse(json)
      for (const { remoteUrl } of manifest.documents) contentClient.resolveUrl(remoteUrl)
      return manifest
    } catch {
      return null
    }
  }

  async function runCheck(): Promise<CheckResult> {
    await store.loadRecords()
    setCheckStatus('checking')

    let json: unknown
    try {
      json = await contentClient.fetchJson('manifest.json', MAX_MANIFEST_BYTES)
    } catch {
      return 'unreachable'
    }

    const manifest = parseManifest(json)
    const currentVersion = store.getState().records.lastCheck?.manifest.contentVersion ?? 0
    if (!manifest || manifest.contentVersion < currentVersion) return 'rejected'

    const lastCheck = { manifest, checkedAt: clock.getNow().toISOString() }
    await store.changeRecords(records => applyManifest(records, lastCheck, idGenerator.createId))
    void onManifestAccepted(manifest)
    return 'accepted'
  }

  function checkForUpdates(): Promise<CheckResult> {
    runningCheck ??= runCheck()
      .catch((): CheckResult => 'unsaved')
      .then(result => {
        runningCheck = null
        setCheckStatus(result === 'accepted' ? 'idle' : 'failed')
        return result
      })
    return runningCheck
  }

  return {
    checkForUpdates,
    async checkIfDue() {
      // A request that began before the connection returned may still fail.
      await runningCheck
      if ((getCheckAgeMs() ?? Infinity) > DAY_MS) await checkForUpdates()
    }
  }
}
