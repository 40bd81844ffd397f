import { Gesture, type ComposedGesture } from 'react-native-gesture-handler'
import { cancelAnimation, clamp, Easing, withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { getRowOffsetAt, ROW_PITCH, type VisibleRowCount } from './drumGeometry'

// Below the threshold of a native scroll view, so the wheel wins a drag that starts on it.
const DRAG_THRESHOLD = 4

// The wheel stretches this many rows past either end.
const OVERSCROLL_ROWS = 0.4

// A release travels as far as this many seconds at its velocity.
const MOMENTUM_SECONDS = 0.4

// In rows a second. A slower release is a deliberate drag, and only snaps.
const MIN_FLING_VELOCITY = 5

const SNAP_DURATION_MS = 160

// A cubic ease-out starts at three times its mean velocity.
const EASE_OUT_INITIAL_SLOPE = 3

// Within this many rows of its target the wheel looks still, so a touch is a tap and not a stop.
const SETTLED_DISTANCE = 0.15

/** A wheel's state on the UI thread. */
type WheelMotion = {
  lastIndex: number
  /** The fractional step index at the center of the drum. */
  position: SharedValue<number>
  targetIndex: SharedValue<number>
  dragOrigin: SharedValue<number>
  /** True from the start of a drag until the next `turnTo`: `position` then drives the selection. */
  isGestureDriven: SharedValue<boolean>
  isSpinInterrupted: SharedValue<boolean>
}

export type WheelGestureOptions = {
  testId: string
  visibleRowCount: VisibleRowCount
  /** Called for a tapped row, and for each step that a drag or its momentum passes. */
  onSelect: (stepIndex: number) => void
  onSelectedRowTap: () => void
}

export function getNearestIndex(motion: WheelMotion, position: number): number {
  'worklet'

  return clamp(Math.round(position), 0, motion.lastIndex)
}

function animateTo(motion: WheelMotion, stepIndex: number, duration: number): void {
  'worklet'
  motion.targetIndex.set(stepIndex)
  motion.position.set(withTiming(stepIndex, { duration, easing: Easing.out(Easing.cubic) }))
}

/** Ends any spin and turns the drum to `stepIndex`. */
export function turnTo(motion: WheelMotion, stepIndex: number, onSelect: (stepIndex: number) => void): void {
  'worklet'
  // Steps of the spin may still be queued for the JavaScript thread; this selection must come last.
  if (motion.isGestureDriven.get()) scheduleOnRN(onSelect, stepIndex)
  motion.isGestureDriven.set(false)
  animateTo(motion, stepIndex, SNAP_DURATION_MS)
}

export function createWheelGesture(
  motion: WheelMotion,
  { testId, visibleRowCount, onSelect, onSelectedRowTap }: WheelGestureOptions
): ComposedGesture {
  const { lastIndex, position, targetIndex, dragOrigin, isGestureDriven, isSpinInterrupted } = motion

  const pan = Gesture.Pan()
    .withTestId(`${testId}-pan`)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(() => {
      'worklet'
      isSpinInterrupted.set(isGestureDriven.get() && Math.abs(targetIndex.get() - position.get()) > SETTLED_DISTANCE)
      if (isSpinInterrupted.get()) animateTo(motion, getNearestIndex(motion, position.get()), SNAP_DURATION_MS)
    })
    .onStart(() => {
      'worklet'
      cancelAnimation(position)
      isGestureDriven.set(true)
      dragOrigin.set(position.get())
    })
    .onUpdate(({ translationY }) => {
      'worklet'
      position.set(clamp(dragOrigin.get() - translationY / ROW_PITCH, -OVERSCROLL_ROWS, lastIndex + OVERSCROLL_ROWS))
    })
    .onEnd(({ velocityY }) => {
      'worklet'
      const velocity = -velocityY / ROW_PITCH
      const isFling = Math.abs(velocity) >= MIN_FLING_VELOCITY
      const stepIndex = getNearestIndex(motion, position.get() + (isFling ? velocity * MOMENTUM_SECONDS : 0))
      const flingSeconds = isFling ? (EASE_OUT_INITIAL_SLOPE * (stepIndex - position.get())) / velocity : 0
      animateTo(motion, stepIndex, Math.max(SNAP_DURATION_MS, 1000 * flingSeconds))
    })

  const tap = Gesture.Tap()
    .withTestId(`${testId}-tap`)
    .onEnd(({ y }, isSuccess) => {
      'worklet'
      if (!isSuccess || isSpinInterrupted.get()) return
      const rowOffset = getRowOffsetAt(y, visibleRowCount)
      if (rowOffset === 0) {
        scheduleOnRN(onSelectedRowTap)
        return
      }
      const stepIndex = getNearestIndex(motion, targetIndex.get() + rowOffset)
      turnTo(motion, stepIndex, onSelect)
      scheduleOnRN(onSelect, stepIndex)
    })

  return Gesture.Race(pan, tap)
}
