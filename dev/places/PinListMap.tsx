import type { ReactElement } from 'react'
import { FlatList } from 'react-native'

import { Button } from '@/components/Button'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { formatDecimalDegrees } from '@/domain/places/formatCoordinates'
import type { PlaceMapProps } from '@/domain/places/placeMap'

/** Stands in for the Google map: its pins as a plain list. */
export function PinListMap({ camera, bottomInset, pins, onSelectPin, onLongPress }: PlaceMapProps): ReactElement {
  const center = { lat: (camera.south + camera.north) / 2, lng: (camera.west + camera.east) / 2 }

  return (
    <FlatList
      data={pins}
      contentContainerStyle={{ gap: SPACING.sm, padding: SPACING.lg, paddingBottom: bottomInset }}
      ListHeaderComponent={
        <>
          <Text color="textSecondary">Map centered on {formatDecimalDegrees(center)}</Text>
          {onLongPress && <Button label="Long-press the center" variant="link" onPress={() => onLongPress(center)} />}
        </>
      }
      renderItem={({ item }) => <Button label={item.name} variant="secondary" onPress={() => onSelectPin(item.id)} />}
    />
  )
}
