import MoveRight from 'lucide-react-native/icons/move-right'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { COLORS, RADIUS, SPACING } from '@/constants/theme'
import type { Knot, LineColor } from '@/domain/knots/knot'
import { useColors } from '@/hooks/useTheme'

// The colors in the pictures, which are the same in both schemes.
const SWATCH_COLORS: Record<LineColor, string> = { teal: '#3EAEBC', orange: '#F0863E', yellow: '#F8D058' }

export function KnotLegend({ legend }: Pick<Knot, 'legend'>): ReactElement {
  const colors = useColors()
  const entries = [
    ...legend.map(({ color, label }) => ({
      label,
      symbol: <View style={[styles.swatch, { backgroundColor: SWATCH_COLORS[color] }]} />
    })),
    { label: 'Next move', symbol: <MoveRight color={colors.text} size={18} /> }
  ]

  return (
    // The pictures' text alternatives name the parts, not their colors.
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, symbol }) => (
        <View key={label} style={styles.entry}>
          {symbol}
          <Text variant="secondary" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  entry: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  swatch: { borderColor: COLORS.light.text, borderRadius: RADIUS.pill, borderWidth: 1, height: 9, width: 18 }
})
