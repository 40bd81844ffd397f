import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated'

import { Text } from '@/components/Text'
import { createStylesHook } from '@/hooks/useTheme'

import { getSlotStepIndex, projectRow } from './drumGeometry'

export const WHEEL_ROW_HEIGHT = 44

type WheelRowProps = {
  position: SharedValue<number>
  slotIndex: number
  slotCount: number
  /** Undefined past either end of the range. */
  label?: string
}

/** A recycled row. Its transform runs on the UI thread; React only changes its label while it is out of sight. */
export function WheelRow({ position, slotIndex, slotCount, label }: WheelRowProps): ReactElement {
  const styles = useStyles()

  const rowStyle = useAnimatedStyle(() => {
    const rowOffset = getSlotStepIndex(slotIndex, slotCount, position.get()) - position.get()
    const { translateY, scaleY } = projectRow(rowOffset)

    return {
      opacity: interpolate(Math.abs(rowOffset), [0, 1, 2, 2.9], [1, 0.8, 0.68, 0], 'clamp'),
      transform: [{ translateY }, { scaleY }]
    }
  })
  const labelStyle = useAnimatedStyle(() => {
    const rowOffset = getSlotStepIndex(slotIndex, slotCount, position.get()) - position.get()

    return { transform: [{ scale: interpolate(Math.abs(rowOffset), [0, 1, 3], [1, 0.68, 0.6], 'clamp') }] }
  })

  return (
    <Animated.View style={[styles.row, rowStyle]}>
      {label !== undefined && <View style={styles.tick} />}
      <Animated.View style={[styles.label, labelStyle]}>
        <Text testID="wheel-row" variant="title" maxScale={1} isTabular>
          {label}
        </Text>
      </Animated.View>
    </Animated.View>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: { height: WHEEL_ROW_HEIGHT, justifyContent: 'center', left: 0, position: 'absolute', right: 0 },
    tick: { backgroundColor: colors.textSecondary, height: 2, left: 0, position: 'absolute', width: 12 },
    label: { alignItems: 'center' }
  })
)
