import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { FLOATING_SHADOW, MIN_TARGET_SIZE, PRESSED_OPACITY, RADIUS } from '@/constants/theme'
import { createStylesHook, useColors } from '@/hooks/useTheme'

type IconButtonProps = {
  icon: LucideIcon
  label: string
  onPress: () => void
  /** `floating` is for a button over a picture or a map. */
  variant?: 'plain' | 'filled' | 'floating'
  style?: StyleProp<ViewStyle>
}

export function IconButton({ icon: Icon, label, onPress, variant = 'plain', style }: IconButtonProps): ReactElement {
  const colors = useColors()
  const styles = useStyles()

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, variant !== 'plain' && styles[variant], pressed && styles.pressed, style]}
    >
      <Icon color={colors.text} size={22} />
    </Pressable>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      borderRadius: RADIUS.pill,
      height: MIN_TARGET_SIZE,
      justifyContent: 'center',
      width: MIN_TARGET_SIZE
    },
    filled: { backgroundColor: colors.surfaceMuted },
    floating: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
    pressed: { opacity: PRESSED_OPACITY }
  })
)
