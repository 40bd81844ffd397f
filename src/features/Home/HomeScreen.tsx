import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SPACING } from '@/constants/theme'
import { useSpeciesCount } from '@/contexts/bundledContent'
import { RegulationsCard } from '@/features/Regulations/components/RegulationsCard'
import { createStylesHook } from '@/hooks/useTheme'

import { CARD_OVERLAP, HomeHeader } from './components/HomeHeader'
import { HomeTile } from './components/HomeTile'
import { FishArtwork, KnotArtwork, MapArtwork, RulerArtwork, ScaleArtwork } from './components/tileArtwork'

export function HomeScreen(): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const speciesCount = useSpeciesCount()
  const [isScrolled, setIsScrolled] = useState(false)

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        scrollEventThrottle={32}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > SPACING.lg)}
      >
        <HomeHeader />
        <View style={styles.tiles}>
          <View style={styles.fullWidth}>
            <RegulationsCard />
          </View>
          <HomeTile
            href="/fish"
            title="Fish ID"
            caption={`${speciesCount} Gulf species`}
            tint="infoSurface"
            artwork={<FishArtwork />}
          />
          <HomeTile
            href="/fishy-scale"
            title="FishyScale"
            caption="Weigh without a scale"
            tint="accentSurface"
            artwork={<ScaleArtwork />}
          />
          <HomeTile
            href="/measurement"
            title="Measurement"
            caption="Fish and crabs"
            tint="surfaceMuted"
            artwork={<RulerArtwork />}
          />
          <HomeTile href="/knots" title="Knots" caption="Step by step" tint="sandSurface" artwork={<KnotArtwork />} />
          <HomeTile
            isWide
            href="/locations"
            title="Locations"
            caption="Ramps, bait, marinas and your spots"
            tint="infoSurface"
            artwork={<MapArtwork />}
          />
        </View>
      </ScrollView>
      {/* Keeps navy behind the light status bar once the chart has scrolled away. */}
      {isScrolled && <View style={[styles.statusBar, { height: insets.top }]} />}
    </View>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    screen: { backgroundColor: colors.background, flex: 1 },
    statusBar: { backgroundColor: colors.header, left: 0, position: 'absolute', right: 0, top: 0 },
    fullWidth: { width: '100%' },
    tiles: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: SPACING.md,
      marginTop: -CARD_OVERLAP,
      paddingBottom: SPACING.lg,
      paddingHorizontal: SPACING.lg
    }
  })
)
