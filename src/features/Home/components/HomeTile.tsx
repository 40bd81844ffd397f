import { useRouter } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { PressableCard } from '@/components/Card'
import { Text } from '@/components/Text'
import { SPACING, type ColorRole } from '@/constants/theme'
import { useIsLargeText } from '@/hooks/useTextScale'
import { useColors } from '@/hooks/useTheme'

type HomeTileProps = {
  href: string
  title: string
  caption: string
  tint: ColorRole
  artwork: ReactNode
  /** Takes a whole row, with the artwork beside the text. */
  isWide?: boolean
}

export function HomeTile({ href, title, caption, tint, artwork, isWide = false }: HomeTileProps): ReactElement {
  const router = useRouter()
  const colors = useColors()
  const isLargeText = useIsLargeText()
  const isRow = isWide || isLargeText

  return (
    <PressableCard
      accessibilityLabel={`${title}, ${caption}`}
      onPress={() => router.navigate(href)}
      style={isRow ? styles.rowTile : styles.columnTile}
    >
      <View
        aria-hidden
        style={[
          styles.artwork,
          isRow ? { width: isLargeText ? '32%' : '48.5%' } : styles.columnArtwork,
          { backgroundColor: colors[tint] }
        ]}
      >
        {artwork}
      </View>
      <View style={[styles.text, isRow && styles.rowText]}>
        <Text variant="heading">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {caption}
        </Text>
      </View>
    </PressableCard>
  )
}

const styles = StyleSheet.create({
  columnTile: { flexBasis: '40%', flexGrow: 1 },
  rowTile: { flexDirection: 'row', minHeight: 92, width: '100%' },
  artwork: { alignItems: 'center', justifyContent: 'center' },
  columnArtwork: { aspectRatio: 1.9 },
  text: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
  rowText: { flex: 1, justifyContent: 'center' }
})
