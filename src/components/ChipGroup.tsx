import type { ReactElement } from 'react'
import { Pressable, ScrollView, StyleSheet, View } from 'react-native'

import { MIN_TARGET_SIZE, PRESSED_OPACITY, RADIUS, SPACING } from '@/constants/theme'
import { createStylesHook } from '@/hooks/useTheme'

import { Text } from './Text'

type ChipGroupProps<Value> = {
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

/** A single-choice filter that scrolls sideways, from one screen edge to the other. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles()

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(option => (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.chip, option.value === value && styles.selectedChip]}>
              <Text variant="secondaryStrong" color={option.value === value ? 'onSelected' : 'text'} maxScale={1.5}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
    </ScrollView>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    scroll: { flexGrow: 0, flexShrink: 0 },
    group: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.lg },
    target: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE, paddingVertical: SPACING.xs },
    chip: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      minWidth: MIN_TARGET_SIZE,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm
    },
    selectedChip: { backgroundColor: colors.selected, borderColor: colors.selected },
    pressed: { opacity: PRESSED_OPACITY }
  })
)
