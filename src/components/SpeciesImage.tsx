import { DRAWING_LOADERS } from '@assets/illustrations/species'
import { Image } from 'expo-image'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { useServices } from '@/contexts/services'
import { DRAWING_CANVAS } from '@/domain/species/drawingGeometry'
import type { Species } from '@/domain/species/species'
import { useIsOffline } from '@/hooks/useIsOffline'
import { useColors } from '@/hooks/useTheme'

export const DRAWING_ASPECT_RATIO = DRAWING_CANVAS.width / DRAWING_CANVAS.height

type SpeciesImageProps = {
  species: Pick<Species, 'id' | 'illustrationUrl' | 'thumbUrl'>
  isThumbnail?: boolean
  /** Leave it out where text beside the picture says the same. */
  accessibilityLabel?: string
  /** Give it a width; the height follows from the canvas. */
  style?: StyleProp<ViewStyle>
}

export function SpeciesImage({
  species,
  isThumbnail = false,
  accessibilityLabel,
  style
}: SpeciesImageProps): ReactElement {
  const drawing = DRAWING_LOADERS[species.id]?.()
  const url = isThumbnail ? species.thumbUrl : species.illustrationUrl
  const isLabeled = accessibilityLabel !== undefined

  return (
    <View
      accessible={isLabeled}
      aria-hidden={!isLabeled}
      aria-label={accessibilityLabel}
      role="img"
      style={[styles.frame, style]}
    >
      {drawing ? (
        <Image
          source={isThumbnail ? drawing.thumbnail : drawing.image}
          contentFit="contain"
          // A downscaled bitmap would blur under zoom.
          allowDownscaling={isThumbnail}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <RemoteImage key={url} url={url} />
      )}
    </View>
  )
}

/** A drawing published after this build: cached on disk after its first view, and a silhouette until then. */
function RemoteImage({ url }: { url: string }): ReactElement {
  const colors = useColors()
  const { contentClient } = useServices()
  const isOffline = useIsOffline()
  const [isLoaded, setIsLoaded] = useState(false)

  return (
    <>
      {!isLoaded && (
        <Image
          testID="species-silhouette"
          source={DRAWING_LOADERS.generic?.().thumbnail}
          tintColor={colors.inactive}
          contentFit="contain"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      <Image
        // Remounting repeats a failed request when the connection returns.
        key={String(isOffline)}
        testID="species-remote-image"
        source={contentClient.resolveUrl(url)}
        cachePolicy="disk"
        contentFit="contain"
        accessibilityLabel=""
        onLoad={() => setIsLoaded(true)}
        style={StyleSheet.absoluteFill}
      />
    </>
  )
}

const styles = StyleSheet.create({ frame: { aspectRatio: DRAWING_ASPECT_RATIO } })
