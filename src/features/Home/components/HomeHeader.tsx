import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'

/** How far the first card reaches over the chart. */
export const CARD_OVERLAP = 32

const HEIGHT_PER_WIDTH = 0.46

export function HomeHeader(): ReactElement {
  const { width } = useWindowDimensions()
  const insets = useSafeAreaInsets()

  return (
    <View style={[styles.header, { height: insets.top + width * HEIGHT_PER_WIDTH }]}>
      <Image
        source={require('@assets/maps/homeHeader.webp')}
        contentFit="cover"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      <Text role="heading" variant="title" color="onHeader" maxScale={1} style={styles.name}>
        Tailspot
      </Text>
      <Text color="onHeaderSecondary" maxScale={1.2}>
        Gulf saltwater fishing guide
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',

    justifyContent: 'flex-end',
    paddingBottom: CARD_OVERLAP + SPACING.md
  },
  name: { fontSize: 40, lineHeight: 46 }
})
