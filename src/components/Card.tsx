import type { ReactElement, ReactNode } from 'react'
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { RADIUS } from '@/constants/theme'
import { createStylesHook } from '@/hooks/useTheme'

type CardProps = { children: ReactNode; style?: StyleProp<ViewStyle> }

export function Card({ children, style }: CardProps): ReactElement {
  const styles = useStyles()

  return <View style={[styles.card, style]}>{children}</View>
}

type PressableCardProps = CardProps & { onPress: () => void; accessibilityLabel?: string }

export function PressableCard({ children, style, onPress, accessibilityLabel }: PressableCardProps): ReactElement {
  const styles = useStyles()

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [styles.card, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      overflow: 'hidden'
    },
    pressed: { backgroundColor: colors.surfaceMuted }
  })
)
