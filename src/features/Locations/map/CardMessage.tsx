import type { ComponentProps, ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import type { MessageView } from '@/components/MessageView'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { useColors } from '@/hooks/useTheme'

/** `MessageView` in the size of a card over the map. */
export function CardMessage({
  icon: Icon,
  title,
  message,
  children
}: ComponentProps<typeof MessageView>): ReactElement {
  const colors = useColors()

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View aria-live="polite" style={styles.row}>
        <Icon color={colors.link} size={32} strokeWidth={1.75} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading" maxScale={1.5}>
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.md },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 }
})
