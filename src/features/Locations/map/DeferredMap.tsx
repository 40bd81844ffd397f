import { useDeferredValue, type ComponentType, type ReactElement } from 'react'

import { Deferred } from '@/components/Deferred'
import type { PlaceMapProps } from '@/domain/places/placeMap'

import { useStablePins } from './useStablePins'

type DeferredMapProps = PlaceMapProps & { component: ComponentType<PlaceMapProps> }

/** Renders the map in time slices after the controls, because a redraw takes longer than a frame. */
export function DeferredMap(props: DeferredMapProps): ReactElement {
  const { component: PlaceMap, pins, ...mapProps } = useDeferredValue(props)
  const stablePins = useStablePins(pins)

  return (
    <Deferred>
      <PlaceMap {...mapProps} pins={stablePins} />
    </Deferred>
  )
}
