import { act, renderRouter } from 'expo-router/testing-library'
import type { PropsWithChildren } from 'react'

import { ServicesContext } from '@/contexts/services'

import { createTestServices, type TestServices } from './createTestServices'

/** Renders the real routes at `initialUrl`, and turns on fake timers. */
export async function renderApp(initialUrl: string, givenServices?: TestServices): Promise<TestServices> {
  const services = givenServices ?? (await createTestServices())

  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }: PropsWithChildren) => <ServicesContext value={services}>{children}</ServicesContext>
  })
  await advanceTime(100)

  return services
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}
