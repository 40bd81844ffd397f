import { useRouter } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Navigation from 'lucide-react-native/icons/navigation'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement } from 'react'
import { Platform, ScrollView, StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { Notice } from '@/components/Notice'
import { StatusBadge } from '@/components/StatusBadge'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { useServices } from '@/contexts/services'
import { useSettings } from '@/contexts/settings'
import {
  formatDecimalDegrees,
  formatDegreesMinutes,
  formatDistanceAndDirection
} from '@/domain/places/formatCoordinates'
import type { Coordinates } from '@/domain/places/geodesy'
import { openDirections } from '@/domain/places/openDirections'
import { useBackHandler } from '@/hooks/useBackHandler'

import { getTypeLabel, isPlace, type MapItem } from './mapItem'

type ItemCardProps = { item: MapItem; position: Coordinates | null; onClose: () => void }

export function ItemCard({ item, position, onClose }: ItemCardProps): ReactElement {
  const router = useRouter()
  const { externalLinks } = useServices()
  const { units } = useSettings()
  const [hasDirectionsFailed, setHasDirectionsFailed] = useState(false)

  useBackHandler(onClose)

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.details}>
        {hasDirectionsFailed && (
          <Notice
            tone="error"
            icon={CircleAlert}
            message={`No maps app would open. The position is ${formatDecimalDegrees(item)}.`}
            style={styles.besideClose}
          />
        )}
        <View aria-live="polite" style={styles.besideClose}>
          <Text role="heading" variant="section" maxScale={1.4}>
            {item.name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {isPlace(item) ? `${getTypeLabel(item)} · ${item.area}, ${item.state}` : getTypeLabel(item)}
          </Text>
        </View>
        <View style={styles.facts}>
          {position && (
            <Text variant="heading" color="link" isTabular>
              {formatDistanceAndDirection(position, item, units)}
            </Text>
          )}
          {isPlace(item) && item.isFreshwater && <StatusBadge tone="info" label="Freshwater" />}
        </View>
        {!isPlace(item) && (
          <View>
            {[formatDecimalDegrees(item), formatDegreesMinutes(item)].map(text => (
              <Text key={text} variant="bodyStrong" maxScale={1.5} isTabular selectable>
                {text}
              </Text>
            ))}
          </View>
        )}
        {item.note !== '' && <Text>{item.note}</Text>}
      </ScrollView>
      <View style={styles.actions}>
        <Button
          label="Directions"
          icon={Navigation}
          onPress={() => openDirections(externalLinks, Platform.OS, item).catch(() => setHasDirectionsFailed(true))}
          style={styles.fill}
        />
        {!isPlace(item) && (
          <Button
            label="Edit"
            accessibilityLabel="Edit spot"
            variant="secondary"
            onPress={() => router.navigate(`/spots/${item.id}`)}
          />
        )}
      </View>
      <IconButton icon={X} label="Close card" onPress={onClose} style={styles.close} />
    </>
  )
}

const styles = StyleSheet.create({
  details: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  besideClose: { marginRight: SPACING.xxl },
  facts: { alignItems: 'center', columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap' },
  actions: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md },
  fill: { flex: 1 },
  close: { position: 'absolute', right: 2, top: 2 }
})
