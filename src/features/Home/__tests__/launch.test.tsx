import { screen } from 'expo-router/testing-library'

import { createTestServices } from '@test/createTestServices'
import { renderApp } from '@test/renderApp'

const mockLoadContent = jest.fn(() => ({ items: [] }))

jest.mock('@assets/content/species.json', () => mockLoadContent())
jest.mock('@assets/content/places.json', () => mockLoadContent())
jest.mock('@assets/content/knots.json', () => mockLoadContent())
jest.mock('@assets/content/measureGuides.json', () => mockLoadContent())

describe('launch', () => {
  it('loads no content that Home does not show', async () => {
    await renderApp('/')

    expect(mockLoadContent).not.toHaveBeenCalled()
  })

  it('shows Home while the server and the database have not answered', async () => {
    const services = await createTestServices()
    const waitForever = () => new Promise(() => {})
    services.contentClient.fetchJson.mockImplementation(waitForever)

    await renderApp('/', {
      ...services,
      database: { ...services.database, openDatabase: waitForever, getRows: waitForever }
    })

    expect(screen.getByText('Weigh without a scale')).toBeOnTheScreen()
  })
})
