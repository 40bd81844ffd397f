import bundledPlaces from '@assets/content/places.json'

import { searchItems } from '../searchItems'

const TOWNS = [
  { name: 'Galveston', lat: 29.301, lng: -94.798 },
  { name: 'Panama City', lat: 30.159, lng: -85.66 },
  { name: 'Panama City Beach', lat: 30.177, lng: -85.805 },
  { name: 'St. Petersburg', lat: 27.771, lng: -82.679 },
  { name: 'Venice', lat: 29.241, lng: -89.365 },
  { name: 'Venice', lat: 27.1, lng: -82.454 }
]

const listPlaces = typeId => bundledPlaces.items.filter(place => place.typeId === typeId)
const ramps = listPlaces('boat_ramp')
const searchRamps = query => searchItems(ramps, query, TOWNS)
const listNames = result => result.matches.map(item => item.name)
const listStates = result => [...new Set(result.matches.map(item => item.state))].sort()

describe('searchItems', () => {
  it.each(['', '   ', ' , '])('is no search for %j', query => expect(searchRamps(query)).toBeNull())

  it.each([
    ['name', 'jamail'],
    ['water body', 'offatts bayou'],
    ['name and state', 'Texas Jamail']
  ])('finds a place by its %s', (_field, query) => {
    expect(listNames(searchRamps(query))).toEqual(['Lee and Joe Jamail Bay Park'])
  })

  it('finds every place of a county', () => {
    expect(searchRamps('brazoria county').matches).toEqual(ramps.filter(ramp => ramp.area === 'Brazoria County'))
  })

  it.each(['LA', 'la.'])('reads a final %j as a state and not as part of "lane"', query => {
    expect(searchRamps(query).matches).toEqual(ramps.filter(ramp => ramp.state === 'LA'))
  })

  it('lists the places of a town nearest first', () => {
    const result = searchRamps('galveston')

    expect(result.town.name).toBe('Galveston')
    expect(listNames(result)[0]).toBe('Lee and Joe Jamail Bay Park')
    expect(result.matches).toEqual(expect.arrayContaining(ramps.filter(ramp => ramp.area === 'Galveston County')))
  })

  it('includes a place near the town that does not name it', () => {
    expect(searchItems(listPlaces('bait_tackle'), 'galveston', TOWNS).matches).toMatchObject([
      { name: 'Eagle Point Fishing Camp' },
      { name: 'Bass Pro Shops', area: 'League City' }
    ])
  })

  it.each(['  GALVESTON\u00A0', 'Galveston, TX', 'galveston  texas', 'Gálveston', 'galveston boat ramp'])(
    'reads %j as "galveston"',
    query => expect(searchRamps(query)).toEqual(searchRamps('galveston'))
  )

  it('reads "saint" as "St."', () => expect(searchRamps('saint petersburg')).toEqual(searchRamps('St. Petersburg')))

  it.each(['jemisons', 'Jemison’s'])('ignores the apostrophe for %j', query => {
    expect(listNames(searchItems(listPlaces('bait_tackle'), query, TOWNS))).toEqual(["Jemison's Bait & Tackle"])
  })

  it('prefers the longest town name', () =>
    expect(searchRamps('panama city beach').town.name).toBe('Panama City Beach'))

  it('covers both towns of one name until a state picks one', () => {
    expect(listStates(searchRamps('venice'))).toEqual(['FL', 'LA'])
    expect(searchRamps('venice').town).toBeNull()
    expect(searchRamps('venice la').town.lng).toBe(-89.365)
  })

  it('searches the name and note of a spot, in any script', () => {
    const spots = [{ name: 'Риф 🐟', note: 'Al’s wreck', lat: 0, lng: 0 }]

    for (const query of ['риф', '🐟', 'al']) expect(searchItems(spots, query, TOWNS).matches).toEqual(spots)
  })

  it.each(['zzz', '[a-z]*', 'a '.repeat(101)])('finds nothing for %j', query => {
    expect(searchRamps(query).matches).toEqual([])
  })
})
