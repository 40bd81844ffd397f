import type { LucideIcon } from 'lucide-react-native'
import Anchor from 'lucide-react-native/icons/anchor'
import Fish from 'lucide-react-native/icons/fish'
import Sailboat from 'lucide-react-native/icons/sailboat'
import Star from 'lucide-react-native/icons/star'

import type { PlaceTypeId } from '@/domain/places/place'
import type { SpotType } from '@/domain/spots/spot'

export type DestinationId = PlaceTypeId | 'my_spots'

export const DESTINATIONS: Record<DestinationId, { title: string; caption: string; icon: LucideIcon }> = {
  boat_ramp: { title: 'Boat ramps', caption: 'Find a launch', icon: Anchor },
  bait_tackle: { title: 'Bait & tackle', caption: 'Shops and bait camps', icon: Fish },
  marina: { title: 'Marinas', caption: 'Slips and docks', icon: Sailboat },
  my_spots: { title: 'My spots', caption: 'Private to you', icon: Star }
}

export const PLACE_TYPE_LABELS: Record<PlaceTypeId, string> = {
  boat_ramp: 'Boat ramp',
  bait_tackle: 'Bait & tackle',
  marina: 'Marina'
}

export const SPOT_TYPE_LABELS: Record<SpotType, string> = {
  fishing: 'Fishing',
  ramp: 'Ramp',
  shop: 'Shop',
  other: 'Other'
}
