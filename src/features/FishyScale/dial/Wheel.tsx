import { useId, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { Text } from '@/components/Text'
import { RADIUS, SPACING } from '@/constants/theme'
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
    <View aria-hidden style={[styles.wheel, { height: WHEEL_HEIGHTS[visibleRowCount] }]}>
      <DrumShading />
      {Array.from({ length: slotCount }, (_, slotIndex) => (
        <WheelRow
          key={slotIndex}
          position={controller.position}
          slotIndex={slotIndex}
          slotCount={slotCount}
          label={getLabel(getSlotStepIndex(slotIndex, slotCount, selectedIndex))}
        />
      ))}
      {/* A sibling of the rows: each render of a detector sends its gestures to the native side again. */}
      <GestureDetector gesture={controller.gesture}>
        <View collapsable={false} style={styles.touchArea}>
          <View style={styles.selectionBand}>
            <View style={styles.pointer} />
            <Text variant="secondaryStrong" color="textSecondary" maxScale={1}>
              {unit}
            </Text>
          </View>
        </View>
      </GestureDetector>
    </View>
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
    touchArea: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
    selectionBand: {
      alignItems: 'center',
      borderBottomWidth: 1.5,
      borderColor: colors.accent,
      borderTopWidth: 1.5,
      flexDirection: 'row',
      height: WHEEL_ROW_HEIGHT + 4,
      justifyContent: 'space-between',
      paddingRight: SPACING.sm,
      pointerEvents: 'none'
    },
    pointer: { backgroundColor: colors.accent, height: 3, width: 20 }
  })
)
