import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Card } from '@/components/Card'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/ScreenHeader'
import { Text } from '@/components/Text'
import { RADIUS, SPACING } from '@/constants/theme'
import { createStylesHook, useColors } from '@/hooks/useTheme'

export type ArticleTopic = { title: string; icon: LucideIcon; paragraphs: string[] }

export function ArticleScreen({ title, topics }: { title: string; topics: ArticleTopic[] }): ReactElement {
  const colors = useColors()
  const styles = useStyles()
  const insets = useSafeAreaInsets()

  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
        {topics.map(({ title: topicTitle, icon: Icon, paragraphs }) => (
          <Card key={topicTitle} style={styles.card}>
            <View style={styles.header}>
              <View style={styles.icon}>
                <Icon color={colors.info} size={20} />
              </View>
              <Text role="heading" variant="heading" style={styles.title}>
                {topicTitle}
              </Text>
            </View>
            {paragraphs.map(paragraph => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Card>
        ))}
      </ScrollView>
    </Screen>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
    card: { gap: SPACING.sm, padding: SPACING.lg },
    header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
    icon: { backgroundColor: colors.infoSurface, borderRadius: RADIUS.pill, padding: SPACING.sm },
    title: { flex: 1 }
  })
)
