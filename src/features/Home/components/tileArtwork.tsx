import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path, Rect } from 'react-native-svg'

import { COLORS } from '@/constants/theme'
import { useColors, useIsDarkScheme } from '@/hooks/useTheme'

const GAUGE_TICK_COUNT = 21

// The needle points at this tick, and the ticks up to it are lit.
const NEEDLE_TICK_INDEX = 13

const RULER_TICKS = Array.from({ length: 27 }, (_, index) => `M${5 + index * 5} 0v${index % 4 === 1 ? 9 : 5}`).join('')

function createGaugeTicks(isIncluded: (index: number) => boolean): string {
  return Array.from({ length: GAUGE_TICK_COUNT }, (_, index) => index)
    .filter(isIncluded)
    .map(index => {
      const angle = (Math.PI * index) / (GAUGE_TICK_COUNT - 1)
      const getPoint = (radius: number): string => `${86 - radius * Math.cos(angle)} ${76 - radius * Math.sin(angle)}`

      return `M${getPoint(62)}L${getPoint(index % 4 === 0 ? 47 : 54)}`
    })
    .join('')
}

const LIT_TICKS = createGaugeTicks(index => index <= NEEDLE_TICK_INDEX)

const UNLIT_TICKS = createGaugeTicks(index => index > NEEDLE_TICK_INDEX)

export function FishArtwork(): ReactElement {
  return (
    <Image
      source={require('@assets/illustrations/species/red-snapper.webp')}
      contentFit="contain"
      accessibilityLabel=""
      style={styles.fish}
    />
  )
}

export function ScaleArtwork(): ReactElement {
  const colors = useColors()

  return (
    <Svg width="100%" height="100%" viewBox="0 0 172 90" style={StyleSheet.absoluteFill}>
      <Path d={LIT_TICKS} stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" />
      <Path d={UNLIT_TICKS} stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" opacity={0.35} />
      <Path d="M82.4 74.2 107.5 34 89.6 77.8Z" fill={colors.text} />
      <Circle cx={86} cy={76} r={6} fill={colors.text} />
    </Svg>
  )
}

export function RulerArtwork(): ReactElement {
  const colors = useColors()

  return (
    <View style={styles.measuringBoard}>
      <Image
        source={require('@assets/illustrations/species/spotted-seatrout.webp')}
        contentFit="contain"
        accessibilityLabel=""
        style={styles.measuredFish}
      />
      <View style={styles.ruler}>
        <Svg width="100%" height="100%" viewBox="0 0 140 17">
          <Rect width={140} height={17} rx={2} fill={colors.tape} />
          <Path d={RULER_TICKS} stroke={COLORS.light.text} strokeWidth={0.9} />
        </Svg>
      </View>
    </View>
  )
}

export function KnotArtwork(): ReactElement {
  return (
    <Image
      source={require('@assets/illustrations/knots/tile.webp')}
      contentFit="cover"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  )
}

export function MapArtwork(): ReactElement {
  const source = useIsDarkScheme() ? require('@assets/maps/homeTileDark.webp') : require('@assets/maps/homeTile.webp')

  return <Image source={source} contentFit="cover" accessibilityLabel="" style={StyleSheet.absoluteFill} />
}

const styles = StyleSheet.create({
  fish: { aspectRatio: 2, width: '94%' },
  measuringBoard: { alignItems: 'center', aspectRatio: 2, width: '92%' },
  measuredFish: { aspectRatio: 2, marginTop: '-7%', width: '100%' },
  ruler: { aspectRatio: 140 / 17, bottom: '6%', position: 'absolute', width: '90%' }
})
