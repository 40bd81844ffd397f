import { useId, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { useColors } from '@/hooks/useTheme'

/** The water-colored gradient behind an illustration. It fills its parent. */
export function Backdrop(): ReactElement {
  const colors = useColors()
  const gradientId = useId()

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 1 1"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.backdropTop} />
          <Stop offset={1} stopColor={colors.backdropBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={1} height={1} fill={`url(#${gradientId})`} />
    </Svg>
  )
}
