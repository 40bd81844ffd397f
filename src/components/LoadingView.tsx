import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { SPACING } from '@/constants/theme'
import { useColors } from '@/hooks/useTheme'

import { Text } from './Text'

export function LoadingView({ message }: { message: string }): ReactElement {
  const colors = useColors()

  return (
    <View style={styles.container}>
      <ActivityIndicator accessibilityLabel={message} color={colors.link} size="large" />
      <Text color="textSecondary">{message}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flex: 1, gap: SPACING.md, justifyContent: 'center', padding: SPACING.xl }
})
