import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import { StatusBadge } from '@/components/StatusBadge'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { useSettings } from '@/contexts/settings'
import { formatDistanceAndDirection } from '@/domain/places/formatCoordinates'
import type { Coordinates } from '@/domain/places/geodesy'
import { useIsLargeText } from '@/hooks/useTextScale'
import { createStylesHook } from '@/hooks/useTheme'

import { getTypeLabel, isPlace, type MapItem } from './mapItem'

type ItemRowProps = {
  item: MapItem
  position: Coordinates | null
  /** A label above the name, which takes the place of the details. */
  eyebrow?: string
  isSelected?: boolean
  onPress: (itemId: string) => void
}

export function ItemRow({ item, position, eyebrow, isSelected, onPress }: ItemRowProps): ReactElement {
  const styles = useStyles()
  const { units } = useSettings()
  const isLargeText = useIsLargeText()
  const details = [isPlace(item) ? `${item.area}, ${item.state}` : getTypeLabel(item), item.note]
    .filter(Boolean)
    .join(' · ')

  return (
    <Pressable
      role="button"
      onPress={() => onPress(item.id)}
      style={({ pressed }) => [
        styles.row,
        !isLargeText && styles.sideBySide,
        (pressed || isSelected) && styles.highlighted
      ]}
    >
      <View style={[styles.texts, !isLargeText && styles.fill]}>
        {eyebrow !== undefined && (
          <Text variant="label" color="textSecondary" maxScale={1.4}>
            {eyebrow}
          </Text>
        )}
        <Text variant="heading" maxScale={1.6} numberOfLines={eyebrow ? 2 : 3}>
          {item.name}
        </Text>
        {eyebrow === undefined && (
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {details}
          </Text>
        )}
        {isPlace(item) && item.isFreshwater && <StatusBadge tone="info" label="Freshwater" />}
      </View>
      {position && (
        <Text variant="bodyStrong" color="link" maxScale={1.6} isTabular>
          {formatDistanceAndDirection(position, item, units)}
        </Text>
      )}
    </Pressable>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      backgroundColor: colors.surface,
      columnGap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md
    },
    sideBySide: { alignItems: 'center', flexDirection: 'row' },
    highlighted: { backgroundColor: colors.surfaceMuted },
    texts: { gap: 2 },
    fill: { flex: 1 }
  })
)
