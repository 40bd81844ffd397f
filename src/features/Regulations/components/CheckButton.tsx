import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactElement } from 'react'

import { Button } from '@/components/Button'

import { useIsCompactLayout } from '../hooks/useIsCompactLayout'

export function CheckButton({ isChecking, onPress }: { isChecking: boolean; onPress: () => void }): ReactElement {
  const idleLabel = useIsCompactLayout() ? 'Check' : 'Check for updates'

  return (
    <Button
      variant="link"
      icon={RefreshCw}
      label={isChecking ? 'Checking…' : idleLabel}
      accessibilityLabel={isChecking ? 'Checking for updates' : 'Check for updates'}
      isDisabled={isChecking}
      onPress={onPress}
    />
  )
}
