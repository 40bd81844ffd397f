import type { Scene } from './scene'

export const scenes: Scene[] = [
  { name: 'knots', path: '/knots' },
  { name: 'knots-braid', path: '/knots', prepare: page => page.getByRole('radio', { name: 'Braid' }).click() },
  { name: 'knot-detail', path: '/knots/improved-clinch' },
  {
    name: 'knot-last-steps',
    path: '/knots/double-uni',
    prepare: page => page.getByRole('group', { name: /^Step 6 of 6/ }).scrollIntoViewIfNeeded()
  },
  {
    name: 'knot-step-zoom',
    path: '/knots/palomar',
    prepare: page => page.getByRole('button', { name: /^Zoom step 3/ }).click()
  },
  { name: 'knot-unknown', path: '/knots/no-such-knot' }
]
