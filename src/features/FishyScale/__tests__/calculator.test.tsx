import { act, fireEvent, screen } from 'expo-router/testing-library'
import { Modal } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { advanceTime, renderApp } from '@test/renderApp'

import { ROW_PITCH, WHEEL_HEIGHTS } from '../dial/drumGeometry'
import { chooseSpecies, getReadout, pressButton, typeMeasurement, typeSize } from './screenActions'

const getLengthDial = () => screen.getByRole('adjustable', { name: /length/ })
const expectLength = text => expect(getLengthDial()).toHaveAccessibilityValue({ text })
const countEstimates = async ({ database }) => (await database.getRows('SELECT id FROM catch_estimates')).length

async function dragLength(rowCount, velocityY = 0) {
  const translationY = -rowCount * ROW_PITCH
  act(() =>
    fireGestureHandler(getByGestureTestId('length-pan'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY: 0 },
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY, velocityY }
    ])
  )
  await advanceTime(50)
}

async function tapLength(offsetY) {
  act(() => fireGestureHandler(getByGestureTestId('length-tap'), [{ y: WHEEL_HEIGHTS[5] / 2 + offsetY }]))
  await advanceTime(300)
}

describe('the wheels', () => {
  let services
  beforeEach(async () => {
    services = await renderApp('/fishy-scale')
  })

  it('snap a drag to the nearest step, with a haptic tick', async () => {
    await dragLength(3.4)
    await advanceTime(500)

    expectLength('24.75 inches')
    expect(services.haptics.playTick).toHaveBeenCalled()
  })

  it('keep turning after a fling', async () => {
    await dragLength(1, -20 * ROW_PITCH)
    await advanceTime(2000)

    expectLength('26.25 inches')
  })

  it('stop at the end of the range', async () => {
    await dragLength(-1, 1000 * ROW_PITCH)
    await advanceTime(2000)

    expectLength('6 inches')
    expect(screen.getByRole('button', { name: 'Decrease length' })).toBeDisabled()
  })

  it('end a spin at a typed value', async () => {
    await dragLength(1, -200 * ROW_PITCH)
    await typeMeasurement('length', '30')
    await advanceTime(2000)

    expectLength('30 inches')
  })

  it('select a tapped row', async () => {
    await tapLength(-ROW_PITCH)

    expectLength('23.75 inches')
  })

  it('open typed entry on a tap of the selected row', async () => {
    await tapLength(0)

    expect(screen.getByText('6–80 in')).toBeOnTheScreen()
  })

  it('mount seven rows each', () => {
    expect(screen.getAllByTestId('wheel-row', { includeHiddenElements: true })).toHaveLength(14)
  })

  it.each([
    ['increment', '24.25 inches'],
    ['decrement', '23.75 inches']
  ])('move one step for the screen reader action %s', async (actionName, expected) => {
    fireEvent(getLengthDial(), 'accessibilityAction', { nativeEvent: { actionName } })
    await advanceTime(300)

    expectLength(expected)
  })

  it('repeat while + is held, and stop on release', async () => {
    const button = screen.getByRole('button', { name: 'Increase length' })

    fireEvent(button, 'longPress')
    for (let tickIndex = 0; tickIndex < 3; tickIndex++) await advanceTime(80)
    fireEvent(button, 'pressOut')
    await advanceTime(1000)

    expectLength('25 inches')
  })
})

