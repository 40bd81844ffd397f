import Layers from 'lucide-react-native/icons/layers'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { FLOATING_SHADOW, SPACING } from '@/constants/theme'

type MapButtonsProps = {
  /** The map that the layers button switches to; null hides the button. */
  otherMap: 'street map' | 'offline chart' | null
  action: 'center' | 'openSearch' | 'clearSearch' | null
  onSwitchMap: () => void
  onCenter: () => void
  onOpenSearch: () => void
  onClearSearch: () => void
}

export function MapButtons({
  otherMap,
  action,
  onSwitchMap,
  onCenter,
  onOpenSearch,
  onClearSearch
}: MapButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      {otherMap && <IconButton icon={Layers} label={`Show the ${otherMap}`} variant="floating" onPress={onSwitchMap} />}
      {action === 'center' && (
        <IconButton icon={LocateFixed} label="Center on me" variant="floating" onPress={onCenter} />
      )}
      {action === 'openSearch' && (
        <Button
          label="Search by town"
          icon={Search}
          variant="secondary"
          onPress={onOpenSearch}
          style={styles.floating}
        />
      )}
      {action === 'clearSearch' && (
        <Button label="Clear search" icon={X} variant="secondary" onPress={onClearSearch} style={styles.floating} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', alignSelf: 'flex-end', flexDirection: 'row', gap: SPACING.sm, margin: SPACING.md },
  floating: { boxShadow: FLOATING_SHADOW, flexShrink: 1 }
})
