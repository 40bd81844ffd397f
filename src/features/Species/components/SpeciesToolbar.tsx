import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/IconButton'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { useGoBack } from '@/hooks/useGoBack'
import { useColors } from '@/hooks/useTheme'

type SpeciesToolbarProps = {
  /** Given once the name has scrolled out of view. */ title: string | undefined
  onZoom: () => void
}

export function SpeciesToolbar({ title, onZoom }: SpeciesToolbarProps): ReactElement {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const goBack = useGoBack()

  return (
    <View style={[styles.toolbar, { backgroundColor: colors.backdropTop, paddingTop: insets.top + SPACING.xs }]}>
      <IconButton icon={ChevronLeft} label="Back" variant="floating" onPress={goBack} />
      <Text variant="section" maxScale={1.2} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <IconButton icon={ZoomIn} label="Zoom in on the drawing" variant="floating" onPress={onZoom} />
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    zIndex: 1
  },
  title: { flex: 1, textAlign: 'center' }
})
