import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { Easing, useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { clampTransform, scaleAboutPoint, type Point, type Size, type ZoomTransform } from './zoomTransform'

const DOUBLE_TAP_FACTOR = 2.5

// A finger on a moving boat wanders.
const TAP_TOLERANCE = 24

// A flick carries on for the distance that its speed covers in this time.
const FLING_SECONDS = 0.12

type ZoomSurfaceProps = {
  transform: SharedValue<ZoomTransform>
  /** The size last reported by `onViewportChange`. */
  viewport: Size
  /** The size at scale 1, which limits panning. */
  content: Size
  minScale: number
  maxScale: number
  /** `toggle` returns to `minScale` once zoomed, as for a picture; `step` zooms further, as for a map. */
  doubleTapMode: 'toggle' | 'step'
  /** The layout of the transformed view, which is centered. Its children may overflow it. */
  contentStyle: StyleProp<ViewStyle>
  onViewportChange: (viewport: Size) => void
  /** Both receive a point relative to the content's center, at scale 1. */
  onTap?: (point: Point) => void
  onLongPress?: (point: Point) => void
  children: ReactNode
}

/** Fills its parent, and drives `transform` with pinch, pan and double tap on the UI thread. */
export function ZoomSurface({
  transform,
  viewport,
  content,
  minScale,
  maxScale,
  doubleTapMode,
  contentStyle,
  onViewportChange,
  onTap,
  onLongPress,
  children
}: ZoomSurfaceProps): ReactElement {
  function getScaledTransform(scale: number, focus: Point): ZoomTransform {
    'worklet'
    const scaled = scaleAboutPoint(transform.get(), Math.min(maxScale, Math.max(minScale, scale)), focus, viewport)

    return clampTransform(scaled, viewport, content)
  }

  function getMovedTransform(deltaX: number, deltaY: number): ZoomTransform {
    'worklet'
    const { scale, x, y } = transform.get()

    return clampTransform({ scale, x: x + deltaX, y: y + deltaY }, viewport, content)
  }

  function getContentPoint(point: Point): Point {
    'worklet'
    const { scale, x, y } = transform.get()

    return { x: (point.x - viewport.width / 2 - x) / scale, y: (point.y - viewport.height / 2 - y) / scale }
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(getScaledTransform(transform.get().scale * scaleChange, { x: focalX, y: focalY }))
  })

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(getMovedTransform(changeX, changeY))
    })
    .onEnd(({ velocityX, velocityY }) => {
      const target = getMovedTransform(velocityX * FLING_SECONDS, velocityY * FLING_SECONDS)
      transform.set(withTiming(target, { easing: Easing.out(Easing.quad) }))
    })

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_TOLERANCE)
    .onStart(event => {
      const { scale } = transform.get()
      const shouldReset = doubleTapMode === 'toggle' && scale > minScale
      transform.set(withTiming(getScaledTransform(shouldReset ? minScale : scale * DOUBLE_TAP_FACTOR, event)))
    })

  const tap = Gesture.Tap()
    .withTestId('zoom-tap')
    .enabled(onTap !== undefined)
    .maxDistance(TAP_TOLERANCE)
    .onStart(event => {
      if (onTap) scheduleOnRN(onTap, getContentPoint(event))
    })

  const longPress = Gesture.LongPress()
    .withTestId('zoom-long-press')
    .enabled(onLongPress !== undefined)
    .onStart(event => {
      if (onLongPress) scheduleOnRN(onLongPress, getContentPoint(event))
    })

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get()

    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  // A single tap does not wait for the double tap to fail, so that it answers at once.
  const gesture = Gesture.Simultaneous(doubleTap, Gesture.Race(Gesture.Simultaneous(pinch, pan), longPress, tap))

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="zoom-surface"
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => onViewportChange({ width: layout.width, height: layout.height })}
        style={styles.viewport}
      >
        <Animated.View style={[contentStyle, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', flex: 1, justifyContent: 'center', overflow: 'hidden' }
})
