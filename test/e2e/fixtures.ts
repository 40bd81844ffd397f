import { test as baseTest, expect, type Page } from '@playwright/test'

import { CONTROLS_STORAGE_KEY, type PreviewControls } from '@dev/controls/controlSchema'

import { CONTENT_URL } from './addresses'

// The browser logs each failed request itself, and tests cause those on purpose.
const NETWORK_LOG = /^Failed to load resource/

/** Fails any test in which the app throws, or logs a warning or an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = []
    page.on('pageerror', error => problems.push(error.message))
    page.on('console', message => {
      const isProblem = ['warning', 'error'].includes(message.type()) && !NETWORK_LOG.test(message.text())
      if (isProblem) problems.push(message.text())
    })

    await runTest(page)

    expect(problems).toEqual([])
  }
})

export async function openApp(page: Page, path = '/', controls: Partial<PreviewControls> = {}): Promise<void> {
  const query = new URLSearchParams({ contentUrl: CONTENT_URL, ...controls })
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`)
  await page.getByRole('heading').first().waitFor()
}

/** Changes the controls while the app runs, as the panel beside the preview does. */
export async function setControls(page: Page, changes: Partial<PreviewControls>): Promise<void> {
  await page.evaluate(
    ([key, values]) => {
      localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage.getItem(key) ?? '{}'), ...values }))
      dispatchEvent(new StorageEvent('storage', { key }))
    },
    [CONTROLS_STORAGE_KEY, changes] as const
  )
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).first().click()
}

/** Spreads two fingers from `center`, to three times their first distance. */
export async function pinchOpen(page: Page, center: { x: number; y: number }): Promise<void> {
  const session = await page.context().newCDPSession(page)
  const getTouchPoints = (offset: number): { x: number; y: number; id: number }[] =>
    [-1, 1].map((direction, id) => ({ x: center.x + direction * offset, y: center.y, id }))

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(40) })
  for (let offset = 50; offset <= 120; offset += 10) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(offset) })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

export { expect }
