import { BackHandler, Dimensions, TextInput } from 'react-native'

import { previewControls } from './controls/previewControls'

const INSETS = { notch: { top: 47, bottom: 24 }, plain: { top: 20, bottom: 0 } }

/** Supplies what react-native-web lacks and the app expects of a phone. */
export function emulatePhoneRuntime(): void {
  // The sheet library calls the native name of this method.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() })
  // A browser would start dragging a picture instead of panning it.
  addEventListener('dragstart', event => event.preventDefault())
  // A browser scrolls a hidden overflow to reveal an element, which displaces a sheet that has not risen yet.
  addStyleRule(`div[style*='overflow: hidden'] { overflow: clip !important }`)
  // A phone keeps the layout of a covered screen. A browser collapses it, and its list loses its scroll position.
  addStyleRule(`div[aria-hidden][style*='display: none'] { display: flex !important; visibility: hidden }`)
  emulateBackButton()
  emulateTextScale(Number(previewControls.getState().textScale))
  emulateInsets(INSETS[previewControls.getState().insets])
}

function emulateBackButton(): void {
  let handlers: (() => unknown)[] = []

  Object.assign(BackHandler, {
    addEventListener: (_eventName: string, handler: () => unknown) => {
      handlers = [handler, ...handlers]

      return { remove: () => (handlers = handlers.filter(other => other !== handler)) }
    }
  })
  // An open modal stops this event before it reaches the window, as it takes the back button on Android.
  addEventListener('keyup', event => event.key === 'Escape' && handlers.some(handler => handler()))
}

function emulateTextScale(fontScale: number): void {
  const applyScale = (): unknown => Object.assign(Dimensions.get('window'), { fontScale })

  applyScale()
  Dimensions.addEventListener('change', applyScale)
}

// The safe-area library reads the insets from the padding of a hidden element.
function emulateInsets({ top, bottom }: { top: number; bottom: number }): void {
  addStyleRule(`div[style*='safe-area-inset'] { padding: ${top}px 0 ${bottom}px !important }`)
}

function addStyleRule(rule: string): void {
  const style = document.createElement('style')
  style.textContent = rule
  document.head.append(style)
}
