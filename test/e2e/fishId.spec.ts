import { expect, openApp, pinchOpen, pressButton, test } from './fixtures'

const getRows = page => page.getByRole('button').filter({ has: page.locator('img') })

test('acceptance 1: a fresh install in airplane mode lists over 100 species', async ({ page }) => {
  await openApp(page, '/', { airplane: 'on' })
  await page.getByRole('button', { name: /^Fish ID/ }).click()
  await page.getByText('African Pompano').hover()
  const rowTexts = new Set()

  // The list mounts only the rows near the screen, so they are counted while it scrolls.
  await expect
    .poll(
      async () => {
        for (const text of await getRows(page).allTextContents()) rowTexts.add(text)
        await page.mouse.wheel(0, 500)
        return rowTexts.size
      },
      { intervals: [100], timeout: 60_000 }
    )
    .toBeGreaterThanOrEqual(120)
})

test('acceptance 1: a search for "snapper" filters the rows', async ({ page }) => {
  await openApp(page, '/fish', { airplane: 'on' })

  await page.getByRole('searchbox').fill('snapper')

  await expect(page.getByText('Red Snapper', { exact: true })).toBeVisible()
  await expect(getRows(page).filter({ hasNotText: /snapper/i })).toHaveCount(0)
})

test.describe('the full-screen drawing', () => {
  const CENTER = { x: 195, y: 430 }

  async function openDrawing(page) {
    await openApp(page, '/species/red-drum')
    await page.getByRole('button', { name: 'Zoom in on the drawing' }).click()
    const drawing = page.getByRole('img', { name: 'Enlarged drawing of Red Drum' })
    await drawing.hover()

    return () => drawing.boundingBox()
  }

  test('grows with a pinch', async ({ page }) => {
    const getBox = await openDrawing(page)

    await pinchOpen(page, CENTER)

    await expect.poll(async () => (await getBox()).width).toBeGreaterThan(600)
  })

  test('grows with a double tap', async ({ page }) => {
    const getBox = await openDrawing(page)

    await page.mouse.dblclick(CENTER.x, CENTER.y)

    await expect.poll(async () => (await getBox()).width).toBe(975)
  })

  test('pans as far as its edge', async ({ page }) => {
    const getBox = await openDrawing(page)
    await pinchOpen(page, CENTER)

    await page.mouse.move(5, CENTER.y)
    await page.mouse.down()
    await page.mouse.move(389, CENTER.y, { steps: 40 })

    await expect.poll(async () => Math.abs((await getBox()).x)).toBeLessThan(1)
  })
})

test('fast typing that shrinks the list leaves the right row', async ({ page }) => {
  await openApp(page, '/fish')

  await page.getByRole('searchbox').pressSequentially('speckled trout')

  await expect(getRows(page)).toHaveText([/^Spotted Seatrout/])
})

test.describe('a scrolled list', () => {
  async function scrollToCobia(page) {
    await openApp(page, '/fish')
    await page.getByText('African Pompano').hover()
    const row = page.getByRole('button', { name: /^Cobia/ })
    await expect(async () => {
      await page.mouse.wheel(0, 300)
      await expect(row).toBeInViewport({ timeout: 200 })
    }).toPass({ intervals: [50] })

    return row
  }

  test('keeps its position after a fish is opened and closed', async ({ page }) => {
    const row = await scrollToCobia(page)

    await row.click()
    await pressButton(page, 'Back')

    await expect(row).toBeInViewport()
  })

  test('returns to its top when the category changes', async ({ page }) => {
    await scrollToCobia(page)

    await page.getByRole('radio', { name: 'Inshore' }).click()

    await expect(page.getByText('Alligator Gar')).toBeInViewport()
  })
})
