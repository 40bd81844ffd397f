import { Image } from 'expo-image'
import { useRouter } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Backdrop } from '@/components/Backdrop'
import { PressableCard } from '@/components/Card'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import type { Knot } from '@/domain/knots/knot'
import { useIsLargeText } from '@/hooks/useTextScale'
import { useColors } from '@/hooks/useTheme'

import { describeLineTypes, getKnotImage } from '../knotContent'
import { LineTypeBadges } from './LineTypeBadges'

export function KnotRow({ knot }: { knot: Knot }): ReactElement {
  const colors = useColors()
  const router = useRouter()
  const isLargeText = useIsLargeText()
  const { source, aspectRatio } = getKnotImage(knot.thumbUrl)

  return (
    <PressableCard
      accessibilityLabel={`${knot.name}. ${knot.use} ${describeLineTypes(knot)}`}
      onPress={() => router.navigate(`/knots/${knot.id}`)}
      style={!isLargeText && styles.row}
    >
      <View style={[styles.picture, !isLargeText && styles.sidePicture]}>
        <Backdrop />
        <Image source={source} contentFit="contain" accessibilityLabel="" style={{ aspectRatio }} />
      </View>
      <View style={[styles.details, !isLargeText && styles.fill]}>
        <View style={styles.titleRow}>
          <Text variant="heading" style={styles.fill}>
            {knot.name}
          </Text>
          <ChevronRight color={colors.textSecondary} size={20} />
        </View>
        <Text variant="secondary" color="textSecondary">
          {knot.use}
        </Text>
        <LineTypeBadges knot={knot} />
      </View>
    </PressableCard>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  picture: { justifyContent: 'center' },
  sidePicture: { width: '34%' },
  details: { gap: SPACING.xs, padding: SPACING.md },
  titleRow: { alignItems: 'center', flexDirection: 'row' }
})
