import type { LucideIcon } from 'lucide-react-native'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'

import { MIN_TARGET_SIZE, RADIUS } from '@/constants/theme'
import { createStylesHook, useColors } from '@/hooks/useTheme'

const REPEAT_DELAY_MS = 350

// About three inches a second: quick, and still slow enough to let go on the right step.
const REPEAT_INTERVAL_MS = 80

type DialButtonProps = {
  icon: LucideIcon
  label: string
  onPress: () => void
  repeatsWhileHeld?: boolean
  isDisabled?: boolean
}

export function DialButton({
  icon: Icon,
  label,
  onPress,
  repeatsWhileHeld = false,
  isDisabled = false
}: DialButtonProps): ReactElement {
  const colors = useColors()
  const styles = useStyles()
  const [isRepeating, setIsRepeating] = useState(false)

  // A button that becomes disabled under the finger may get no press-out event.
  const repeatPress = useEffectEvent(() => (isDisabled ? setIsRepeating(false) : onPress()))
  useEffect(() => {
    if (!isRepeating) return
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS)

    return () => clearInterval(timer)
  }, [isRepeating])

  function startRepeating(): void {
    onPress()
    setIsRepeating(true)
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onPress}
      onLongPress={repeatsWhileHeld ? startRepeating : undefined}
      onPressOut={() => setIsRepeating(false)}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon color={isDisabled ? colors.inactive : colors.text} size={22} />
    </Pressable>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.inactive,
      borderRadius: RADIUS.button,
      borderWidth: 1,
      flex: 1,
      height: MIN_TARGET_SIZE,
      justifyContent: 'center'
    },
    pressed: { backgroundColor: colors.surfaceMuted }
  })
)
