import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import type { WeighedSpecies } from '@/domain/weight/weighedSpecies'
import { createStylesHook, useColors } from '@/hooks/useTheme'

import { FishThumbnail } from '../FishThumbnail'

export type SpeciesOption = { species: WeighedSpecies; caption: string; isCaptionScientific?: boolean }

type SpeciesOptionRowProps = { option: SpeciesOption; isSelected: boolean; onSelect: (species: WeighedSpecies) => void }

export function SpeciesOptionRow({ option, isSelected, onSelect }: SpeciesOptionRowProps): ReactElement {
  const colors = useColors()
  const styles = useStyles()
  const { species, caption, isCaptionScientific } = option

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${species.commonName}, ${caption}`}
      onPress={() => onSelect(species)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <FishThumbnail speciesId={species.id} />
      <View style={styles.names}>
        <Text variant="heading">{species.commonName}</Text>
        <Text variant={isCaptionScientific ? 'italic' : 'secondary'} color="textSecondary">
          {caption}
        </Text>
      </View>
      {isSelected && <Check color={colors.accent} size={24} />}
    </Pressable>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
      borderTopWidth: 1,
      flexDirection: 'row',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm
    },
    pressed: { backgroundColor: colors.surfaceMuted },
    names: { flex: 1 }
  })
)
