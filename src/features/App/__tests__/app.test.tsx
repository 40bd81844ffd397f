import { screen } from 'expo-router/testing-library'

import { createDatabase } from '@/infrastructure/database/createDatabase'
import { createTestServices } from '@test/createTestServices'
import { createMemoryStorage } from '@test/fakeDevice'
import { pressControl } from '@test/interactions'
import { openTestConnection } from '@test/openTestConnection'
import { renderApp } from '@test/renderApp'

async function renderWithUnopenableDatabase() {
  const services = await createTestServices()
  const openConnection = jest.fn().mockRejectedValue(new Error('file is not a database'))
  const connection = await openTestConnection()
  await renderApp('/', { ...services, database: createDatabase(openConnection) })

  return { repairDatabase: () => openConnection.mockResolvedValue(connection) }
}

describe('an unknown link', () => {
  it('leads to Home', async () => {
    await renderApp('/no-such-screen')

    await pressControl('button', 'Go to Home')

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

    await pressControl('button', 'Try again')

    expect(screen.getByText('It still won’t open')).toBeOnTheScreen()
  })

  it('gives way to the app when a retry succeeds', async () => {
    const { repairDatabase } = await renderWithUnopenableDatabase()
    repairDatabase()

    await pressControl('button', 'Try again')

    expect(screen.queryByText(/Nothing has been deleted/)).toBeNull()
  })

  it('can be set aside', async () => {
    await renderWithUnopenableDatabase()

    await pressControl('button', 'Continue without it')

    expect(screen.queryByText(/Nothing has been deleted/)).toBeNull()
  })
})

describe('a render error', () => {
  async function renderWithFailingScreen() {
    const services = await createTestServices()
    const getString = jest.fn(() => {
      throw new Error('storage failure')
    })
    // React reports the caught error, which this test causes on purpose.
    jest.spyOn(console, 'error').mockImplementation(() => {})
    await renderApp('/', { ...services, keyValueStorage: { ...services.keyValueStorage, getString } })

    return { repairStorage: () => getString.mockReturnValue(undefined) }
  }

  it('shows a message without the text of the exception', async () => {
    await renderWithFailingScreen()

    expect(screen.getByText('Tailspot hit a snag')).toBeOnTheScreen()
    expect(screen.queryByText(/storage failure/)).toBeNull()
  })

  it('recovers on Try again', async () => {
    const { repairStorage } = await renderWithFailingScreen()
    repairStorage()

    await pressControl('button', 'Try again')

    expect(screen.getByText('Gulf saltwater fishing guide')).toBeOnTheScreen()
  })

  it.each(['/fish', '/species/red-drum', '/fishy-scale'])('leads to Home when %s keeps failing', async path => {
    const keyValueStorage = createMemoryStorage({
      'content.species.summary': JSON.stringify({ version: 9999, itemCount: 1 }),
      'content.species.items': 'malformed JSON'
    })
    jest.spyOn(console, 'error').mockImplementation(() => {})
    await renderApp(path, { ...(await createTestServices()), keyValueStorage })

    await pressControl('button', 'Go to Home')

    expect(screen.getByText('Gulf saltwater fishing guide')).toBeOnTheScreen()
  })
})
