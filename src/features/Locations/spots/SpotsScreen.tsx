import { useRouter } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import Star from 'lucide-react-native/icons/star'
import type { ReactElement } from 'react'

import { BottomBar } from '@/components/BottomBar'
import { Button } from '@/components/Button'
import { MessageView } from '@/components/MessageView'
import { useServices } from '@/contexts/services'
import { useSpots } from '@/contexts/spots'
import { formatDegrees } from '@/domain/places/formatCoordinates'
import type { Coordinates } from '@/domain/places/geodesy'

import { DESTINATIONS } from '../destinations'
import { CardMessage } from '../map/CardMessage'
import { PlaceBrowser } from '../map/PlaceBrowser'
import { SpotsPendingScreen } from './SpotsPendingScreen'

export function SpotsScreen(): ReactElement {
  const router = useRouter()
  const { haptics } = useServices()
  const { spots, lastSavedSpot } = useSpots()
  const { title } = DESTINATIONS.my_spots

  if (!spots) return <SpotsPendingScreen title={title} />

  function addSpotAt({ lat, lng }: Coordinates): void {
    haptics.playTick()
    router.navigate({ pathname: '/spots/new', params: { lat: formatDegrees(lat), lng: formatDegrees(lng) } })
  }

  return (
    <PlaceBrowser
      title={title}
      pluralNoun="spots"
      items={spots}
      highlightedItem={lastSavedSpot}
      onLongPress={addSpotAt}
      placeholder={{
        map: <CardMessage icon={Star} title="No spots yet" message="Press and hold the map to mark one." />,
        list: (
          <MessageView
            icon={Star}
            title="No spots yet"
            message="Add a reef, a wreck or a ramp. It stays on this phone."
          />
        )
      }}
      footer={
        <BottomBar>
          <Button label="Add spot" icon={Plus} variant="secondary" onPress={() => router.navigate('/spots/new')} />
        </BottomBar>
      }
    />
  )
}
