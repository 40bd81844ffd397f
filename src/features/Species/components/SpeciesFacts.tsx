import Star from 'lucide-react-native/icons/star'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { useSettings } from '@/contexts/settings'
import { formatTypicalLength } from '@/domain/species/formatTypicalLength'
import type { Species } from '@/domain/species/species'
import { useIsLargeText } from '@/hooks/useTextScale'
import { useColors } from '@/hooks/useTheme'

const RATINGS = [1, 2, 3, 4, 5]

export function SpeciesFacts({ species }: { species: Species }): ReactElement {
  const { units } = useSettings()
  const isLargeText = useIsLargeText()
  const isProtected = species.protection === 'everywhere'
  const cardStyle = [styles.card, !isLargeText && styles.halfWidth]

  return (
    <View style={[styles.facts, !isLargeText && styles.row]}>
      <Card style={cardStyle}>
        <Text variant="label" color="textSecondary">
          {isProtected ? 'Protected' : 'Food value'}
        </Text>
        {isProtected ? (
          <Text variant="heading" color="error">
            Release it
          </Text>
        ) : (
          <FoodRating foodValue={species.foodValue} />
        )}
      </Card>
      <Card style={cardStyle}>
        <Text variant="label" color="textSecondary">
          Typical size
        </Text>
        <Text variant="heading">{formatTypicalLength(species.typicalLengthIn, units)}</Text>
      </Card>
    </View>
  )
}

function FoodRating({ foodValue }: { foodValue: number }): ReactElement {
  const colors = useColors()

  return (
    <View accessible role="img" aria-label={`${foodValue} out of ${RATINGS.length} stars`} style={styles.stars}>
      {RATINGS.map(rating => (
        <Star
          key={rating}
          size={20}
          color={rating <= foodValue ? colors.accent : colors.inactive}
          fill={rating <= foodValue ? colors.accent : 'none'}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  facts: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  card: { gap: 2, padding: SPACING.md },
  halfWidth: { flex: 1 },
  stars: { flexDirection: 'row', gap: 2, paddingTop: 2 }
})
