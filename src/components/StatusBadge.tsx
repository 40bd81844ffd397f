import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING, type Tone } from '@/constants/theme'
import { useColors } from '@/hooks/useTheme'

import { Text } from './Text'

type StatusBadgeProps = { tone: Tone; icon?: LucideIcon; label: string }

export function StatusBadge({ tone, icon: Icon, label }: StatusBadgeProps): ReactElement {
  const colors = useColors()

  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Surface`] }]}>
      {Icon && <Icon color={colors[tone]} size={15} style={styles.icon} />}
      <Text variant="secondaryStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: 6,
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 }
})
