import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useState, type ReactElement, type Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useTypography } from '@/hooks/useTextScale'
import { createStylesHook, useColors } from '@/hooks/useTheme'

import { Text } from './Text'

export type TextFieldProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string
  /** Shown under the field while it has no error. */
  hint?: string
  error?: string
  onBlur?: () => void
  ref?: Ref<TextInput>
}

export function TextField({ label, hint, error, onBlur, ...inputProps }: TextFieldProps): ReactElement {
  const colors = useColors()
  const styles = useStyles()
  const { fontFamily, fontSize } = useTypography('body')
  const [isFocused, setIsFocused] = useState(false)
  useAnnouncement(error)

  return (
    <View style={styles.field}>
      <Text variant="secondaryStrong">{label}</Text>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false)
          onBlur?.()
        }}
        style={[
          styles.input,
          { fontFamily, fontSize },
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid
        ]}
        {...inputProps}
      />
      {error !== undefined && (
        <View style={styles.errorRow}>
          <CircleAlert color={colors.error} size={16} />
          <Text role="alert" aria-live="polite" variant="secondary" color="error" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    field: { gap: 6 },
    input: {
      backgroundColor: colors.surface,
      borderColor: colors.borderStrong,
      borderRadius: RADIUS.button,
      borderWidth: 1,
      color: colors.text,
      minHeight: MIN_TARGET_SIZE,
      outlineWidth: 0,
      padding: SPACING.md
    },
    multiline: { minHeight: 104, textAlignVertical: 'top' },
    focused: { borderColor: colors.link, outlineColor: colors.link, outlineStyle: 'solid', outlineWidth: 1 },
    invalid: { borderColor: colors.error, outlineColor: colors.error },
    errorRow: { alignItems: 'center', flexDirection: 'row', gap: 6 },
    errorText: { flex: 1 }
  })
)
