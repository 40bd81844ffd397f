const MAX_ZOOM = 5
const DOUBLE_TAP_ZOOM = 2

// A trackpad pinch arrives as a wheel event with the control key, in pixels.
const WHEEL_PIXELS_PER_DOUBLING = 100

/** Pinch, double tap and trackpad zoom, through the `--zoom` property of a scrolling `container`. */
export function attachZoomGestures(container: HTMLElement, signal: AbortSignal): void {
  let zoom = 1
  let previousDistance: number | null = null

  function setZoom(requestedZoom: number, { clientX, clientY }: { clientX: number; clientY: number }): void {
    const nextZoom = Math.min(MAX_ZOOM, Math.max(1, requestedZoom))
    const bounds = container.getBoundingClientRect()
    const [x, y] = [clientX - bounds.left, clientY - bounds.top]
    const left = ((container.scrollLeft + x) * nextZoom) / zoom - x
    const top = ((container.scrollTop + y) * nextZoom) / zoom - y
    zoom = nextZoom
    container.style.setProperty('--zoom', String(zoom))
    container.scrollTo(left, top)
  }

  function handleTouchMove(event: TouchEvent): void {
    const [first, second] = event.touches
    if (!first || !second) return
    if (event.cancelable) event.preventDefault()
    const distance = Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY)
    const center = { clientX: (first.clientX + second.clientX) / 2, clientY: (first.clientY + second.clientY) / 2 }
    if (previousDistance) setZoom((zoom * distance) / previousDistance, center)
    previousDistance = distance
  }

  function handleWheel(event: WheelEvent): void {
    if (!event.ctrlKey) return
    event.preventDefault()
    setZoom(zoom * 2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING), event)
  }

  container.addEventListener('touchstart', () => (previousDistance = null), { signal, passive: true })
  container.addEventListener('touchmove', handleTouchMove, { signal, passive: false })
  container.addEventListener('wheel', handleWheel, { signal, passive: false })
  container.addEventListener('dblclick', event => setZoom(zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, event), { signal })
  // A double click would also select a word.
  container.addEventListener('mousedown', event => event.detail > 1 && event.preventDefault(), { signal })
}
