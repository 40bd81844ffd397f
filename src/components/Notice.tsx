import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { RADIUS, SPACING, type Tone } from '@/constants/theme'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useIsLargeText } from '@/hooks/useTextScale'
import { useColors } from '@/hooks/useTheme'

import { Text } from './Text'

type NoticeProps = {
  tone: Tone
  icon: LucideIcon
  message: string
  /** A link button at the end of the row. */
  action?: ReactNode
  /** Has a screen reader say the message when it appears. Errors do by default. */
  isAnnounced?: boolean
  style?: StyleProp<ViewStyle>
}

/** A tinted strip that reports a condition without interrupting. */
export function Notice({
  tone,
  icon: Icon,
  message,
  action,
  isAnnounced = tone === 'error',
  style
}: NoticeProps): ReactElement {
  const colors = useColors()
  const isLargeText = useIsLargeText()
  useAnnouncement(isAnnounced ? message : undefined)

  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[`${tone}Surface`] }, style]}>
      <View style={[styles.body, isLargeText && styles.fullWidth]}>
        <Icon color={colors[tone]} size={18} style={styles.icon} />
        <Text variant="secondaryStrong" color={tone} style={styles.message}>
          {message}
        </Text>
      </View>
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.md
  },
  body: {
    alignItems: 'center',
    flexBasis: 160,
    flexDirection: 'row',
    flexGrow: 1,
    gap: SPACING.sm,
    paddingVertical: SPACING.sm
  },
  fullWidth: { flexBasis: '100%' },
  icon: { flexShrink: 0 },
  message: { flex: 1 }
})
