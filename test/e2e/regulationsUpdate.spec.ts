import {
  checkForUpdates,
  downloadJurisdiction,
  getJurisdictionCard,
  openFloridaRegulations,
  publishUpdate
} from '../documents/regulationsPage'
import { expect, openApp, setControls, test } from './fixtures'

const THREE_MONTHS_MS = 91 * 24 * 60 * 60 * 1000

test('after three months, on a slow connection that drops, an angler finds a new edition and updates', async ({
  page
}) => {
  const card = getJurisdictionCard(page, 'FL')
  const openTab = name => page.getByRole('tab', { name }).click()
  const getVisibleText = text => page.getByText(text).filter({ visible: true }).last()
  const abortRequest = route => route.abort()

  await test.step('a fresh install downloads Florida', async () => {
    await openApp(page, '/regulations')
    await downloadJurisdiction(page, 'FL')
  })

  await test.step('the launch check fails, and Home warns that the rules may have changed', async () => {
    await publishUpdate(page, 'fl-regulations')
    await page.route('**/manifest.json', abortRequest)
    await page.clock.setSystemTime(Date.now() + THREE_MONTHS_MS)
    await openApp(page, '/', { connection: 'dropped' })
    await expect(page.getByText(/^No update check since .+ Rules may have changed\.$/)).toBeVisible()
  })

  await test.step('one manual check fails, and the next finds the new edition', async () => {
    await page.getByRole('button', { name: 'Regulations. Florida ready offline' }).click()
    await checkForUpdates(page)
    await expect(page.getByText(/^Couldn’t check for updates/)).toBeVisible()

    await page.unroute('**/manifest.json', abortRequest)
    await checkForUpdates(page)
    await expect(card).toContainText(/Update: Mar 1, 2031 · [\d.]+ [KM]B/)
    await expect(page.getByText(/No update check since/)).toHaveCount(0)
  })

  await test.step('the update from Home loses its connection, and the older edition still opens', async () => {
    await openTab('Home')
    await page.getByRole('button', { name: 'Update', exact: true }).click()
    await expect(card).toContainText('Failed: connection lost')
    await expect(card).toContainText('Your older edition still opens.')

    await openTab('Home')
    await page.getByRole('button', { name: 'Regulations. Florida didn’t finish updating' }).click()
    await openFloridaRegulations(page)
    await expect(page.getByText('The new edition didn’t download.')).toBeVisible()
  })

  await test.step('Retry resumes on the slow connection, and the viewer switches to the new edition', async () => {
    await setControls(page, { connection: 'slow' })
    const request = page.waitForRequest('**/*.pdf')
    await page.getByRole('button', { name: 'Retry', exact: true }).click()

    expect((await request).headers().range).toMatch(/^bytes=[1-9]\d*-$/)
    await expect(getVisibleText(/^Downloading [1-9]\d%$/)).toBeVisible()
    await expect(page.getByText('Tailspot summary · Mar 1, 2031 edition')).toBeVisible()
  })

  await test.step('with no signal, the new edition opens and no warning remains', async () => {
    await openApp(page, '/', { airplane: 'on' })
    await page.getByRole('button', { name: 'Regulations. Florida ready offline' }).click()
    await expect(card).toContainText('Ready · Mar 1, 2031 edition')
    await openFloridaRegulations(page)
    await expect(page.getByText(/new(er)? edition|No update check since/i)).toHaveCount(0)
  })
})
