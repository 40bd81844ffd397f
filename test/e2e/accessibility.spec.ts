import AxeBuilder from '@axe-core/playwright'

import { loadScenes, showScene } from '../scenes/scene'
import { expect, test } from './fixtures'

for (const scene of loadScenes()) {
  test(`${scene.name} meets WCAG AA in light and dark`, async ({ page }) => {
    await showScene(page, scene)

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme })
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
        // These two concern a desktop keyboard and a web page's zoom, neither of which the phone app has.
        .disableRules(['scrollable-region-focusable', 'meta-viewport'])
        .analyze()

      expect(violations.flatMap(({ id, nodes }) => nodes.map(node => `${colorScheme} ${id}: ${node.html}`))).toEqual([])
    }
  })
}
