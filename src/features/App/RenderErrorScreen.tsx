import type { ErrorBoundaryProps } from 'expo-router'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import type { ReactElement } from 'react'

import { Button } from '@/components/Button'
import { MessageView } from '@/components/MessageView'
import { Screen } from '@/components/Screen'

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <MessageView
        icon={LifeBuoy}
        title="Tailspot hit a snag"
        message="This screen couldn’t be shown. Your downloads, spots and estimates are safe."
      >
        <Button label="Start again" onPress={retry} />
      </MessageView>
    </Screen>
  )
}
