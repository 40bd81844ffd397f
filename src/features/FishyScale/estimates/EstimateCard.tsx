import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { useSettings } from '@/contexts/settings'
import type { CatchEstimate } from '@/domain/estimates/catchEstimate'
import { formatSize } from '@/domain/weight/formatMeasurement'
import { formatWeight } from '@/domain/weight/formatWeight'
import { useIsLargeText } from '@/hooks/useTextScale'
import { createStylesHook } from '@/hooks/useTheme'

import { FishThumbnail } from '../FishThumbnail'
import { formatEstimateDate } from './formatEstimateDate'

type EstimateCardProps = {
  estimate: CatchEstimate
  onEdit: (estimate: CatchEstimate) => void
  onDelete: (estimate: CatchEstimate) => void
}

export function EstimateCard({ estimate, onEdit, onDelete }: EstimateCardProps): ReactElement {
  const styles = useStyles()
  const isLargeText = useIsLargeText()
  const { units } = useSettings()
  const weight = formatWeight(estimate.weightLb, units)

  return (
    <Card style={styles.card}>
      <Pressable
        role="button"
        testID="estimate"
        onPress={() => onEdit(estimate)}
        style={({ pressed }) => [styles.body, pressed && styles.pressed]}
      >
        <View style={styles.summary}>
          {!isLargeText && <FishThumbnail speciesId={estimate.speciesId} />}
          <View style={styles.figures}>
            <View style={isLargeText ? styles.stackedNames : styles.names}>
              <Text variant="heading">{estimate.speciesName}</Text>
              <Text variant="secondary" color="textSecondary">
                {formatSize(estimate, units)}
              </Text>
            </View>
            <View>
              <Text variant="section">{weight}</Text>
              <Text variant="secondary" color="textSecondary">
                approximate
              </Text>
            </View>
          </View>
        </View>
        {estimate.note !== '' && <Text numberOfLines={3}>{estimate.note}</Text>}
      </Pressable>
      <View style={styles.footer}>
        <Text variant="secondary" color="textSecondary" maxScale={1.5} style={styles.date}>
          {formatEstimateDate(estimate)}
        </Text>
        <IconButton icon={Pencil} label={`Edit ${estimate.speciesName}, ${weight}`} onPress={() => onEdit(estimate)} />
        <IconButton
          icon={Trash}
          label={`Delete ${estimate.speciesName}, ${weight}`}
          onPress={() => onDelete(estimate)}
        />
      </View>
    </Card>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: { marginBottom: SPACING.md, marginHorizontal: SPACING.lg },
    body: { gap: SPACING.md, padding: SPACING.md },
    pressed: { backgroundColor: colors.surfaceMuted },
    summary: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
    figures: { alignItems: 'center', columnGap: SPACING.sm, flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
    names: { flexBasis: 130, flexGrow: 1 },
    stackedNames: { width: '100%' },
    footer: {
      alignItems: 'center',
      borderTopColor: colors.border,
      borderTopWidth: 1,
      flexDirection: 'row',
      paddingLeft: SPACING.md
    },
    date: { flex: 1 }
  })
)
