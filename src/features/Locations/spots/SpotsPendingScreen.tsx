import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'

import { Button } from '@/components/Button'
import { LoadingView } from '@/components/LoadingView'
import { MessageView } from '@/components/MessageView'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/ScreenHeader'
import { useSpots } from '@/contexts/spots'

/** Shown until the spots are read. */
export function SpotsPendingScreen({ title }: { title: string }): ReactElement {
  const { hasLoadFailed, loadSpots } = useSpots()

  return (
    <Screen>
      <StackHeader title={title} />
      {hasLoadFailed ? (
        <MessageView icon={CircleAlert} title="Your spots won’t open" message="Nothing has been deleted.">
          <Button label="Try again" onPress={loadSpots} />
        </MessageView>
      ) : (
        <LoadingView message="Opening your spots" />
      )}
    </Screen>
  )
}
