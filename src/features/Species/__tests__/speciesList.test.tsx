import { fireEvent, screen } from 'expo-router/testing-library'

import { pressControl } from '@test/interactions'
import { advanceTime, renderApp } from '@test/renderApp'

async function searchFor(query) {
  await renderApp('/fish')
  fireEvent.changeText(screen.getByLabelText('Search fish'), query)
  await advanceTime(100)
}

describe('the fish list', () => {
  it('starts at A', async () => {
    await renderApp('/fish')

    expect(screen.getAllByRole('button')[0]).toHaveTextContent(/^African Pompano/)
  })

  it('says which other name matched', async () => {
    await searchFor('ling')

    expect(screen.getByRole('button', { name: /Cobia/ })).toHaveTextContent(/Also called ling/)
  })

  it('narrows a search to the chosen category', async () => {
    await searchFor('black')

    await pressControl('radio', 'Shark')

    expect(screen.getByText('Blacktip Shark')).toBeOnTheScreen()
    expect(screen.queryByText('Black Drum')).toBeNull()
  })

  it('offers the matches that the category hides', async () => {
    await searchFor('cobia')
    await pressControl('radio', 'Shark')

    await pressControl('button', 'Search all fish')

    expect(screen.getByText('Cobia')).toBeOnTheScreen()
  })

  it('returns to the whole list from a search with no results', async () => {
    await searchFor('zzzz')

    await pressControl('button', 'Browse the list')

    expect(screen.getByText('African Pompano')).toBeOnTheScreen()
  })

  it('opens the fish of a row', async () => {
    await searchFor('redfish')

    await pressControl('button', /Red Drum/)

    expect(screen).toHavePathname('/species/red-drum')
  })
})
