import { fireEvent, screen } from 'expo-router/testing-library'

import { createTestServices } from '@test/createTestServices'
import { seedEstimates } from '@test/estimates/seedEstimates'
import { advanceTime, renderApp } from '@test/renderApp'

import { chooseSpecies, getReadout, pressButton, typeMeasurement } from './screenActions'

const RETIRED_SPECIES = { speciesId: 'retired', speciesName: 'Retired Jack', weightDivisor: 1000, weightLb: 12 }

async function renderList(overrides) {
  const services = await createTestServices()
  await seedEstimates(services.database, overrides)

  return renderApp('/estimates', services)
}

async function renderEditor(override = {}) {
  const services = await renderList([override])
  await pressButton(/^Edit /)

  return services
}

async function typeNote(text) {
  fireEvent.changeText(screen.getByLabelText('Note'), text)
  await advanceTime(100)
}

const failNextWrite = ({ database }) =>
  jest.spyOn(database, 'runStatement').mockRejectedValueOnce(new Error('disk full'))

describe('My estimates', () => {
  it('leads from the empty state to FishyScale', async () => {
    await renderList([])

    await pressButton('Weigh a fish')

    expect(screen).toHavePathname('/fishy-scale')
  })

  it('lists the newest first, with species, size, weight, note and date', async () => {
    await renderList([{}, { ...RETIRED_SPECIES, note: 'At the rig' }])

    const [newest, oldest] = screen.getAllByTestId('estimate')
    expect(newest).toHaveTextContent(/Retired Jack.*30 × 20 in.*12\.0 lb.*approximate.*At the rig/)
    expect(oldest).toHaveTextContent(/Red Drum/)
    expect(screen.getByText('Jun 1, 2026, 7:30 AM')).toBeOnTheScreen()
  })

  it('keeps an estimate when the deletion is canceled', async () => {
    await renderList([{}])

    await pressButton('Delete Red Drum, 15.0 lb')
    await pressButton('Cancel')

    expect(screen.getByTestId('estimate')).toBeOnTheScreen()
  })

  it('reports a failed deletion, and deletes on a retry', async () => {
    failNextWrite(await renderList([{}]))

    await pressButton('Delete Red Drum, 15.0 lb')
    await pressButton('Delete')
    expect(screen.getByText('It wasn’t deleted')).toBeOnTheScreen()

    await pressButton('Try again')
    expect(screen.getByText('No estimates yet')).toBeOnTheScreen()
  })

  it('reports a failed read, and lists the estimates on a retry', async () => {
    const services = await createTestServices()
    await seedEstimates(services.database, [{}])
    const getRows = jest.spyOn(services.database, 'getRows').mockRejectedValue(new Error('disk I/O error'))
    await renderApp('/estimates', services)
    expect(screen.getByText('Your estimates won’t open')).toBeOnTheScreen()

    getRows.mockRestore()
    await pressButton('Try again')

    expect(screen.getByTestId('estimate')).toBeOnTheScreen()
  })
})

describe('the editor', () => {
  it('keeps the stored weight when only the note changes', async () => {
    await renderEditor({ weightLb: 14.2 })
    expect(getReadout()).toHaveTextContent(/14\.2 lb/)

    await typeNote("O'Brien's reef; 100%")
    await pressButton('Save changes')

    expect(screen.getByTestId('estimate')).toHaveTextContent(/14\.2 lb.*O'Brien's reef; 100%/)
  })

  it('recalculates the weight when the species changes', async () => {
    await renderEditor()

    await chooseSpecies('gag', /^Gag/)
    await pressButton('Save changes')

    expect(screen.getByTestId('estimate')).toHaveTextContent(/Gag.*12\.6 lb/)
  })

  it('recalculates with the stored divisor for a species that has left the content', async () => {
    await renderEditor(RETIRED_SPECIES)

    await typeMeasurement('length', '40')
    await pressButton('Save changes')

    expect(screen.getByTestId('estimate')).toHaveTextContent(/Retired Jack.*40 × 20 in.*16\.0 lb/)
  })

  it('disables Save when the girth exceeds the length', async () => {
    await renderEditor()

    await typeMeasurement('girth', '31')

    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled()
  })

  it('refuses a note over 500 characters without cutting it', async () => {
    await renderEditor()

    await typeNote('a'.repeat(501))
    await pressButton('Save changes')

    expect(screen.getByRole('alert')).toHaveTextContent(/500 characters/)
    expect(screen.getByDisplayValue('a'.repeat(501))).toBeOnTheScreen()
  })

  it('keeps the note and says so when the write fails', async () => {
    failNextWrite(await renderEditor())

    await typeNote('Live shrimp')
    await pressButton('Save changes')

    expect(screen.getByText(/Not saved/)).toBeOnTheScreen()
    expect(screen.getByDisplayValue('Live shrimp')).toBeOnTheScreen()
  })

  it.each([
    ['note', () => typeNote('Unsaved')],
    ['measurement', () => pressButton('Increase girth')]
  ])('asks before discarding a changed %s', async (_field, changeField) => {
    await renderEditor()
    await changeField()

    await pressButton('Back')
    expect(screen).toHavePathname('/estimates/0')

    await pressButton('Discard')
    expect(screen).toHavePathname('/estimates')
  })

  it('leaves without asking when nothing has changed', async () => {
    await renderEditor()

    await pressButton('Back')

    expect(screen).toHavePathname('/estimates')
  })

  it('returns to the list after a deletion, even with unsaved changes', async () => {
    await renderEditor()
    await typeNote('Unsaved')

    await pressButton('Delete estimate')
    await pressButton('Delete')

    expect(screen.getByText('No estimates yet')).toBeOnTheScreen()
  })

  it('explains a link to an estimate that no longer exists', async () => {
    await renderApp('/estimates/deleted')

    expect(screen.getByText('This estimate is gone')).toBeOnTheScreen()
  })
})
