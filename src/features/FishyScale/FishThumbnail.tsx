import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Backdrop } from '@/components/Backdrop'
import { RADIUS, SPACING } from '@/constants/theme'

import { getDrawing } from './getDrawing'

export function FishThumbnail({ speciesId }: { speciesId: string }): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Backdrop />
      <Image source={getDrawing(speciesId).thumbnail} contentFit="contain" accessibilityLabel="" style={styles.image} />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.button, height: 56, overflow: 'hidden', width: 88 },
  image: { flex: 1, marginHorizontal: SPACING.xs }
})
