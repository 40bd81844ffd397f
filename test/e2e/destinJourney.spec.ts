import { downloadJurisdiction } from '../documents/regulationsPage'
import { saveEstimate, typeSize } from './fishyScaleActions'
import { expect, openApp, pressButton, setControls, test } from './fixtures'

test('ready at the dock in Destin, an angler names, checks, weighs and marks a snapper with no signal', async ({
  page
}) => {
  await test.step('download state and federal waters', async () => {
    await openApp(page)
    await pressButton(page, /^Regulations/)
    await downloadJurisdiction(page, 'FL')
    await downloadJurisdiction(page, 'FED')
    await setControls(page, { airplane: 'on', position: '29.95,-86.5' })
  })

  await test.step('name the fish', async () => {
    await page.getByRole('tab', { name: 'Fish ID' }).click()
    await page.getByRole('searchbox').fill('snapper')
    await pressButton(page, /^Lane Snapper/)
    await expect(page.getByRole('heading', { name: 'Identifying marks' })).toBeVisible()
  })

  for (const waters of ['Florida', 'Federal']) {
    await test.step(`read the ${waters} limit`, async () => {
      await pressButton(page, new RegExp(`^${waters}.* limits`))
      await expect(page.getByTestId(/^pdf-page/).getByText('Lane snapper', { exact: true })).toBeInViewport()
      await pressButton(page, 'Back')
    })
  }

  await test.step('measure and weigh it', async () => {
    await pressButton(page, 'Weigh this fish')
    await pressButton(page, 'How to measure')
    await page.getByRole('dialog', { name: 'Measurement' }).getByRole('button', { name: 'Close' }).click()
    await typeSize(page, '14', '10 1/2')
    await expect(page.getByText('1 lb 13 oz')).toBeVisible()
    await saveEstimate(page)
    await pressButton(page, 'Close')
    await pressButton(page, 'Back')
  })

  await test.step('save the spot', async () => {
    await page.getByRole('tab', { name: 'Home' }).click()
    await pressButton(page, /^Locations/)
    await pressButton(page, /^My spots/)
    await pressButton(page, 'Add spot')
    await page.getByLabel('Name').fill('Lane ledge')
    await pressButton(page, 'Save spot')
    await expect(page.getByText('29.95000, -86.50000')).toBeVisible()
  })
})
