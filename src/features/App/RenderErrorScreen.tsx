import { usePathname, useRouter, type ErrorBoundaryProps } from 'expo-router'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import type { ReactElement } from 'react'

import { Button } from '@/components/Button'
import { MessageView } from '@/components/MessageView'
import { Screen } from '@/components/Screen'

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const router = useRouter()
  const isHome = usePathname() === '/'
  // dismissTo closes stacked screens, and does not switch tabs by itself.
  const goToHome = (): void => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/'))

  return (
    <Screen>
      <MessageView
        icon={LifeBuoy}
        title="Tailspot hit a snag"
        message="This screen couldn’t be shown. Your downloads, spots and estimates are safe."
      >
        <Button label="Try again" onPress={retry} />
        {!isHome && <Button label="Go to Home" variant="link" onPress={goToHome} />}
      </MessageView>
    </Screen>
  )
}
