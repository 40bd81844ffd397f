import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

import { Notice } from '@/components/Notice'

export function CommandFailureNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Notice
      tone="error"
      icon={TriangleAlert}
      message="That change couldn’t be saved. Free up some space on your phone and try again."
      style={style}
    />
  )
}
