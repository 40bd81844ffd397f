import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { clampTransform, INITIAL_TRANSFORM, scaleAboutPoint, type Size } from './zoomTransform'

const MAX_SCALE = 5

const DOUBLE_TAP_SCALE = 2.5

type ZoomViewProps = {
  /** Width over height of the content, which starts fitted and centered. */
  aspectRatio: number
  children: ReactNode
}

/** Fills its parent, and gives its content pinch, pan and double-tap zoom on the UI thread. */
export function ZoomView({ aspectRatio, children }: ZoomViewProps): ReactElement {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 })
  const transform = useSharedValue(INITIAL_TRANSFORM)
  const contentWidth = Math.min(viewport.width, viewport.height * aspectRatio)
  const content = { width: contentWidth, height: contentWidth / aspectRatio }

  const pinch = Gesture.Pinch().onChange(event => {
    const scale = Math.min(MAX_SCALE, Math.max(1, transform.get().scale * event.scaleChange))
    const scaled = scaleAboutPoint(transform.get(), scale, { x: event.focalX, y: event.focalY }, viewport)
    transform.set(clampTransform(scaled, viewport, content))
  })

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(event => {
      const { scale, x, y } = transform.get()
      transform.set(clampTransform({ scale, x: x + event.changeX, y: y + event.changeY }, viewport, content))
    })

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(event => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE
      transform.set(
        withTiming(clampTransform(scaleAboutPoint(transform.get(), scale, event, viewport), viewport, content))
      )
    })

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get()

    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => setViewport({ width: layout.width, height: layout.height })}
        style={styles.viewport}
      >
        <Animated.View style={[content, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', flex: 1, justifyContent: 'center', overflow: 'hidden' }
})
