import { POSITION_PRESETS } from '@dev/controls/controlSchema'

import { expect, openApp, pinchOpen, pressButton, setControls, test } from './fixtures'
import { addSpot, longPress } from './locationsActions'

// Longer than the camera's animation and the redraw after it.
const ZOOM_SETTLE_TIME_MS = 2000

const listMarkers = page => page.getByTestId('chart-marker')

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox()
  return { x: x + width / 2, y: y + height / 2 }
}

async function openSignpost(page, name, controls) {
  await openApp(page, '/', controls)
  await page.getByText('Locations', { exact: true }).click()
  await pressButton(page, name)
}

test('acceptance 9: without permission the map shows the Gulf, an alphabetical list and the enable link', async ({
  page
}) => {
  await openSignpost(page, /^Boat ramps/, { permission: 'denied' })

  await expect(page.getByRole('button', { name: 'Enable location' })).toBeVisible()
  for (const town of ['Houston', 'Key West']) await expect(page.getByText(town, { exact: true })).toBeInViewport()

  await pressButton(page, 'List')
  const rows = page.getByTestId('place-list').getByRole('button')
  await expect(rows.nth(7)).toBeVisible()
  const names = (await rows.allInnerTexts()).map(text => text.split('\n')[0])
  expect(names).toEqual([...names].sort(new Intl.Collator('en-US', { numeric: true }).compare))

  await setControls(page, { permission: 'granted' })
  await expect(rows.first()).toContainText(/Destin Marina.*1\.2 mi W/)
})

test('acceptance 10: an empty 10 mi radius offers to widen, and 50 mi shows pins', async ({ page }) => {
  await openSignpost(page, /^Boat ramps/, { position: POSITION_PRESETS['Offshore of Destin'] })
  await page.getByRole('radio', { name: '10 mi', exact: true }).click()

  await expect(page.getByText('No places within 10 mi')).toBeVisible()
  await expect(listMarkers(page)).toHaveCount(0)

  await pressButton(page, 'Widen to 50 mi')
  await expect(page.getByRole('radio', { name: '50 mi' })).toBeChecked()
  await expect(listMarkers(page).first()).toBeInViewport()
})

test('acceptance 11: a long press adds a spot, which is still there after a restart', async ({ page }) => {
  const pressPoint = { x: 120, y: 520 }
  await openSignpost(page, /^My spots/, { airplane: 'on' })
  await page.getByLabel('Your position').waitFor()
  await longPress(page, pressPoint)
  await page.getByLabel('Name').fill('Snapper ledge')
  await pressButton(page, 'Save spot')

  const pin = listMarkers(page).and(page.getByLabel('Snapper ledge'))
  await expect(pin).toBeInViewport()

  await page.reload()
  await page.getByLabel('Your position').waitFor()
  await expect
    .poll(() => getCenter(pin))
    .toEqual({ x: expect.closeTo(pressPoint.x, -1), y: expect.closeTo(pressPoint.y, -1) })
})

test('tapping groups zooms in until a pin opens its card', async ({ page }) => {
  await openApp(page, '/map/boat_ramp')
  await page.getByLabel('Your position').waitFor()

  await expect(async () => {
    const centers = await Promise.all((await listMarkers(page).all()).map(getCenter))
    const [nearest] = centers.sort((a, b) => Math.hypot(a.x - 195, a.y - 480) - Math.hypot(b.x - 195, b.y - 480))
    await page.touchscreen.tap(nearest.x, nearest.y - 8)
    await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible({ timeout: 1500 })
  }).toPass()
})

test('a pinch separates the pins and keeps their size', async ({ page }) => {
  await openApp(page, '/map/boat_ramp')
  await page.getByLabel('Your position').waitFor()
  await page.waitForTimeout(ZOOM_SETTLE_TIME_MS)
  const group = page.getByLabel(await listMarkers(page).first().getAttribute('aria-label'), { exact: true })
  await pinchOpen(page, await getCenter(group))

  await expect(group).toHaveCount(0)
  await expect.poll(async () => (await listMarkers(page).first().boundingBox())?.width).toBeCloseTo(48, 0)
})

test('a drag pans the chart, and "Center on me" returns', async ({ page }) => {
  await openApp(page, '/map/marina')
  const user = page.getByLabel('Your position')
  const start = await getCenter(user)
  await page.mouse.move(300, 620)
  await page.mouse.down()
  await page.mouse.move(60, 620, { steps: 12 })
  await page.mouse.up()
  await expect.poll(async () => (await getCenter(user)).x).toBeLessThan(start.x - 150)

  await pressButton(page, 'Center on me')
  await expect.poll(async () => (await getCenter(user)).x).toBeCloseTo(start.x, 0)
})

test('a spot beyond the coastline data is shown after saving', async ({ page }) => {
  await openApp(page, '/map/my_spots')
  await addSpot(page, 'Halibut hole', '59.5 N 151.9 W')

  await expect(listMarkers(page)).toBeInViewport()
})

test('the plain-list map offers the same pins', async ({ page }) => {
  await openApp(page, '/map/boat_ramp', { map: 'list' })
  await pressButton(page, 'Destin Marina')

  await expect(page.getByRole('heading', { name: 'Destin Marina' })).toBeVisible()
})

test('without permission, taps on the groups beside Houston zoom the chart to Galveston', async ({ page }) => {
  await openApp(page, '/map/boat_ramp', { permission: 'denied' })

  for (let tapCount = 0; tapCount < 2; tapCount++) {
    const houston = await getCenter(page.getByText('Houston', { exact: true }))
    const getDistance = ({ x, y }) => (x > houston.x ? Math.hypot(x - houston.x, y - houston.y) : Infinity)
    const centers = await Promise.all((await listMarkers(page).all()).map(getCenter))
    const [group] = centers.sort((a, b) => getDistance(a) - getDistance(b))
    await page.touchscreen.tap(group.x, group.y)
    await page.waitForTimeout(ZOOM_SETTLE_TIME_MS)
  }

  await expect(page.getByText('Galveston', { exact: true })).toBeInViewport()
  await expect(page.getByText('New Orleans', { exact: true })).toHaveCount(0)
})

for (const label of ['Latitude', 'Longitude']) {
  test(`${label} and its error stay above the keyboard of a small phone`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 })
    await openApp(page, '/spots/new?lat=29.5&lng=-87.2', { insets: 'plain' })
    await page.getByLabel('Name').fill('Wreck')
    await page.getByLabel(label).fill('29.5 30')
    // The screen gives up the keyboard's 260 points, as its KeyboardAvoidingView does on a phone.
    await page.setViewportSize({ width: 320, height: 308 })
    await expect(page.getByLabel(label)).toBeInViewport({ ratio: 1 })

    await pressButton(page, 'Save spot')
    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 })
    await expect(page.getByLabel(label)).toBeInViewport({ ratio: 1 })
  })
}

test('a spot saved during a search is shown, also after a tap beside the pins', async ({ page }) => {
  await openApp(page, '/map/my_spots')
  await addSpot(page, 'Snapper ledge', '30.2, -86.6')
  await pressButton(page, 'List')
  await page.getByRole('searchbox').fill('ledge')
  await pressButton(page, 'Map')
  await page.touchscreen.tap(60, 300)
  await longPress(page, { x: 120, y: 520 })
  await page.getByLabel('Name').fill('Wreck')
  await pressButton(page, 'Save spot')

  await expect(page.getByText('2 of 2 within 25 mi')).toBeVisible()
  await expect(page.getByRole('heading', { name: 'Wreck' })).toBeVisible()
})
