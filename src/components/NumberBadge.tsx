import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { RADIUS } from '@/constants/theme'
import { createStylesHook } from '@/hooks/useTheme'

import { Text } from './Text'

export function NumberBadge({ number }: { number: number }): ReactElement {
  const styles = useStyles()

  return (
    <View style={styles.badge}>
      <Text variant="secondaryStrong" color="onSelected" maxScale={1.2}>
        {number}
      </Text>
    </View>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    badge: {
      alignItems: 'center',
      backgroundColor: colors.selected,
      borderRadius: RADIUS.pill,
      height: 24,
      justifyContent: 'center',
      width: 24
    }
  })
)
