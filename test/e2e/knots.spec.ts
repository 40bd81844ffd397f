import knotContent from '@assets/content/knots.json'

import { expect, openApp, pinchOpen, test } from './fixtures'

test('offline, every knot opens from the list and all of its pictures display', async ({ page }) => {
  await openApp(page, '/knots', { airplane: 'on' })

  for (const { name, steps } of knotContent.items) {
    await page.getByRole('button', { name: new RegExp(`^${name}\\.`) }).click()
    const pictures = page.getByRole('button', { name: /^Zoom step/ }).locator('img')
    await expect(pictures).toHaveCount(steps.length)
    for (const picture of await pictures.all()) {
      await picture.scrollIntoViewIfNeeded()
      await expect(picture).toHaveJSProperty('naturalWidth', 1200)
    }
    await page.getByRole('button', { name: 'Back', exact: true }).click()
  }
})

test('the Braid filter survives a visit to a knot', async ({ page }) => {
  await openApp(page, '/knots')
  await page.getByRole('radio', { name: 'Braid' }).click()
  await page.getByRole('button', { name: /^Double Uni/ }).click()
  await page.getByRole('button', { name: 'Back', exact: true }).click()

  await expect(page.getByRole('button', { name: /For mono/ })).toHaveCount(3)
})

test('pinching enlarges a step', async ({ page }) => {
  await openApp(page, '/knots/uni')
  await page.getByRole('button', { name: /^Zoom step 3/ }).click()
  const picture = page.getByRole('dialog').getByRole('img', { name: /^Six wraps/ })
  await expect(picture).toBeVisible()
  const { x, y, width, height } = await picture.boundingBox()

  await pinchOpen(page, { x: x + width / 2, y: y + height / 2 })

  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(width * 1.5)
})
