import { useRouter } from 'expo-router'
import Compass from 'lucide-react-native/icons/compass'
import type { ReactElement } from 'react'

import { Button } from '@/components/Button'
import { MessageView } from '@/components/MessageView'
import { Screen } from '@/components/Screen'

export function NotFoundScreen(): ReactElement {
  const router = useRouter()

  return (
    <Screen>
      <MessageView icon={Compass} title="Off the chart" message="That link doesn’t lead anywhere in Tailspot.">
        <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
      </MessageView>
    </Screen>
  )
}
