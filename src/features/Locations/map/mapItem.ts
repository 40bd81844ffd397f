import type { Place } from '@/domain/places/place'
import type { Spot } from '@/domain/spots/spot'

import { PLACE_TYPE_LABELS, SPOT_TYPE_LABELS } from '../destinations'

export type MapItem = Place | Spot

export function isPlace(item: MapItem): item is Place {
  return 'typeId' in item
}

export function getTypeLabel(item: MapItem): string {
  return isPlace(item) ? PLACE_TYPE_LABELS[item.typeId] : SPOT_TYPE_LABELS[item.type]
}
