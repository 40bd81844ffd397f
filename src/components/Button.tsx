import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { MIN_TARGET_SIZE, PRESSED_OPACITY, RADIUS, SPACING, type ColorRole } from '@/constants/theme'
import { createStylesHook, useColors } from '@/hooks/useTheme'

import { Text } from './Text'

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  destructive: 'error',
  link: 'link'
} satisfies Record<string, ColorRole>

type ButtonProps = {
  label: string
  onPress: () => void
  variant?: keyof typeof LABEL_COLORS
  icon?: LucideIcon
  isDisabled?: boolean
  /** Read by screen readers where `label` alone is ambiguous. */
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  accessibilityLabel,
  style
}: ButtonProps): ReactElement {
  const colors = useColors()
  const styles = useStyles()
  const labelColor = isDisabled ? 'textSecondary' : LABEL_COLORS[variant]

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isDisabled && variant !== 'link' && styles.disabled,
        pressed && styles.pressed,
        style
      ]}
    >
      {Icon && <Icon color={colors[labelColor]} size={20} />}
      <Text
        variant={variant === 'primary' ? 'heading' : 'bodyStrong'}
        color={labelColor}
        maxScale={1.6}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      borderRadius: RADIUS.button,
      flexDirection: 'row',
      gap: SPACING.sm,
      justifyContent: 'center',
      minHeight: MIN_TARGET_SIZE,
      minWidth: MIN_TARGET_SIZE,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm
    },
    primary: { backgroundColor: colors.accent, minHeight: 52 },
    secondary: { backgroundColor: colors.surface, borderColor: colors.inactive, borderWidth: 1 },
    destructive: { backgroundColor: colors.errorSurface },
    link: { paddingHorizontal: SPACING.xs },
    disabled: { backgroundColor: colors.surfaceMuted, borderColor: colors.border },
    pressed: { opacity: PRESSED_OPACITY },
    label: { flexShrink: 1, textAlign: 'center' }
  })
)
