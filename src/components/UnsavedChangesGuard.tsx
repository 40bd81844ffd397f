import { useNavigation } from 'expo-router'
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'

import { useGoBack } from '@/hooks/useGoBack'

import { ConfirmDialog } from './ConfirmDialog'

type UnsavedChangesGuardProps = {
  hasUnsavedChanges: boolean
  /** Set it after a save or a delete: the guard then leaves the screen without asking. */
  isFinished: boolean
}

/** Asks before going back discards what was typed. */
export function UnsavedChangesGuard({ hasUnsavedChanges, isFinished }: UnsavedChangesGuardProps): ReactElement | null {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  usePreventRemove(hasUnsavedChanges && !isFinished, ({ data }) => setBlockedAction(data.action))

  // iOS can freeze when a dialog opens while it is undoing a blocked back swipe. The header's button still asks.
  useEffect(() => navigation.setOptions({ gestureEnabled: !hasUnsavedChanges }), [navigation, hasUnsavedChanges])

  const leaveScreen = useEffectEvent(useGoBack())
  useEffect(() => {
    if (isFinished) leaveScreen()
  }, [isFinished])

  if (!blockedAction) return null

  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you changed here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null)
        navigation.dispatch(blockedAction)
      }}
      onCancel={() => setBlockedAction(null)}
    />
  )
}
