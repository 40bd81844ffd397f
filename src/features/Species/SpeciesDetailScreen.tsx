import { useLocalSearchParams, useRouter } from 'expo-router'
import Ban from 'lucide-react-native/icons/ban'
import FishOff from 'lucide-react-native/icons/fish-off'
import Weight from 'lucide-react-native/icons/weight'
import { useState, type ReactElement } from 'react'
import { Pressable, ScrollView, StyleSheet, View } from 'react-native'

import { Backdrop } from '@/components/Backdrop'
import { BottomBar } from '@/components/BottomBar'
import { Button } from '@/components/Button'
import { Deferred } from '@/components/Deferred'
import { MessageView } from '@/components/MessageView'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { DRAWING_ASPECT_RATIO, SpeciesImage } from '@/components/SpeciesImage'
import { Text } from '@/components/Text'
import { ZoomDialog } from '@/components/ZoomDialog'
import { SPACING } from '@/constants/theme'
import { useSpecies } from '@/contexts/bundledContent'
import type { Species } from '@/domain/species/species'
import { SpeciesLimits } from '@/features/Regulations/components/SpeciesLimits'
import { createStylesHook } from '@/hooks/useTheme'

import { CATEGORY_LABELS } from './categoryLabels'
import { MarkedDrawing } from './components/MarkedDrawing'
import { SpeciesAccount } from './components/SpeciesAccount'
import { SpeciesFacts } from './components/SpeciesFacts'
import { SpeciesToolbar } from './components/SpeciesToolbar'

// About the height of the drawing and the name under it.
const NAME_SCROLL_OFFSET = 250

export function SpeciesDetailScreen(): ReactElement {
  const router = useRouter()
  const { id } = useLocalSearchParams<{ id: string }>()
  const species = useSpecies().find(candidate => candidate.id === id)

  if (species) return <SpeciesDetail species={species} />

  return (
    <Screen>
      <MessageView
        icon={FishOff}
        title="That fish isn’t in the guide"
        message="The link may be out of date. Try searching for it by name."
      >
        <Button label="Go to Fish ID" onPress={() => router.dismissTo('/fish')} />
      </MessageView>
    </Screen>
  )
}

function SpeciesDetail({ species }: { species: Species }): ReactElement {
  const router = useRouter()
  const styles = useStyles()
  const [isZoomed, setIsZoomed] = useState(false)
  const [isNameHidden, setIsNameHidden] = useState(false)

  return (
    <View style={styles.screen}>
      <SpeciesToolbar title={isNameHidden ? species.commonName : undefined} onZoom={() => setIsZoomed(true)} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={event => setIsNameHidden(event.nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)}
      >
        <Pressable accessible={false} onPress={() => setIsZoomed(true)}>
          <Backdrop />
          <MarkedDrawing species={species} />
        </Pressable>
        <View style={styles.body}>
          <View>
            <Text role="heading" variant="title">
              {species.commonName}
            </Text>
            <Text variant="italic" color="textSecondary">
              {species.scientificName}
            </Text>
            {species.otherNames.length > 0 && (
              <Text variant="secondary" color="textSecondary">
                Also called {species.otherNames.join(', ')}
              </Text>
            )}
          </View>
          <SpeciesLimits speciesId={species.id} />
          {species.protection === 'everywhere' && (
            <Notice tone="error" icon={Ban} message="This fish may not be kept anywhere in the Gulf. Release it." />
          )}
          <SpeciesFacts species={species} />
          <Deferred>
            <SpeciesAccount species={species} />
            <Text variant="secondary" color="textSecondary">
              {CATEGORY_LABELS[species.category]} · Family {species.family}
            </Text>
          </Deferred>
        </View>
      </ScrollView>
      <BottomBar>
        <Button
          label="Weigh this fish"
          icon={Weight}
          onPress={() => router.navigate(`/fishy-scale?speciesId=${species.id}`)}
        />
      </BottomBar>
      {isZoomed && (
        <ZoomDialog title={species.commonName} aspectRatio={DRAWING_ASPECT_RATIO} onClose={() => setIsZoomed(false)}>
          <SpeciesImage
            species={species}
            accessibilityLabel={`Enlarged drawing of ${species.commonName}`}
            style={styles.zoomedDrawing}
          />
        </ZoomDialog>
      )}
    </View>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    screen: { backgroundColor: colors.background, flex: 1 },
    body: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xl },
    zoomedDrawing: { width: '100%' }
  })
)
