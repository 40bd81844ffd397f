import type { PlaceServices } from '@/contexts/placeServices'

import { previewControls } from '../controls/previewControls'
import { createPreviewLocationProvider } from './createPreviewLocationProvider'
import { PinListMap } from './PinListMap'

export function createPreviewPlaceServices(): PlaceServices {
  return {
    location: createPreviewLocationProvider(),
    StreetMap: previewControls.getState().map === 'list' ? PinListMap : null
  }
}
