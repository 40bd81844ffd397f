import { expect, openApp, pressButton, test } from './fixtures'

test('a visitor to Galveston, in metric and with location denied, finds a ramp, bait and a knot for braid', async ({
  page
}) => {
  const rows = page.getByTestId('place-list').getByRole('button')
  const openTab = name => page.getByRole('tab', { name }).click()

  async function searchByTown(signpostName, query) {
    await pressButton(page, signpostName)
    await pressButton(page, 'Search by town')
    await page.getByRole('searchbox', { name: 'Search places' }).pressSequentially(query)
  }

  await openApp(page, '/', { permission: 'denied' })
  await openTab('Settings')
  await page.getByRole('radio', { name: 'Metric' }).click()
  await openTab('Home')
  await page.getByText('Locations', { exact: true }).click()

  await test.step('a ramp on the island, in the list and on the chart', async () => {
    await searchByTown(/^Boat ramps/, 'galveston ')
    const ramp = rows.filter({ hasText: 'Lee and Joe Jamail Bay Park' })
    await expect(ramp).toContainText('4.1 km SW')
    await expect(ramp).toBeInViewport()
    await expect(rows.filter({ hasText: 'Texas City Dike' })).toBeInViewport()

    await ramp.click()
    await pressButton(page, 'Map')
    await expect(page.getByText('Texas City', { exact: true })).toBeInViewport()
    await expect(page.getByTestId('chart-marker').and(page.getByLabel(/Jamail/))).toBeInViewport()
    await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible()
    await pressButton(page, 'Back')
  })

  await test.step('live bait', async () => {
    await page.getByText('Locations', { exact: true }).last().click()
    await searchByTown(/^Bait & tackle/, 'Galveston, TX')
    await expect(rows).toHaveCount(2)
    await expect(rows.filter({ hasText: 'Eagle Point Fishing Camp' })).toContainText(/live bait.*24 km NW/)
    await expect(page.getByText(/list is incomplete/)).toBeVisible()
    await pressButton(page, 'Back')
  })

  await test.step('a knot for braid', async () => {
    await openTab('Knots')
    await page.getByRole('radio', { name: 'Braid' }).click()
    await pressButton(page, /^Palomar/)
    await expect(page.getByRole('button', { name: /^Zoom step 1/ })).toBeVisible()
  })
})
