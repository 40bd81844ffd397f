import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { useColors } from '@/hooks/useTheme'

const TIP_WIDTH = 26

type SignpostProps = {
  title: string
  caption: string
  icon: LucideIcon
  color: string
  direction: 'left' | 'right'
  onPress: () => void
}

export function Signpost({ title, caption, icon: Icon, color, direction, onPress }: SignpostProps): ReactElement {
  const { onHeader } = useColors()

  return (
    <Pressable
      role="button"
      aria-label={`${title}. ${caption}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles[direction],
        pressed && { transform: [{ rotate: direction === 'right' ? '2deg' : '-2deg' }] }
      ]}
    >
      <View style={[styles.board, { backgroundColor: color }]}>
        <Icon color={onHeader} size={28} />
        <View style={styles.texts}>
          <Text variant="section" color="onHeader" maxScale={1.4}>
            {title}
          </Text>
          <Text variant="secondary" color="onHeader" maxScale={1.5}>
            {caption}
          </Text>
        </View>
      </View>
      <View style={styles.tip}>
        <Svg viewBox="0 0 26 100" preserveAspectRatio="none" width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path d={direction === 'right' ? 'M0 0h1L26 50 1 100H0Z' : 'M26 0h-1L0 50 25 100h1Z'} fill={color} />
        </Svg>
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  right: { flexDirection: 'row', marginLeft: '11%' },
  left: { flexDirection: 'row-reverse', marginRight: '11%' },
  board: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 66,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm
  },
  texts: { flex: 1 },
  // The overlap hides the antialiased seam between the board and its tip.
  tip: { marginHorizontal: -1, width: TIP_WIDTH }
})