describe('typed entry and units', () => {
  beforeEach(() => renderApp('/fishy-scale'))

  it('accepts a girth equal to the length', async () => {
    await typeSize('20', '20')

    expect(getReadout()).toHaveTextContent(/10\.0 lb/)
  })

  it('asks for a check and disables Save when the girth exceeds the length', async () => {
    await typeSize('30', '40')

    expect(getReadout()).toHaveTextContent(/Check measurements/)
    expect(screen.getByRole('button', { name: 'Save estimate' })).toBeDisabled()
  })

  it('names the range and keeps the text when a value is out of range', async () => {
    await typeMeasurement('girth', '61')

    expect(screen.getByRole('alert')).toHaveTextContent(/4–60 in/)
    expect(screen.getByDisplayValue('61')).toBeOnTheScreen()
  })

  it('says that a value has snapped, until the dial moves', async () => {
    fireEvent.press(screen.getByRole('radio', { name: 'Centimeters' }))
    await typeMeasurement('length', '70')
    expect(screen.getByText('Snapped to 69.9 cm')).toBeOnTheScreen()

    await pressButton('Increase length')

    expect(screen.queryByText(/Snapped/)).toBeNull()
  })

  it('changes only the display when the units are toggled', async () => {
    await typeSize('30', '20')

    fireEvent.press(screen.getByRole('radio', { name: 'Centimeters' }))
    expectLength('76.2 centimeters')
    expect(getReadout()).toHaveTextContent(/6\.8 kg.*approximate/)

    fireEvent.press(screen.getByRole('radio', { name: 'Inches' }))
    expectLength('30 inches')
  })
})

describe('species', () => {
  it.each([
    ['red-drum', 'Red Drum'],
    ['no-such-fish', 'Generic']
  ])('presets speciesId=%s as %s', async (speciesId, expected) => {
    await renderApp(`/fishy-scale?speciesId=${speciesId}`)

    expect(screen.getByRole('button', { name: `${expected}, change species` })).toBeOnTheScreen()
  })

  it('uses the divisor and the length type of the chosen species', async () => {
    await renderApp('/fishy-scale')
    await typeSize('30', '20')

    await chooseSpecies('smoker', /King Mackerel, Also called “smoker”/)

    expect(getReadout()).toHaveTextContent(/13\.3 lb/)
    expect(screen.getByRole('adjustable', { name: 'Fork length' })).toBeOnTheScreen()
  })

  it('offers Generic when nothing matches', async () => {
    await renderApp('/fishy-scale?speciesId=gag')
    await pressButton(/change species/)

    fireEvent.changeText(screen.getByLabelText('Search species'), 'xyzzy')
    await pressButton('Use Generic')

    expect(screen.getByRole('button', { name: 'Generic, change species' })).toBeOnTheScreen()
  })

  it('closes only the picker on a back press', async () => {
    await renderApp('/fishy-scale')
    await pressButton(/change species/)

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')

    expect(screen.queryByLabelText('Search species')).toBeNull()
    expect(screen).toHavePathname('/fishy-scale')
  })

  it.each([
    ['southern-flounder', /Only a rough guess/],
    ['smalltooth-sawfish', /Release it/]
  ])('shows a caution for %s', async (speciesId, expected) => {
    await renderApp(`/fishy-scale?speciesId=${speciesId}`)

    expect(screen.getByText(expected)).toBeOnTheScreen()
  })

  it('opens the measuring guide for the length type', async () => {
    await renderApp('/fishy-scale?speciesId=blue-marlin')

    await pressButton('How to measure')

    expect(screen).toHaveSearchParams({ sections: 'length,girth', lengthType: 'lowerJawFork' })
  })
})

describe('Save estimate', () => {
  it('stores one estimate on a double tap, and confirms it', async () => {
    const services = await renderApp('/fishy-scale')

    fireEvent.press(screen.getByRole('button', { name: 'Save estimate' }))
    await pressButton('Save estimate')

    expect(await countEstimates(services)).toBe(1)
    expect(screen.getByText('Saved to My estimates')).toBeOnTheScreen()
    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1)
  })

  it('stores a second fish of the same size after the confirmation', async () => {
    await renderApp('/fishy-scale')

    await pressButton('Save estimate')
    await advanceTime(2000)
    await pressButton('Save estimate')

    expect(screen.getByRole('button', { name: 'My estimates (2)' })).toBeOnTheScreen()
  })

  it('reports a failed write, keeps the dials, and saves on a retry', async () => {
    const services = await renderApp('/fishy-scale')
    await typeSize('30', '20')
    jest.spyOn(services.database, 'runStatement').mockRejectedValueOnce(new Error('disk full'))

    await pressButton('Save estimate')
    expect(screen.getByText(/Not saved/)).toBeOnTheScreen()
    expectLength('30 inches')

    await pressButton('Save estimate')
    expect(await countEstimates(services)).toBe(1)
  })
})
