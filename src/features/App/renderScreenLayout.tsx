import type { ReactElement } from 'react'

import { Deferred } from '@/components/Deferred'

// Home, and the tabs around it, must be on screen when the splash screen hides.
const LAUNCH_ROUTE_NAMES = ['(tabs)', 'index']

type ScreenLayoutProps = { route: { name: string }; children: ReactElement }

/** A navigator's `screenLayout`. A navigation renders in one uninterrupted run, so the screen itself follows it. */
export function renderScreenLayout({ route, children }: ScreenLayoutProps): ReactElement {
  return LAUNCH_ROUTE_NAMES.includes(route.name) ? children : <Deferred>{children}</Deferred>
}
