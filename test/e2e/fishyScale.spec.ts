import {
  chooseSpecies,
  openNewestEstimate,
  saveEstimate,
  searchSpecies,
  typeMeasurement,
  typeSize
} from './fishyScaleActions'
import { expect, openApp, pressButton, setControls, test } from './fixtures'

const getReadout = page => page.getByTestId('weight-readout')
const getLengthWheel = page => page.getByRole('slider', { name: 'length' })
const getLengthIn = async page => parseFloat(await getLengthWheel(page).getAttribute('aria-valuetext'))
const expectLength = (page, text) => expect(getLengthWheel(page)).toHaveAttribute('aria-valuetext', text)

/** Hovering waits until the sheet has finished opening. */
async function getWheelCenter(page) {
  await getLengthWheel(page).hover()
  const { x, y, width, height } = await getLengthWheel(page).boundingBox()

  return { x: x + width / 2, y: y + height / 2 }
}

/** Touch events with their own timestamps, so that the release velocity does not depend on the machine's load. */
async function startTouchDrag(page, distance, durationMs) {
  const { x, y } = await getWheelCenter(page)
  const session = await page.context().newCDPSession(page)
  const startSeconds = Date.now() / 1000
  const sendTouch = (type, fraction) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [{ x, y: y + distance * fraction }],
      timestamp: startSeconds + (fraction * durationMs) / 1000
    })

  await sendTouch('touchStart', 0)
  for (let moveIndex = 1; moveIndex <= 20; moveIndex++) await sendTouch('touchMove', moveIndex / 20)

  return { release: () => sendTouch('touchEnd', 1) }
}

test('acceptance check 6: a generic 30 × 20 in fish weighs 15.0 lb', async ({ page }) => {
  await openApp(page, '/', { airplane: 'on' })
  await page.getByText('Weigh without a scale').click()
  await expect(page.getByRole('button', { name: 'Generic, change species' })).toBeVisible()

  await typeSize(page, '30', '20')

  await expect(getReadout(page)).toHaveText(/15\.0 lb.*15 lb 0 oz.*approximate/)
})

