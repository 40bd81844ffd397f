import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '@/constants/theme'

import { Text } from './Text'

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } })
