import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'

import { useServices } from '@/contexts/services'

import { SpotForm } from './SpotForm'

export function NewSpotScreen(): ReactElement {
  const { lat = '', lng = '' } = useLocalSearchParams<{ lat?: string; lng?: string }>()
  // Fixed for the life of the form, so that a second press of Save cannot create a second spot.
  const [spotId] = useState(useServices().idGenerator.createId)

  return (
    <SpotForm
      spotId={spotId}
      initialValues={{ name: '', type: 'fishing', note: '', lat: String(lat), lng: String(lng) }}
    />
  )
}
