import { screen } from 'expo-router/testing-library'

import { pressControl } from '@test/interactions'
import { renderApp } from '@test/renderApp'

describe('Home', () => {
  it.each([
    [/^Fish ID, 120 Gulf species/, '/fish'],
    [/^FishyScale/, '/fishy-scale'],
    [/^Measurement/, '/measurement'],
    [/^Knots,/, '/knots'],
    [/^Locations/, '/locations']
  ])('leads from the tile %s to %s', async (name, expectedPath) => {
    await renderApp('/')

    await pressControl('button', name)

    expect(screen).toHavePathname(expectedPath)
  })
})
