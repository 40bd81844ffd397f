import type { Page } from '@playwright/test'

import { POSITION_PRESETS } from '@dev/controls/controlSchema'

import { pressButton } from '../e2e/fixtures'
import { addSpot } from '../e2e/locationsActions'
import type { Scene } from './scene'

const RAMPS = '/map/boat_ramp'
const SPOTS = '/map/my_spots'

const chooseRange = (name: string) => (page: Page) => page.getByRole('radio', { name, exact: true }).click()
const showList = (page: Page): Promise<void> => pressButton(page, 'List')
const searchList = (query: string) => async (page: Page) => {
  await showList(page)
  await page.getByRole('searchbox').fill(query)
}
const addReef = (page: Page): Promise<void> =>
  addSpot(page, 'Snapper ledge', '30 12.500 N 86 35.250 W', '90 ft, live bottom. Best on a falling tide.')

export const scenes: Scene[] = [
  { name: 'locations', path: '/locations' },
  { name: 'locations-chart', path: RAMPS },
  {
    name: 'locations-chart-10',
    path: RAMPS,
    controls: { position: POSITION_PRESETS['Tampa Bay'] },
    prepare: chooseRange('10 mi')
  },
  { name: 'locations-chart-100', path: RAMPS, controls: { position: '30.1,-89.9' }, prepare: chooseRange('100 mi') },
  { name: 'locations-card', path: RAMPS, prepare: page => pressButton(page, /^Nearest/) },
  { name: 'locations-list', path: RAMPS, controls: { position: '29.72,-85.02' }, prepare: showList },
  { name: 'locations-bait', path: '/map/bait_tackle', controls: { position: POSITION_PRESETS.Galveston } },
  { name: 'locations-denied', path: RAMPS, controls: { permission: 'denied' } },
  { name: 'locations-denied-list', path: '/map/bait_tackle', controls: { permission: 'denied' }, prepare: showList },
  { name: 'locations-search', path: RAMPS, controls: { permission: 'denied' }, prepare: searchList('galveston') },
  {
    name: 'locations-search-chart',
    path: RAMPS,
    controls: { permission: 'denied' },
    async prepare(page) {
      await searchList('galveston')(page)
      await pressButton(page, 'Map')
    }
  },
  { name: 'locations-search-empty', path: RAMPS, prepare: searchList('Lake Tahoe') },
  { name: 'locations-services-off', path: '/map/marina', controls: { locationServices: 'off' }, prepare: showList },
  { name: 'locations-no-fix', path: '/map/bait_tackle', controls: { position: 'none' } },
  { name: 'locations-empty-radius', path: RAMPS, controls: { position: POSITION_PRESETS['Offshore of Destin'] } },
  {
    name: 'locations-empty-list',
    path: RAMPS,
    controls: { position: POSITION_PRESETS['Mid-Gulf'] },
    prepare: showList
  },
  { name: 'locations-spots-empty', path: SPOTS },
  { name: 'locations-spots-card', path: SPOTS, prepare: addReef },
  { name: 'locations-spot-new', path: '/spots/new' },
  {
    name: 'locations-spot-errors',
    path: '/spots/new?lat=29%2075&lng=',
    prepare: page => pressButton(page, 'Save spot')
  },
  { name: 'locations-spot-east', path: '/spots/new?lat=29.5&lng=87.2' },
  {
    name: 'locations-spot-delete',
    path: SPOTS,
    async prepare(page) {
      await addReef(page)
      await pressButton(page, 'Edit spot')
      await pressButton(page, 'Delete spot')
    }
  },
  { name: 'locations-spot-missing', path: '/spots/unknown' }
]