test.describe('in the sheet', () => {
  test.beforeEach(({ page }) => openApp(page, '/fishy-scale'))

  test('acceptance check 7: a girth over the length asks for a check and disables Save', async ({ page }) => {
    await typeSize(page, '30', '40')

    await expect(getReadout(page)).toContainText('Check measurements')
    await expect(page.getByRole('button', { name: 'Save estimate' })).toBeDisabled()
  })

  test('acceptance check 8: My estimates follows a save, an edit and a delete', async ({ page }) => {
    await typeSize(page, '30', '20')
    await saveEstimate(page)
    await pressButton(page, 'My estimates (1)')
    await expect(page.getByTestId('estimate')).toHaveText(/Generic.*30 × 20 in.*15\.0 lb/)

    await openNewestEstimate(page)
    await page.getByRole('textbox', { name: 'Note' }).fill('Off the jetty')
    await pressButton(page, 'Save changes')
    await expect(page.getByTestId('estimate')).toContainText('Off the jetty')

    await pressButton(page, 'Delete Generic, 15.0 lb')
    await pressButton(page, 'Delete')
    await expect(page.getByText('No estimates yet')).toBeVisible()

    await pressButton(page, 'Weigh a fish')
    await expectLength(page, '30 inches')
  })

  test('the readout follows a drag before the finger lifts, and the sheet stays still', async ({ page }) => {
    const centerBeforeDrag = await getWheelCenter(page)

    const drag = await startTouchDrag(page, 180, 3000)

    await expect(getReadout(page)).toContainText('4.9 lb')
    expect(await getWheelCenter(page)).toEqual(centerBeforeDrag)
    await drag.release()
    await expectLength(page, '23 inches')
  })

  test('a flick spins the wheel far past the dragged distance', async ({ page }) => {
    const drag = await startTouchDrag(page, -130, 80)
    await drag.release()

    await expect.poll(() => getLengthIn(page)).toBeGreaterThan(26)
  })

  test('a tap selects the row under it, which then turns to the center', async ({ page }) => {
    const { x, y } = await getWheelCenter(page)

    await page.touchscreen.tap(x, y + 74)

    await expectLength(page, '24.5 inches')
    const selectedRow = getLengthWheel(page).getByText('24½')
    await expect
      .poll(async () => {
        const box = await selectedRow.boundingBox()
        return Math.abs(box.y + box.height / 2 - y)
      })
      .toBeLessThan(3)
  })

  test('holding + repeats, and stops at the end of the range', async ({ page }) => {
    await typeMeasurement(page, 'length', '78')
    await page.getByRole('button', { name: 'Increase length' }).hover()

    await page.mouse.down()
    await expectLength(page, '80 inches')
    await page.mouse.up()
    await pressButton(page, 'Decrease length')

    await expectLength(page, '79.75 inches')
  })

  test('a double tap on Save stores one estimate, which survives a reload with the units', async ({ page }) => {
    await chooseSpecies(page, 'Red Drum')
    await typeSize(page, '30', '20')
    await page.getByRole('radio', { name: 'Centimeters' }).click()
    await page.getByRole('button', { name: 'Save estimate' }).dblclick()
    await page.getByText('Saved to My estimates').waitFor()

    await page.reload()
    await pressButton(page, 'My estimates (1)')

    await expect(page.getByTestId('estimate')).toHaveText(/Red Drum.*76\.2 × 50\.8 cm.*6\.8 kg/)
  })

  test('the back button closes the picker first, then the sheet', async ({ page }) => {
    await searchSpecies(page, 'ling')
    await page.getByRole('radio', { name: 'Cobia' }).hover()

    await expect(async () => {
      await page.keyboard.press('Escape')
      await expect(page.getByRole('searchbox')).toBeHidden({ timeout: 5000 })
    }).toPass()
    await expect(getReadout(page)).toBeVisible()

    await page.keyboard.press('Escape')
    await expect(getReadout(page)).toBeHidden()
  })

  test('the measuring guide returns with the dials unchanged', async ({ page }) => {
    await typeSize(page, '27½', '15')

    await pressButton(page, 'How to measure')
    await page
      .getByRole('dialog', { name: /measure/i })
      .getByRole('button', { name: 'Close' })
      .click()

    await expect(page).toHaveURL(/fishy-scale/)
    await expectLength(page, '27.5 inches')
  })

  test('a failed edit keeps the note, and a retry stores it', async ({ page }) => {
    await saveEstimate(page)
    await pressButton(page, 'My estimates (1)')
    await openNewestEstimate(page)
    await page.getByRole('textbox', { name: 'Note' }).fill('Live shrimp')

    await setControls(page, { database: 'unwritable' })
    await pressButton(page, 'Save changes')
    await expect(page.getByText('Not saved.')).toBeVisible()
    await setControls(page, { database: 'normal' })
    await pressButton(page, 'Save changes')

    await expect(page.getByTestId('estimate')).toContainText('Live shrimp')
  })
})

test('the drawing of a slender fish does not cover the species button', async ({ page }) => {
  await openApp(page, '/fishy-scale?speciesId=smalltooth-sawfish')

  await chooseSpecies(page, 'Red Drum')

  await expect(page.getByRole('button', { name: 'Red Drum, change species' })).toBeVisible()
})

for (const textScale of ['1', '2'] as const) {
  test(`the readout and Save are in view at 320 × 568 with text scale ${textScale}`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 })
    await openApp(page, '/fishy-scale?speciesId=southern-flounder', { insets: 'plain', textScale })

    await expect(getReadout(page)).toBeInViewport({ ratio: 1 })
    await expect(getLengthWheel(page)).toBeInViewport({ ratio: 1 })
    await expect(page.getByRole('button', { name: 'Save estimate' })).toBeInViewport({ ratio: 1 })
  })
}
