import { useId, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { RADIUS } from '@/constants/theme'
import { createStylesHook, useColors } from '@/hooks/useTheme'

import { getSlotStepIndex, WHEEL_HEIGHTS, type VisibleRowCount } from './drumGeometry'
import type { WheelController } from './useWheel'
import { WHEEL_ROW_HEIGHT, WheelRow } from './WheelRow'

// One row beyond each edge, to turn into view.
const OVERSCAN_ROW_COUNT = 2

type WheelProps = {
  controller: WheelController
  selectedIndex: number
  visibleRowCount: VisibleRowCount
  unit: string
  /** Returns undefined for an index outside the range. */
  getLabel: (stepIndex: number) => string | undefined
}

export function Wheel({ controller, selectedIndex, visibleRowCount, unit, getLabel }: WheelProps): ReactElement {
  const styles = useStyles()
  const slotCount = visibleRowCount + OVERSCAN_ROW_COUNT

  return (
    <GestureDetector gesture={controller.gesture}>
      <View aria-hidden collapsable={false} style={[styles.wheel, { height: WHEEL_HEIGHTS[visibleRowCount] }]}>
        <DrumShading />
        {Array.from({ length: slotCount }, (_, slotIndex) => {
          const stepIndex = getSlotStepIndex(slotIndex, slotCount, selectedIndex)

          return (
            <WheelRow
              key={slotIndex}
              position={controller.position}
              slotIndex={slotIndex}
              slotCount={slotCount}
              label={getLabel(stepIndex)}
              unit={stepIndex === selectedIndex ? unit : undefined}
            />
          )
        })}
        <View style={styles.selectionBand}>
          <View style={styles.pointer} />
        </View>
      </View>
    </GestureDetector>
  )
}

function DrumShading(): ReactElement {
  const colors = useColors()
  const gradientId = useId()

  return (
    <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.border} />
          <Stop offset={0.4} stopColor={colors.surface} />
          <Stop offset={0.6} stopColor={colors.surface} />
          <Stop offset={1} stopColor={colors.border} />
        </LinearGradient>
      </Defs>
      <Rect width={1} height={1} fill={`url(#${gradientId})`} />
    </Svg>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    wheel: {
      borderColor: colors.border,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      justifyContent: 'center',
      overflow: 'hidden',
      userSelect: 'none'
    },
    selectionBand: {
      borderBottomWidth: 1.5,
      borderColor: colors.accent,
      borderTopWidth: 1.5,
      height: WHEEL_ROW_HEIGHT + 4,
      justifyContent: 'center',
      pointerEvents: 'none'
    },
    pointer: { backgroundColor: colors.accent, height: 3, width: 20 }
  })
)
