import { useLocalSearchParams, useRouter } from 'expo-router'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import { useState, type ReactElement } from 'react'

import { Button } from '@/components/Button'
import { MessageView } from '@/components/MessageView'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/ScreenHeader'
import { useSpots } from '@/contexts/spots'
import { formatDegrees } from '@/domain/places/formatCoordinates'
import type { Spot } from '@/domain/spots/spot'

import { SpotForm } from './SpotForm'
import { SpotsPendingScreen } from './SpotsPendingScreen'

export function EditSpotScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { spots } = useSpots()

  return spots ? (
    <LoadedSpotEditor key={id} initialSpot={spots.find(spot => spot.id === id)} />
  ) : (
    <SpotsPendingScreen title="Edit spot" />
  )
}

function LoadedSpotEditor({ initialSpot }: { initialSpot: Spot | undefined }): ReactElement {
  const router = useRouter()
  // Kept, so that the form stays mounted to leave the screen after its spot is deleted.
  const [spot] = useState(initialSpot)

  if (spot) {
    const { id, name, type, note, lat, lng } = spot

    return (
      <SpotForm
        spotId={id}
        isExisting
        initialValues={{ name, type, note, lat: formatDegrees(lat), lng: formatDegrees(lng) }}
      />
    )
  }

  return (
    <Screen>
      <StackHeader title="Edit spot" />
      <MessageView icon={MapPinOff} title="This spot is gone" message="It is no longer on this phone.">
        <Button label="See my spots" onPress={() => router.dismissTo('/map/my_spots')} />
      </MessageView>
    </Screen>
  )
}
