import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { Backdrop } from '@/components/Backdrop'
import { Sheet } from '@/components/Sheet'
import { RADIUS, SPACING } from '@/constants/theme'
import { useIsLargeText } from '@/hooks/useTextScale'

import { DESTINATIONS, type DestinationId } from '../destinations'
import { Signpost } from './Signpost'

// The boards are painted, so they keep their colors in the dark scheme.
const BOARDS: { id: DestinationId; color: string }[] = [
  { id: 'boat_ramp', color: '#0B6E78' },
  { id: 'bait_tackle', color: '#B8490F' },
  { id: 'marina', color: '#0B2A3C' },
  { id: 'my_spots', color: '#6B4A00' }
]

const WAVES_HEIGHT = 52

export function LocationsSheet(): ReactElement {
  const router = useRouter()
  const isLargeText = useIsLargeText()

  return (
    <Sheet title="Locations" preferredHeight={isLargeText ? 640 : 512}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.scene}>
          <Backdrop />
          <View style={styles.post} />
          <View aria-hidden style={styles.waves}>
            <Svg width="100%" height={WAVES_HEIGHT} viewBox="0 0 360 52" preserveAspectRatio="none">
              <Path d="M0 10q22.5-14 45 0t45 0t45 0t45 0t45 0t45 0t45 0t45 0V52H0Z" fill="#7DBFC7" opacity={0.8} />
              <Path d="M-22 26q22.5 14 45 0t45 0t45 0t45 0t45 0t45 0t45 0t45 0t45 0V52H-22Z" fill="#0B6E78" />
            </Svg>
          </View>
          {BOARDS.map(({ id, color }, index) => (
            <Signpost
              key={id}
              {...DESTINATIONS[id]}
              color={color}
              direction={index % 2 === 0 ? 'right' : 'left'}
              // iOS would present a screen pushed above this sheet as another modal.
              onPress={() => router.replace(`/map/${id}`)}
            />
          ))}
        </View>
      </ScrollView>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  scene: {
    borderRadius: RADIUS.card,
    flexGrow: 1,
    gap: SPACING.md,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingBottom: WAVES_HEIGHT + SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xxl
  },
  post: {
    backgroundColor: '#9C7449',
    borderRightColor: '#83603B',
    borderRightWidth: 7,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    bottom: 0,
    left: '50%',
    position: 'absolute',
    top: SPACING.lg,
    width: 22
  },
  waves: { bottom: 0, left: 0, position: 'absolute', right: 0 }
})
