import { createStore } from 'zustand'

import { CONTROLS_STORAGE_KEY, parseControls, type PreviewControls } from './controlSchema'

function readStoredValues(): Record<string, unknown> {
  return JSON.parse(localStorage.getItem(CONTROLS_STORAGE_KEY) ?? '{}')
}

/** The simulated state of the phone, shared by the controls' page and the app's frame through localStorage. */
export const previewControls = createStore<PreviewControls>(() => parseControls(readStoredValues()))

export function updateControls(changes: Record<string, string>): void {
  const values = { ...readStoredValues(), ...changes }
  localStorage.setItem(CONTROLS_STORAGE_KEY, JSON.stringify(values))
  previewControls.setState(parseControls(values))
}

/** Moves the URL's control parameters into storage, so that a reload does not undo a later change. */
function consumeUrlParameters(): void {
  const url = new URL(location.href)
  const entries = [...url.searchParams].filter(([name]) => name in previewControls.getState())
  updateControls(Object.fromEntries(entries))
  entries.forEach(([name]) => url.searchParams.delete(name))
  history.replaceState(history.state, '', url)
}

consumeUrlParameters()
addEventListener('storage', () => previewControls.setState(parseControls(readStoredValues())))
