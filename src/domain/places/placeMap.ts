import type { RadiusMi } from '../settings/settings'
import type { Bounds, Coordinates } from './geodesy'

export type MapPin = Coordinates & { id: string; name: string }

/** The props of both the street map and the offline chart. */
export type PlaceMapProps = {
  /** The area to show. The map moves whenever this is a new object. */
  camera: Bounds
  /** The height in points that cards cover at the foot of the map. The selected pin is kept above it. */
  bottomInset: number
  userPosition: Coordinates | null
  /** Drawn around `userPosition`. */
  radiusMi: RadiusMi | null
  pins: MapPin[]
  selectedPinId: string | null
  /** Called with null for a tap beside the pins. */
  onSelectPin: (pinId: string | null) => void
  onLongPress?: (coordinates: Coordinates) => void
}
