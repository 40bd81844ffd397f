import LocateOff from 'lucide-react-native/icons/locate-off'
import Satellite from 'lucide-react-native/icons/satellite'
import { useState, type ReactElement } from 'react'

import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { useServices } from '@/contexts/services'
import type { LocationState } from '@/domain/places/location'

export function LocationNotice({ status }: { status: LocationState['status'] }): ReactElement | null {
  const { externalLinks, location } = useServices()
  const [hasOpenFailed, setHasOpenFailed] = useState(false)

  if (status === 'checking' || status === 'located') return null
  if (status === 'searching') {
    return <Notice tone="info" icon={Satellite} message="Waiting for GPS. Open sky helps." />
  }

  const { message, label, openSettings } =
    status === 'denied'
      ? {
          message: 'Tailspot can’t see your position.',
          label: 'Enable location',
          openSettings: externalLinks.openSystemSettings
        }
      : {
          message: 'Location services are off on this phone.',
          label: 'Open settings',
          openSettings: location.openServicesSettings
        }

  return (
    <Notice
      tone="warning"
      icon={LocateOff}
      message={hasOpenFailed ? `${message} Change that in your phone’s Settings app.` : message}
      action={
        <Button label={label} variant="link" onPress={() => openSettings().catch(() => setHasOpenFailed(true))} />
      }
    />
  )
}
