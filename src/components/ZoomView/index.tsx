import { useState, type ReactElement, type ReactNode } from 'react'
import { useSharedValue } from 'react-native-reanimated'

import { ZoomSurface } from './ZoomSurface'
import { INITIAL_TRANSFORM, type Size } from './zoomTransform'

const MAX_SCALE = 5

type ZoomViewProps = {
  /** Width over height of the content, which starts fitted and centered. */
  aspectRatio: number
  children: ReactNode
}

/** Fills its parent, and gives a picture pinch, pan and double-tap zoom. */
export function ZoomView({ aspectRatio, children }: ZoomViewProps): ReactElement {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 })
  const transform = useSharedValue(INITIAL_TRANSFORM)
  const contentWidth = Math.min(viewport.width, viewport.height * aspectRatio)
  const content = { width: contentWidth, height: contentWidth / aspectRatio }

  return (
    <ZoomSurface
      transform={transform}
      viewport={viewport}
      content={content}
      minScale={1}
      maxScale={MAX_SCALE}
      doubleTapMode="toggle"
      contentStyle={content}
      onViewportChange={setViewport}
    >
      {children}
    </ZoomSurface>
  )
}
