import { fireEvent, screen } from 'expo-router/testing-library'

import { createTestServices } from '@test/createTestServices'
import { renderApp } from '@test/renderApp'

import { getMeasureGuides } from '../guideContent'

const SCALE_BADGE = 'Use this length in FishyScale'

function listGuideTitles() {
  const titles = getMeasureGuides().map(guide => guide.title)

  return screen
    .getAllByRole('heading')
    .map(heading => heading.props.children)
    .filter(title => titles.includes(title))
}

test('offline, every guide shows its diagram, explanation, mistake and fish', async () => {
  const services = await createTestServices()
  services.connectivity.setOffline(true)
  await renderApp('/measurement', services)

  for (const guide of getMeasureGuides()) {
    expect(screen.getByLabelText(guide.imageDescription)).toBeOnTheScreen()
    for (const text of [guide.body, guide.mistake, guide.usedFor]) expect(screen.getByText(text)).toBeOnTheScreen()
  }
  expect(screen.queryByText(SCALE_BADGE)).toBeNull()
})

test('a chip shows one guide, with the reference notice', async () => {
  await renderApp('/measurement')

  fireEvent.press(screen.getByRole('radio', { name: 'Crab' }))

  expect(listGuideTitles()).toEqual(['Crab carapace width'])
  expect(screen.getByText('For reference only. The official agency text prevails.')).toBeOnTheScreen()
})

test('FishyScale’s link shows its length first, and no crab', async () => {
  await renderApp('/measurement?sections=length,girth&lengthType=lowerJawFork')

  expect(listGuideTitles()).toEqual([
    'Lower-jaw fork length',
    'Total length',
    'Fork length',
    'Curved fork length',
    'Girth'
  ])
  expect(screen.getByText(SCALE_BADGE)).toBeOnTheScreen()
})
