import type { Page } from '@playwright/test'

import {
  chooseSpecies,
  openNewestEstimate,
  saveEstimate,
  searchSpecies,
  typeMeasurement,
  typeSize
} from '../e2e/fishyScaleActions'
import { pressButton, setControls } from '../e2e/fixtures'
import type { Scene } from './scene'

const GENERIC_PATH = '/fishy-scale'
const RED_DRUM_PATH = '/fishy-scale?speciesId=red-drum'

const NOTE = 'Gold spoon on the falling tide, east side of the jetty. Released.'

async function openEstimateList(page: Page): Promise<void> {
  await saveEstimate(page)
  await pressButton(page, /^My estimates/)
}

async function editNote(page: Page): Promise<void> {
  await openEstimateList(page)
  await openNewestEstimate(page)
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE)
}

export const scenes: Scene[] = [
  { name: 'fishy-scale', path: GENERIC_PATH },
  { name: 'fishy-scale-red-drum', path: RED_DRUM_PATH, prepare: page => typeSize(page, '30', '16') },
  {
    name: 'fishy-scale-billfish',
    path: '/fishy-scale?speciesId=blue-marlin',
    prepare: page => typeSize(page, '80', '59 3/4')
  },
  { name: 'fishy-scale-protected', path: '/fishy-scale?speciesId=smalltooth-sawfish' },
  { name: 'fishy-scale-invalid', path: GENERIC_PATH, prepare: page => typeSize(page, '30', '40') },
  {
    name: 'fishy-scale-metric-snapped',
    path: '/fishy-scale?speciesId=king-mackerel',
    prepare: async page => {
      await page.getByRole('radio', { name: 'Centimeters' }).click()
      await typeMeasurement(page, 'length', '100')
    }
  },
  { name: 'fishy-scale-entry-error', path: GENERIC_PATH, prepare: page => typeMeasurement(page, 'length', '95') },
  { name: 'fishy-scale-picker', path: GENERIC_PATH, prepare: page => searchSpecies(page, '') },
  { name: 'fishy-scale-picker-search', path: GENERIC_PATH, prepare: page => searchSpecies(page, 'trout') },
  { name: 'fishy-scale-picker-no-results', path: GENERIC_PATH, prepare: page => searchSpecies(page, 'walleye') },
  { name: 'fishy-scale-saved', path: RED_DRUM_PATH, prepare: saveEstimate },
  {
    name: 'fishy-scale-save-failed',
    path: RED_DRUM_PATH,
    controls: { database: 'unwritable' },
    prepare: page => pressButton(page, 'Save estimate')
  },
  { name: 'estimates-empty', path: '/estimates' },
  {
    name: 'estimates-unreadable',
    path: '/estimates',
    controls: { database: 'unopenable' },
    prepare: page => pressButton(page, 'Continue without it')
  },
  {
    name: 'estimates',
    path: GENERIC_PATH,
    prepare: async page => {
      await saveEstimate(page)
      await chooseSpecies(page, 'Atlantic Sharpnose Shark')
      await saveEstimate(page)
      await chooseSpecies(page, 'Red Drum')
      await typeSize(page, '27 1/2', '14.75')
      await editNote(page)
      await pressButton(page, 'Save changes')
    }
  },
  {
    name: 'estimates-delete',
    path: RED_DRUM_PATH,
    prepare: async page => {
      await openEstimateList(page)
      await pressButton(page, /^Delete Red Drum/)
    }
  },
  { name: 'estimates-editor', path: RED_DRUM_PATH, prepare: editNote },
  {
    name: 'estimates-editor-save-failed',
    path: RED_DRUM_PATH,
    prepare: async page => {
      await editNote(page)
      await setControls(page, { database: 'unwritable' })
      await pressButton(page, 'Save changes')
    }
  },
  { name: 'estimates-editor-missing', path: '/estimates/deleted' }
]
