import { useRouter } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { Keyboard, Pressable, StyleSheet, View } from 'react-native'

import { SpeciesImage } from '@/components/SpeciesImage'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import type { SpeciesSearchResult } from '@/domain/species/speciesSearch'
import { useIsLargeText } from '@/hooks/useTextScale'
import { createStylesHook, useColors } from '@/hooks/useTheme'

export function SpeciesRow({ species, matchedName }: SpeciesSearchResult): ReactElement {
  const router = useRouter()
  const colors = useColors()
  const styles = useStyles()
  const isLargeText = useIsLargeText()

  function openSpecies(): void {
    Keyboard.dismiss()
    router.navigate(`/species/${species.id}`)
  }

  return (
    <Pressable role="button" onPress={openSpecies} style={({ pressed }) => [styles.row, pressed && styles.pressed]}>
      <SpeciesImage isThumbnail species={species} style={isLargeText ? styles.smallThumbnail : styles.thumbnail} />
      <View style={styles.names}>
        <Text variant="heading">{species.commonName}</Text>
        <Text variant="italic" color="textSecondary">
          {species.scientificName}
        </Text>
        {matchedName !== null && (
          <Text variant="secondary" color="link">
            Also called {matchedName}
          </Text>
        )}
      </View>
      <ChevronRight color={colors.textSecondary} size={18} />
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
      gap: SPACING.sm,
      minHeight: 82,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm
    },
    pressed: { backgroundColor: colors.surfaceMuted },
    thumbnail: { width: '37%' },
    smallThumbnail: { width: '24%' },
    names: { flex: 1 }
  })
)
