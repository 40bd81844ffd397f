import { fireEvent, screen } from 'expo-router/testing-library'

import { createDatabase } from '@/infrastructure/database/createDatabase'
import { createTestServices } from '@test/createTestServices'
import { openTestConnection } from '@test/openTestConnection'
import { advanceTime, renderApp } from '@test/renderApp'

async function renderWithUnopenableDatabase() {
  const services = await createTestServices()
  const openConnection = jest.fn().mockRejectedValue(new Error('file is not a database'))
  const connection = await openTestConnection()
  await renderApp('/', { ...services, database: createDatabase(openConnection) })

  return { repairDatabase: () => openConnection.mockResolvedValue(connection) }
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }))
  await advanceTime(100)
}

describe('an unknown link', () => {
  it('leads to Home', async () => {
    await renderApp('/no-such-screen')

    await pressButton('Go to Home')

    expect(screen).toHavePathname('/')
  })
})

describe('a database that does not open', () => {
  it('is explained', async () => {
    await renderWithUnopenableDatabase()

    expect(screen.getByText(/Nothing has been deleted/)).toBeOnTheScreen()
  })

  it('says so when a retry fails too', async () => {
    await renderWithUnopenableDatabase()

    await pressButton('Try again')

    expect(screen.getByText('It still won’t open')).toBeOnTheScreen()
  })

  it('gives way to the app when a retry succeeds', async () => {
    const { repairDatabase } = await renderWithUnopenableDatabase()
    repairDatabase()

    await pressButton('Try again')

    expect(screen.queryByText(/Nothing has been deleted/)).toBeNull()
  })

  it('can be set aside', async () => {
    await renderWithUnopenableDatabase()

    await pressButton('Continue without it')

    expect(screen.queryByText(/Nothing has been deleted/)).toBeNull()
  })
})
