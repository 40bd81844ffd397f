import type { Page } from '@playwright/test'

import type { Scene } from './scene'

const searchFor = (page: Page, query: string): Promise<void> => page.getByRole('searchbox').fill(query)

export const scenes: Scene[] = [
  { name: 'fish-list', path: '/fish' },
  { name: 'fish-search', path: '/fish', prepare: page => searchFor(page, 'whiting') },
  { name: 'fish-no-results', path: '/fish', prepare: page => searchFor(page, 'zzzz') },
  {
    name: 'fish-other-category',
    path: '/fish',
    prepare: async page => {
      await searchFor(page, 'snapper')
      await page.getByRole('radio', { name: 'Shark' }).click()
    }
  },
  { name: 'fish-detail', path: '/species/red-drum' },
  {
    name: 'fish-look-alikes',
    path: '/species/king-mackerel',
    prepare: page => page.getByRole('heading', { name: 'Take care' }).evaluate(heading => heading.scrollIntoView())
  },
  { name: 'fish-protected', path: '/species/smalltooth-sawfish' },
  {
    name: 'fish-zoom',
    path: '/species/red-snapper',
    prepare: page => page.getByRole('button', { name: 'Zoom in on the drawing' }).click()
  },
  { name: 'fish-unknown', path: '/species/no-such-fish' }
]
