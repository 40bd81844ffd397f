import { CONTENT_URL } from './addresses'
import { expect, openApp, test } from './fixtures'

test('a setting survives a reload', async ({ page }) => {
  await openApp(page, '/settings')
  await page.getByRole('radio', { name: 'Metric' }).click()

  await page.reload()

  await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked()
})

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } })

  test('the airplane control reaches the app in the phone frame', async ({ page }) => {
    await page.goto(`/?contentUrl=${CONTENT_URL}`)

    await page.getByRole('group', { name: 'Airplane mode' }).getByLabel('on').check()

    await expect(page.frameLocator('iframe').getByText(/No signal/)).toBeVisible()
  })
})
