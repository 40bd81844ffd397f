import { useEffect, useRef, useState } from 'react'
import { useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { INITIAL_TRANSFORM, type ZoomTransform } from '@/components/ZoomView/zoomTransform'
import { CHART_BOUNDS, projectBounds, type Point } from '@/domain/places/chart/projection'
import type { Viewport } from '@/domain/places/chart/viewport'

const CHART_AREA = projectBounds(CHART_BOUNDS)

/** The chart point at the center of the zoomed content. */
export const CHART_CENTER: Point = { x: CHART_AREA.width / 2, y: CHART_AREA.height / 2 }

/** The points drawn beyond each edge of the view. A gesture that goes further causes a redraw. */
export const DRAWN_MARGIN = 110

// Zooming out by more than this uncovers the edges of the drawing; zooming in by more blurs it.
const MAX_SCALE_DRIFT = 1.5

// The view counts as settled once it has been still for this long.
const SETTLE_DELAY_MS = 80

type ChartCamera = {
  transform: SharedValue<ZoomTransform>
  /** The viewport to draw, which trails `transform` during a gesture. Null until there is a target. */
  drawnViewport: Viewport | null
  getViewport: () => Viewport
  animateTo: (viewport: Viewport) => void
}

/** Where the user has moved the view since it jumped to `origin`. */
type Movement = { origin: Viewport | null; viewport: Viewport }

// Derived, so that a new target is drawn in the render that brings it.
function getDrawnViewport(target: Viewport | null, movement: Movement | null): Viewport | null {
  return movement?.origin === target ? movement.viewport : target
}

function convertToTransform({ x, y, scale }: Viewport): ZoomTransform {
  return { scale, x: (CHART_CENTER.x - x) * scale, y: (CHART_CENTER.y - y) * scale }
}

function convertToViewport({ x, y, scale }: ZoomTransform): Viewport {
  'worklet'
  return { scale, x: CHART_CENTER.x - x / scale, y: CHART_CENTER.y - y / scale }
}

/** Jumps to `targetViewport` whenever it is a new object. */
export function useChartCamera(targetViewport: Viewport | null): ChartCamera {
  const [movement, setMovement] = useState<Movement | null>(null)
  const targetRef = useRef(targetViewport)
  const transform = useSharedValue(INITIAL_TRANSFORM)
  const requestedViewport = useSharedValue<Viewport | null>(null)
  const settleTimer = useSharedValue(0)

  useEffect(() => {
    if (!targetViewport) return
    targetRef.current = targetViewport
    requestedViewport.set(targetViewport)
    transform.set(convertToTransform(targetViewport))
  }, [targetViewport, requestedViewport, transform])

  function updateDrawnViewport(viewport: Viewport): void {
    const origin = targetRef.current
    setMovement(previous => {
      const drawn = getDrawnViewport(origin, previous)
      const isSame =
        drawn?.scale === viewport.scale && Math.hypot(drawn.x - viewport.x, drawn.y - viewport.y) * drawn.scale < 1
      return isSame ? previous : { origin, viewport }
    })
  }

  useAnimatedReaction(
    () => transform.get(),
    current => {
      const requested = requestedViewport.get()
      if (!requested) return

      const viewport = convertToViewport(current)
      const requestRedraw = (): void => {
        requestedViewport.set(viewport)
        scheduleOnRN(updateDrawnViewport, viewport)
      }

      const { x, y, scale } = requested
      const scaleDrift = Math.max(scale / viewport.scale, viewport.scale / scale)
      const offset = Math.max(Math.abs(x - viewport.x), Math.abs(y - viewport.y)) * viewport.scale
      if (scaleDrift > MAX_SCALE_DRIFT || offset > DRAWN_MARGIN) requestRedraw()

      clearTimeout(settleTimer.get())
      settleTimer.set(Number(setTimeout(requestRedraw, SETTLE_DELAY_MS)))
    },
    []
  )

  const getViewport = (): Viewport => convertToViewport(transform.get())
  const animateTo = (viewport: Viewport): void => transform.set(withTiming(convertToTransform(viewport)))

  return { transform, drawnViewport: getDrawnViewport(targetViewport, movement), getViewport, animateTo }
}
