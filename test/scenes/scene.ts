import { readdirSync } from 'node:fs'

import type { Page } from '@playwright/test'

import type { PreviewControls } from '@dev/controls/controlSchema'

import { openApp } from '../e2e/fixtures'

// Longer than the sheet, dialog and image transitions.
const TRANSITION_TIME_MS = 700

/** One state of one screen, for the screenshots and the accessibility check. */
export type Scene = {
  name: string
  path: string
  controls?: Partial<PreviewControls>
  /** Brings the screen to the state, and waits until it shows. */
  prepare?: (page: Page) => Promise<void>
}

/** Collects the `scenes` export of every other file in this directory. */
export function loadScenes(): Scene[] {
  return readdirSync(__dirname)
    .filter(fileName => fileName !== 'scene.ts')
    .flatMap(fileName => require(`./${fileName}`).scenes)
}

export async function showScene(page: Page, scene: Scene, controls: Partial<PreviewControls> = {}): Promise<void> {
  await openApp(page, scene.path, { ...controls, ...scene.controls })
  await scene.prepare?.(page)
  await page.waitForTimeout(TRANSITION_TIME_MS)
}
