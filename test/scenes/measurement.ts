import type { Scene } from './scene'

function createGuideScene(name: string, chipLabel: string): Scene {
  return {
    name: `measurement-${name}`,
    path: '/measurement',
    prepare: page => page.getByRole('radio', { name: chipLabel, exact: true }).click()
  }
}

export const scenes: Scene[] = [
  { name: 'measurement', path: '/measurement' },
  { name: 'measurement-for-fishy-scale', path: '/measurement?sections=length,girth&lengthType=fork' },
  {
    name: 'measurement-rule-differences',
    path: '/measurement',
    prepare: page => page.getByText('Mississippi', { exact: true }).scrollIntoViewIfNeeded()
  },
  createGuideScene('lower-jaw', 'Lower jaw'),
  createGuideScene('curved-fork', 'Curved'),
  createGuideScene('girth', 'Girth'),
  createGuideScene('crab', 'Crab')
]
