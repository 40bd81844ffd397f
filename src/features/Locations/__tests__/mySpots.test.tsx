import { act, fireEvent, screen } from 'expo-router/testing-library'
import { Platform } from 'react-native'

import { createSpotRepository } from '@/infrastructure/spots/createSpotRepository'
import { createTestServices } from '@test/createTestServices'
import { pressControl } from '@test/interactions'
import { layOutChart, touchChart } from '@test/places/chartActions'
import { ORANGE_BEACH } from '@test/places/createFakeLocationProvider'
import { advanceTime, renderApp } from '@test/renderApp'

const REEF = {
  id: 'reef',
  name: 'Reef',
  type: 'fishing',
  note: '',
  lat: 30.1,
  lng: -87.5,
  createdAt: '2026-05-01T12:00:00.000Z',
  updatedAt: '2026-05-01T12:00:00.000Z'
}

async function openSpots({ spots = [], ...locationState } = {}) {
  const services = await createTestServices()
  const repository = createSpotRepository(services.database)
  for (const spot of spots) await repository.saveSpot(spot)
  Object.assign(services.location.state, locationState)
  await renderApp('/map/my_spots', services)
  return { ...services, listSpots: repository.listSpots }
}

async function openNewSpot(options) {
  const services = await openSpots(options)
  await pressControl('button', 'Add spot')
  return services
}

async function openReefEditor() {
  const services = await openSpots({ spots: [REEF] })
  await pressControl('button', /^Nearest/)
  await pressControl('button', 'Edit spot')
  return services
}

async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime(10)
}

async function emitFix(location, fix) {
  act(() => location.emitFix({ ...ORANGE_BEACH, ...fix }))
  await advanceTime(10)
}

const readPosition = () => ['Latitude', 'Longitude'].map(label => screen.getByLabelText(label).props.value)

describe('adding a spot', () => {
  it('starts from an empty list', async () => {
    await openSpots()
    expect(screen.getByText('No spots yet')).toBeOnTheScreen()
  })

  it('prefills the point of a long press', async () => {
    await openSpots()
    await layOutChart()
    // The 25 mi ring has a radius of 174 points.
    await touchChart('long-press', { x: 0, y: 174 })

    expect(readPosition().map(Number)).toEqual([expect.closeTo(ORANGE_BEACH.lat - 25 / 69.09, 2), ORANGE_BEACH.lng])
  })

  it('stores the text as typed and shows both coordinate formats', async () => {
    const { listSpots } = await openNewSpot()
    await enterText('Name', " Bob's ledge'); -- ")
    await pressControl('radio', 'Other')
    await enterText('Latitude', '30,1')
    await enterText('Longitude', '87 30.000 W')
    await pressControl('button', 'Save spot')

    expect(await listSpots()).toMatchObject([{ name: "Bob's ledge'); --", type: 'other', lat: 30.1, lng: -87.5 }])
    expect(screen.getByText('30.10000, -87.50000')).toBeOnTheScreen()
    expect(screen.getByText("30° 06.000' N, 87° 30.000' W")).toBeOnTheScreen()
  })

  it('shows a spot that lies outside the radius', async () => {
    await openNewSpot()
    await enterText('Name', 'Far rig')
    await enterText('Latitude', '27, -92')
    await pressControl('button', 'Save spot')

    expect(screen.getByRole('heading', { name: 'Far rig' })).toBeOnTheScreen()
    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked()
  })

  it('saves once when Save is pressed twice', async () => {
    const { listSpots } = await openNewSpot()
    await enterText('Name', 'Wreck')
    fireEvent.press(screen.getByText('Save spot'))
    await pressControl('button', 'Save spot')

    expect(await listSpots()).toHaveLength(1)
  })

  it('shows each error and saves nothing', async () => {
    const { listSpots } = await openNewSpot({ position: null })
    await enterText('Latitude', '95')
    await pressControl('button', 'Save spot')

    expect(screen.getAllByRole('alert').map(alert => alert.props.children)).toEqual([
      'Give this spot a name.',
      'A latitude is between -90 and 90.',
      'Enter a longitude.'
    ])
    expect(await listSpots()).toEqual([])
  })

  it('keeps the form when the save fails', async () => {
    const { database } = await openNewSpot()
    jest.spyOn(database, 'runStatement').mockRejectedValueOnce(new Error('database or disk is full'))
    await enterText('Name', 'Wreck')
    await pressControl('button', 'Save spot')

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Wreck')
  })
})

