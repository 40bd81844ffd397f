import type { Page } from '@playwright/test'

import { pressButton } from './fixtures'

// Longer than the long-press threshold of 500 ms.
const HOLD_TIME_MS = 800

export async function longPress(page: Page, { x, y }: { x: number; y: number }): Promise<void> {
  await page.mouse.click(x, y, { delay: HOLD_TIME_MS })
}

export async function addSpot(page: Page, name: string, pair: string, note = ''): Promise<void> {
  await pressButton(page, 'Add spot')
  await page.getByLabel('Name').fill(name)
  await page.getByLabel('Latitude').fill(pair)
  await page.getByLabel('Note').fill(note)
  await pressButton(page, 'Save spot')
  await page.getByRole('heading', { name }).waitFor()
}
