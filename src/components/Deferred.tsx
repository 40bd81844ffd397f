import { startTransition, useEffect, useState, type ReactNode } from 'react'

// Any urgent update, such as download progress, restarts a transition. On a slow phone it might never finish.
export const DEFERRAL_TIMEOUT_MS = 300

/** Mounts `children` in a later render, which React splits across frames, or in one run after the timeout. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(false)

  useEffect(() => {
    startTransition(() => setIsMounted(true))
    const timer = setTimeout(() => setIsMounted(true), DEFERRAL_TIMEOUT_MS)

    return () => clearTimeout(timer)
  }, [])

  return isMounted ? children : null
}
