import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { BottomBar } from '@/components/BottomBar'

import { ReferenceNotice } from './ReferenceNotice'

export function ViewerFooter({ children }: { children?: ReactNode }): ReactElement {
  return (
    <BottomBar>
      {children}
      <ReferenceNotice maxScale={1.3} style={styles.notice} />
    </BottomBar>
  )
}

const styles = StyleSheet.create({ notice: { textAlign: 'center' } })
