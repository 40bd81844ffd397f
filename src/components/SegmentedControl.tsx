import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { MIN_TARGET_SIZE, PRESSED_OPACITY, RADIUS, SPACING } from '@/constants/theme'
import { createStylesHook } from '@/hooks/useTheme'

import { Text } from './Text'

type SegmentedControlProps<Value> = {
  label: string
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[]
  value: Value
  onChange: (value: Value) => void
  style?: StyleProp<ViewStyle>
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles()

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value

        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onSelected' : 'textSecondary'}
                maxScale={1.2}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    track: { backgroundColor: colors.surfaceMuted, borderRadius: RADIUS.card, flexDirection: 'row' },
    segment: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, padding: 3 },
    thumb: { borderRadius: RADIUS.button, flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xs },
    selectedThumb: { backgroundColor: colors.selected },
    label: { textAlign: 'center' },
    pressed: { opacity: PRESSED_OPACITY }
  })
)
