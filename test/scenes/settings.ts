import type { Scene } from './scene'

export const scenes: Scene[] = [
  { name: 'settings', path: '/settings' },
  { name: 'settings-metric', path: '/settings', prepare: page => page.getByRole('radio', { name: 'Metric' }).click() },
  { name: 'settings-credits', path: '/credits' },
  { name: 'settings-privacy', path: '/privacy' }
]
