import { Gesture, type ComposedGesture } from 'react-native-gesture-handler'
import {
  cancelAnimation,
  clamp,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue
} from 'react-native-reanimated'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'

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
const EASE_OUT = Easing.out(Easing.cubic)
const EASE_OUT_INITIAL_SLOPE = 3

// Within this many rows of its target the wheel looks still, so a touch is a tap and not a stop.
const SETTLED_DISTANCE = 0.15

type WheelOptions = {
  testId: string
  initialIndex: number
  stepCount: number
  visibleRowCount: VisibleRowCount
  /** Called for a tapped row, and for each step that a drag or its momentum passes. */
  onSelect: (stepIndex: number) => void
  onSelectedRowTap: () => void
}

export type WheelController = {
  /** The fractional step index at the center of the drum. */
  position: SharedValue<number>
  gesture: ComposedGesture
  /** Ends any spin and turns the drum to `stepIndex`. */
  scrollToIndex: (stepIndex: number) => void
}

export function useWheel({
  testId,
  initialIndex,
  stepCount,
  visibleRowCount,
  onSelect,
  onSelectedRowTap
}: WheelOptions): WheelController {
  const lastIndex = stepCount - 1
  const position = useSharedValue(initialIndex)
  const targetIndex = useSharedValue(initialIndex)
  const dragOrigin = useSharedValue(0)
  // True from the start of a drag until the next scroll to an index: the position then drives the selection.
  const isGestureDriven = useSharedValue(false)
  const isSpinInterrupted = useSharedValue(false)

  const animateTo = (stepIndex: number, duration: number): void => {
    'worklet'
    targetIndex.set(stepIndex)
    position.set(withTiming(stepIndex, { duration, easing: EASE_OUT }))
  }

  const turnTo = (stepIndex: number): void => {
    'worklet'
    // Steps of the spin may still be queued for the JavaScript thread; this selection must come last.
    if (isGestureDriven.get()) scheduleOnRN(onSelect, stepIndex)
    isGestureDriven.set(false)
    animateTo(stepIndex, SNAP_DURATION_MS)
  }

  useAnimatedReaction(
    () => clamp(Math.round(position.get()), 0, lastIndex),
    (stepIndex, previousIndex) => {
      if (isGestureDriven.get() && stepIndex !== previousIndex) scheduleOnRN(onSelect, stepIndex)
    }
  )

  const pan = Gesture.Pan()
    .withTestId(`${testId}-pan`)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(() => {
      'worklet'
      isSpinInterrupted.set(isGestureDriven.get() && Math.abs(targetIndex.get() - position.get()) > SETTLED_DISTANCE)
      if (isSpinInterrupted.get()) animateTo(clamp(Math.round(position.get()), 0, lastIndex), SNAP_DURATION_MS)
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
      const stepIndex = clamp(Math.round(position.get() + (isFling ? velocity * MOMENTUM_SECONDS : 0)), 0, lastIndex)
      const flingSeconds = isFling ? (EASE_OUT_INITIAL_SLOPE * (stepIndex - position.get())) / velocity : 0
      animateTo(stepIndex, Math.max(SNAP_DURATION_MS, 1000 * flingSeconds))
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
      const stepIndex = clamp(targetIndex.get() + rowOffset, 0, lastIndex)
      turnTo(stepIndex)
      scheduleOnRN(onSelect, stepIndex)
    })

  return { position, gesture: Gesture.Race(pan, tap), scrollToIndex: stepIndex => scheduleOnUI(turnTo, stepIndex) }
}
