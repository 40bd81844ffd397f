import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme'
import { useTypography } from '@/hooks/useTextScale'
import { createStylesHook, useColors } from '@/hooks/useTheme'

import { IconButton } from './IconButton'

type SearchFieldProps = {
  label: string
  placeholder: string
  value: string
  onChangeText: (text: string) => void
  autoFocus?: boolean
}

export function SearchField({ label, placeholder, value, onChangeText, autoFocus }: SearchFieldProps): ReactElement {
  const colors = useColors()
  const styles = useStyles()
  const { fontFamily, fontSize } = useTypography('body', 1.4)

  return (
    <View style={styles.field}>
      <Search color={colors.textSecondary} size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        allowFontScaling={false}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        style={[styles.input, { fontFamily, fontSize }]}
      />
      {value !== '' && <IconButton icon={X} label="Clear search" onPress={() => onChangeText('')} />}
    </View>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    field: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.inactive,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      flexDirection: 'row',
      gap: SPACING.sm,
      paddingLeft: SPACING.md
    },
    input: {
      color: colors.text,
      flex: 1,
      minHeight: MIN_TARGET_SIZE,
      minWidth: 0,
      outlineStyle: 'solid',
      outlineWidth: 0
    }
  })
)
