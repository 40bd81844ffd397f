import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

import { SPACING } from '@/constants/theme'
import { useColors } from '@/hooks/useTheme'

import { Text } from './Text'

const EMBLEM_SIZE = 132

type MessageViewProps = {
  icon: LucideIcon
  title: string
  message: string
  /** The buttons that lead on from here. */
  children?: ReactNode
}

/** An empty or error state that fills its parent: a picture, what happened, and the next action. */
export function MessageView({ icon: Icon, title, message, children }: MessageViewProps): ReactElement {
  const colors = useColors()

  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View aria-hidden style={styles.emblem}>
        <Svg width={EMBLEM_SIZE} height={EMBLEM_SIZE} viewBox="0 0 132 132" style={StyleSheet.absoluteFill}>
          <Circle cx={66} cy={66} r={66} fill={colors.infoSurface} />
          <Path
            d="M4.4 89.7q10.3-8 20.5 0t20.6 0t20.5 0t20.5 0t20.6 0t20.5 0A66 66 0 0 1 4.4 89.7Z"
            fill={colors.link}
            opacity={0.3}
          />
          <Path d="M12 104q9 7 18 0t18 0t18 0t18 0t18 0t18 0A66 66 0 0 1 12 104Z" fill={colors.link} />
        </Svg>
        <View style={styles.icon}>
          <Icon color={colors.text} size={48} strokeWidth={1.75} />
        </View>
      </View>
      <Text role="heading" variant="section" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.sm,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md
  },
  emblem: { alignItems: 'center', height: EMBLEM_SIZE, marginBottom: SPACING.md, width: EMBLEM_SIZE },
  icon: { marginTop: 28 },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { gap: SPACING.sm, marginTop: SPACING.md, maxWidth: 280, width: '100%' }
})
