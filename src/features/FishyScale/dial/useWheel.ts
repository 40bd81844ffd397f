import { useMemo } from 'react'
import type { ComposedGesture } from 'react-native-gesture-handler'
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'

import { createWheelGesture, getNearestIndex, turnTo, type WheelGestureOptions } from './wheelMotion'

export type WheelController = {
  position: SharedValue<number>
  gesture: ComposedGesture
  scrollToIndex: (stepIndex: number) => void
}

export function useWheel({
  initialIndex,
  stepCount,
  testId,
  visibleRowCount,
  onSelect,
  onSelectedRowTap
}: WheelGestureOptions & { initialIndex: number; stepCount: number }): WheelController {
  const position = useSharedValue(initialIndex)
  const targetIndex = useSharedValue(initialIndex)
  const dragOrigin = useSharedValue(0)
  const isGestureDriven = useSharedValue(false)
  const isSpinInterrupted = useSharedValue(false)

  // Memoized explicitly: a new gesture is serialized to the UI thread again, and this hook renders on every step.
  const motion = useMemo(
    () => ({ lastIndex: stepCount - 1, position, targetIndex, dragOrigin, isGestureDriven, isSpinInterrupted }),
    [stepCount, position, targetIndex, dragOrigin, isGestureDriven, isSpinInterrupted]
  )
  const gesture = useMemo(
    () => createWheelGesture(motion, { testId, visibleRowCount, onSelect, onSelectedRowTap }),
    [motion, testId, visibleRowCount, onSelect, onSelectedRowTap]
  )

  useAnimatedReaction(
    () => getNearestIndex(motion, position.get()),
    (stepIndex, previousIndex) => {
      if (isGestureDriven.get() && stepIndex !== previousIndex) scheduleOnRN(onSelect, stepIndex)
    }
  )

  return {
    position,
    gesture,
    scrollToIndex: stepIndex =>
      scheduleOnUI(() => {
        'worklet'
        turnTo(motion, stepIndex, onSelect)
      })
  }
}
