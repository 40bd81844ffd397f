import type { AppLifecycle, Unsubscribe } from '../ports/device'
import type { Coordinates } from './geodesy'

export type LocationFix = Coordinates & { accuracyM: number | null; timestampMs: number }

export type LocationProvider = {
  /** Shows the system prompt if the system still allows it. */
  requestPermission: () => Promise<boolean>
  hasPermission: () => Promise<boolean>
  areServicesEnabled: () => Promise<boolean>
  openServicesSettings: () => Promise<void>
  getLastKnownFix: (maxAgeMs: number) => Promise<LocationFix | null>
  watchPosition: (onFix: (fix: LocationFix) => void) => Promise<Unsubscribe>
}

export type LocationState =
  { status: 'checking' | 'denied' | 'servicesOff' | 'searching' } | { status: 'located'; fix: LocationFix }

// Good enough to list what is nearby while the GPS starts, which can take minutes without a network.
const MAX_LAST_KNOWN_AGE_MS = 5 * 60_000

// Android's quick settings switch location on without the app leaving the foreground.
const RETRY_INTERVAL_MS = 3000

// A boat at 25 knots covers about 130 m in this time.
const MAX_FRESH_AGE_MS = 10_000

// An "approximate location" grant and a cell-tower fix are both far coarser than this.
const MAX_PRECISE_ACCURACY_M = 100

/** Whether `fix` is recent and precise enough to be saved as a spot. */
export function canMarkSpot(fix: LocationFix, now: Date): boolean {
  return now.getTime() - fix.timestampMs <= MAX_FRESH_AGE_MS && (fix.accuracyM ?? Infinity) <= MAX_PRECISE_ACCURACY_M
}

/** Reports the location state until unsubscribed, and checks again on each return to the foreground. */
export function trackLocation(
  { location, appLifecycle }: { location: LocationProvider; appLifecycle: AppLifecycle },
  { shouldPrompt }: { shouldPrompt: boolean },
  onChange: (state: LocationState) => void
): Unsubscribe {
  let attemptId = 0
  let isCheckingPermission = false
  let stopAttempt: Unsubscribe | undefined

  function cancelAttempt(): void {
    attemptId++
    stopAttempt?.()
    stopAttempt = undefined
  }

  async function startAttempt(checkPermission: () => Promise<boolean>): Promise<void> {
    cancelAttempt()
    const ownAttemptId = attemptId
    const isCurrent = (): boolean => ownAttemptId === attemptId

    function reportAndRetry(state: LocationState): void {
      onChange(state)
      const timer = setTimeout(recheck, RETRY_INTERVAL_MS)
      stopAttempt = () => clearTimeout(timer)
    }

    try {
      isCheckingPermission = true
      const isGranted = await checkPermission().finally(() => (isCheckingPermission = false))
      const areServicesEnabled = await location.areServicesEnabled()
      if (!isCurrent()) return
      // iOS reports a denied permission while services are off, so services come first.
      if (!areServicesEnabled) return reportAndRetry({ status: 'servicesOff' })
      if (!isGranted) return onChange({ status: 'denied' })

      const lastKnownFix = await location.getLastKnownFix(MAX_LAST_KNOWN_AGE_MS)
      if (!isCurrent()) return
      onChange(lastKnownFix ? { status: 'located', fix: lastKnownFix } : { status: 'searching' })

      const stopWatching = await location.watchPosition(fix => isCurrent() && onChange({ status: 'located', fix }))
      if (isCurrent()) stopAttempt = stopWatching
      else stopWatching()
    } catch {
      if (isCurrent()) reportAndRetry({ status: 'searching' })
    }
  }

  function recheck(): void {
    // The system prompt itself causes a foreground event, which can arrive before its answer.
    if (!isCheckingPermission) void startAttempt(location.hasPermission)
  }

  void startAttempt(shouldPrompt ? location.requestPermission : location.hasPermission)
  const unsubscribeFromForeground = appLifecycle.subscribeToForeground(recheck)

  return () => {
    unsubscribeFromForeground()
    cancelAttempt()
  }
}