describe('the coordinate fields', () => {
  it('have a keyboard with a minus key', async () => {
    await openNewSpot()
    expect(screen.getByLabelText('Longitude')).toHaveProp(
      'keyboardType',
      Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'
    )
  })

  it('both fill from a pair pasted into either', async () => {
    await openNewSpot({ position: null })
    await enterText('Longitude', '29.5, -87.2')
    expect(readPosition()).toEqual(['29.5', '-87.2'])
  })

  it('both fill from a pair typed key by key, once it is complete', async () => {
    const { listSpots } = await openNewSpot({ position: null })
    await enterText('Name', 'Wreck')
    for (const key of '29.5, -87.2') await enterText('Latitude', readPosition()[0] + key)
    await pressControl('button', 'Save spot')

    expect(await listSpots()).toMatchObject([{ lat: 29.5, lng: -87.2 }])
  })

  it('offer to correct a longitude that lacks its minus sign', async () => {
    await openNewSpot()
    await enterText('Longitude', '87.2')
    await pressControl('button', 'Make it west')
    expect(readPosition()[1]).toBe('-87.20000')
  })

  it('wait past a stale or coarse fix for a good one', async () => {
    const { location } = await openNewSpot({
      position: null,
      lastKnownFix: { lat: 29, lng: -87, accuracyM: 5, timestampMs: Date.now() - 120_000 }
    })
    await emitFix(location, { accuracyM: 3000 })
    expect(readPosition()).toEqual(['', ''])

    await emitFix(location)
    expect(readPosition()).toEqual(['30.28000', '-87.57000'])
  })

  it('keep typed text when a fix arrives late', async () => {
    const { location } = await openNewSpot({ position: null })
    await enterText('Latitude', '2')
    await emitFix(location)
    expect(readPosition()).toEqual(['2', ''])
  })

  it('take the current position on request', async () => {
    await openReefEditor()
    await pressControl('button', 'Use my position')
    expect(readPosition()).toEqual(['30.28000', '-87.57000'])
  })
})

describe('leaving the editor', () => {
  it('does not ask about a position that the GPS filled in', async () => {
    await openNewSpot()
    await pressControl('button', 'Back')
    expect(screen).toHavePathname('/map/my_spots')
  })

  it('asks before it discards a change', async () => {
    await openNewSpot()
    await enterText('Note', 'Live bottom')
    await pressControl('button', 'Back')
    await pressControl('button', 'Keep editing')
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Live bottom')
  })

  it('does not prompt for permission again', async () => {
    const { location } = await openNewSpot({ isGranted: false })
    await pressControl('button', 'Back')
    expect(location.promptCount).toBe(1)
  })
})

describe('a saved spot', () => {
  it('keeps its id and creation time when edited', async () => {
    const { listSpots } = await openReefEditor()
    await enterText('Name', 'Ledge')
    await pressControl('button', 'Save spot')

    expect(await listSpots()).toEqual([
      { ...REEF, name: 'Ledge', updatedAt: expect.not.stringContaining(REEF.updatedAt) }
    ])
    expect(screen.getByRole('heading', { name: 'Ledge' })).toBeOnTheScreen()
  })

  it('is deleted only after a confirmation', async () => {
    const { listSpots } = await openReefEditor()
    await pressControl('button', 'Delete spot')
    expect(await listSpots()).toHaveLength(1)

    await pressControl('button', 'Delete')
    expect(await listSpots()).toEqual([])
    expect(screen.getByText('No spots yet')).toBeOnTheScreen()
  })

  it('takes its alphabetical position in the list', async () => {
    await openNewSpot({ isGranted: false, spots: [REEF, { ...REEF, id: 'bar', name: 'bar' }] })
    await enterText('Name', 'Ledge')
    await enterText('Latitude', '29.5, -87.2')
    await pressControl('button', 'Save spot')
    await pressControl('button', 'Close card')
    await pressControl('button', 'List')

    expect(screen.getAllByText(/^(bar|Ledge|Reef)$/).map(text => text.props.children)).toEqual(['bar', 'Ledge', 'Reef'])
  })

  it('is read again after a failed read', async () => {
    const services = await createTestServices()
    await createSpotRepository(services.database).saveSpot(REEF)
    const { getRows } = services.database
    const spy = jest
      .spyOn(services.database, 'getRows')
      .mockImplementation((sql, parameters) =>
        sql.includes('spots') ? Promise.reject(new Error('disk I/O error')) : getRows(sql, parameters)
      )
    await renderApp('/map/my_spots', services)
    spy.mockRestore()
    await pressControl('button', 'Try again')

    expect(screen.getByText('Reef')).toBeOnTheScreen()
  })

  it('that no longer exists says so', async () => {
    await renderApp('/spots/unknown')
    expect(screen.getByText('This spot is gone')).toBeOnTheScreen()
  })
})
