import { fireEvent, screen } from 'expo-router/testing-library'

import { advanceTime, renderApp } from '@test/renderApp'

import { getKnots } from '../knotContent'

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }))
  await advanceTime(500)
}

test('the list shows each knot’s name and use under its job', async () => {
  await renderApp('/knots')

  for (const title of ['Line to hook', 'Line to line', 'Loops']) {
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen()
  }
  for (const { name, use } of getKnots()) {
    expect(screen.getByText(name)).toBeOnTheScreen()
    expect(screen.getByText(use)).toBeOnTheScreen()
  }
})

test('the Braid filter leaves only the knots that hold in braid', async () => {
  await renderApp('/knots')

  fireEvent.press(screen.getByRole('radio', { name: 'Braid' }))

  expect(screen.getByText('Palomar')).toBeOnTheScreen()
  expect(screen.queryByText('Improved Clinch')).toBeNull()
  expect(screen.queryByText('Loops')).toBeNull()
})

test.each(getKnots())('$name shows its steps in order', async ({ id, steps }) => {
  await renderApp(`/knots/${id}`)

  expect(screen.getAllByLabelText(/^Step \d of/).map(element => element.props['aria-label'])).toEqual(
    steps.map((step, index) => `Step ${index + 1} of ${steps.length}. ${step.caption}`)
  )
})

test('a step opens full screen and closes again', async () => {
  await renderApp('/knots/palomar')

  await pressButton(/^Zoom step 3/)
  expect(screen.getByRole('heading', { name: 'Step 3 of 5' })).toBeOnTheScreen()

  await pressButton('Close')
  expect(screen.queryByRole('heading', { name: 'Step 3 of 5' })).toBeNull()
})

test('the screen stays awake only while a knot is open', async () => {
  const { keepAwake } = await renderApp('/knots')
  expect(keepAwake.acquireLock).not.toHaveBeenCalled()

  await pressButton(/^Palomar/)
  const [{ value: releaseLock }] = keepAwake.acquireLock.mock.results
  expect(releaseLock).not.toHaveBeenCalled()

  await pressButton('Back')
  expect(keepAwake.acquireLock).toHaveBeenCalledTimes(1)
  expect(releaseLock).toHaveBeenCalledTimes(1)
})

test('an unknown knot says so, and leads to the list', async () => {
  await renderApp('/knots/constructor')
  expect(screen.getByText('Knot not found')).toBeOnTheScreen()

  await pressButton('See all knots')

  expect(screen).toHavePathname('/knots')
})
