import type { ReactElement } from 'react'
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'

import type { ColorRole, TextVariant } from '@/constants/theme'
import { useTypography } from '@/hooks/useTextScale'
import { useColors } from '@/hooks/useTheme'

export type TextProps = NativeTextProps & {
  variant?: TextVariant
  color?: ColorRole
  /** Overrides the variant's cap on the system's text size, for text in a box of fixed size. */
  maxScale?: number
  /** Gives digits equal widths, for figures that change. */
  isTabular?: boolean
}

export function Text({
  variant = 'body',
  color = 'text',
  maxScale,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors()
  const typography = useTypography(variant, maxScale)

  return (
    <NativeText
      allowFontScaling={false}
      style={[
        typography,
        { color: colors[color] },
        variant === 'label' && styles.label,
        isTabular && styles.tabular,
        style
      ]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  label: { letterSpacing: 0.8, textTransform: 'uppercase' },
  tabular: { fontVariant: ['tabular-nums'] }
})
