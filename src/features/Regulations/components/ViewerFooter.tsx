import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { BottomBar } from '@/components/BottomBar'
import { Text } from '@/components/Text'

import { REFERENCE_NOTICE } from '../documentText'

export function ViewerFooter({ children }: { children?: ReactNode }): ReactElement {
  return (
    <BottomBar>
      {children}
      <Text variant="secondary" color="textSecondary" maxScale={1.3} style={styles.notice}>
        {REFERENCE_NOTICE}
      </Text>
    </BottomBar>
  )
}

const styles = StyleSheet.create({ notice: { textAlign: 'center' } })
