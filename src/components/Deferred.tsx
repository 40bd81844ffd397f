import { useDeferredValue, type ReactNode } from 'react'

/**
 * Mounts `children` in a second render, which React splits across frames. A navigation renders in one uninterrupted
 * run, so this is for content that may follow a frame later.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null
}
