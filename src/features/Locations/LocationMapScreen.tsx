import { Redirect, useLocalSearchParams } from 'expo-router'
import Info from 'lucide-react-native/icons/info'
import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import { usePlaces } from '@/contexts/bundledContent'
import { PLACE_TYPE_IDS, type PlaceTypeId } from '@/domain/places/place'

import { DESTINATIONS } from './destinations'
import { PlaceBrowser } from './map/PlaceBrowser'
import { SpotsScreen } from './spots/SpotsScreen'

export function LocationMapScreen(): ReactElement {
  const { type } = useLocalSearchParams<{ type: string }>()
  const typeId = PLACE_TYPE_IDS.find(id => id === type)

  if (typeId) return <PlacesScreen key={typeId} typeId={typeId} />

  return type === 'my_spots' ? <SpotsScreen /> : <Redirect href="/locations" />
}

function PlacesScreen({ typeId }: { typeId: PlaceTypeId }): ReactElement {
  const places = usePlaces().filter(place => place.typeId === typeId)

  return (
    <PlaceBrowser
      title={DESTINATIONS[typeId].title}
      pluralNoun="places"
      items={places}
      notice={
        typeId === 'bait_tackle' && (
          <Notice tone="info" icon={Info} message="This list is incomplete. Ask locally too." />
        )
      }
    />
  )
}
