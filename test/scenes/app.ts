import type { Scene } from './scene'

export const scenes: Scene[] = [
  { name: 'home', path: '/' },
  { name: 'home-offline', path: '/', controls: { airplane: 'on' } },
  {
    name: 'render-error',
    path: '/',
    prepare: async page => {
      await page.addInitScript(() => {
        localStorage.setItem('content.species.summary', 'malformed JSON')
        // React reports the error that this scene causes on purpose.
        console.error = () => {}
      })
      await page.reload()
      await page.getByText('Tailspot hit a snag').waitFor()
    }
  },
  { name: 'unknown-link', path: '/no-such-screen' },
  { name: 'database-unopenable', path: '/', controls: { database: 'unopenable' } }
]
