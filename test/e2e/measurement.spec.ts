import guideContent from '@assets/content/measureGuides.json'

import { expect, openApp, test } from './fixtures'

test('acceptance 12: opened offline, Measurement displays every guide’s diagram', async ({ page }) => {
  await openApp(page, '/', { airplane: 'on' })
  await page.getByRole('button', { name: /^Measurement/ }).click()

  for (const { imageDescription } of guideContent.items) {
    const diagram = page.getByRole('img', { name: imageDescription })
    await diagram.scrollIntoViewIfNeeded()
    await expect(diagram).toBeInViewport()
    await expect(diagram).toHaveJSProperty('naturalWidth', 1200)
  }
})

test('closing the sheet returns to Home', async ({ page }) => {
  await openApp(page, '/measurement')

  await page.getByRole('button', { name: 'Close' }).click()

  await expect(page.getByRole('dialog')).toBeHidden()
  await expect(page.getByRole('heading', { name: 'Tailspot' })).toBeVisible()
})
