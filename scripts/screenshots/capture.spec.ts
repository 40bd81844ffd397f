import { test } from '@playwright/test'

import { loadScenes, showScene } from '@test/scenes/scene'

const VARIANTS = [
  { name: 'light', width: 390, height: 844, colorScheme: 'light', controls: {} },
  { name: 'dark', width: 390, height: 844, colorScheme: 'dark', controls: {} },
  { name: 'small', width: 320, height: 568, colorScheme: 'light', controls: { insets: 'plain' } },
  { name: 'large', width: 430, height: 932, colorScheme: 'light', controls: {} },
  { name: 'text-200', width: 390, height: 844, colorScheme: 'light', controls: { textScale: '2' } }
] as const

for (const { name, width, height, colorScheme, controls } of VARIANTS) {
  test.describe(`@${name}`, () => {
    test.use({ viewport: { width, height }, colorScheme })

    for (const scene of loadScenes()) {
      test(scene.name, async ({ page }) => {
        await showScene(page, scene, controls)
        await page.screenshot({ path: `screenshots/${name}/${scene.name}.png` })
      })
    }
  })
}
