import { fireEvent, screen } from 'expo-router/testing-library'

import { advanceTime } from '@test/renderApp'

export const getReadout = () => screen.getByTestId('weight-readout')

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }))
  await advanceTime(100)
}

export async function typeMeasurement(dimension, text) {
  await pressButton(`Type the ${dimension}`)
  fireEvent.changeText(screen.getByPlaceholderText(/^\d/), text)
  await pressButton('Set')
}

export async function typeSize(length, girth) {
  await typeMeasurement('length', length)
  await typeMeasurement('girth', girth)
}

export async function chooseSpecies(query, optionName) {
  await pressButton(/change species/)
  fireEvent.changeText(screen.getByLabelText('Search species'), query)
  await advanceTime(100)
  fireEvent.press(screen.getByRole('radio', { name: optionName }))
  await advanceTime(100)
}
