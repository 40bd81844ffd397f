import type { Scene } from './scene'

export const scenes: Scene[] = [
  { name: 'home', path: '/' },
  { name: 'home-offline', path: '/', controls: { airplane: 'on' } },
  { name: 'unknown-link', path: '/no-such-screen' },
  { name: 'database-unopenable', path: '/', controls: { database: 'unopenable' } }
]
