import type { ReactElement } from 'react'
import { StyleSheet, Switch, View } from 'react-native'

import { Card } from '@/components/Card'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { useSettings } from '@/contexts/settings'
import { useColors } from '@/hooks/useTheme'

export function CrashReportsCard(): ReactElement {
  const colors = useColors()
  const { crashReports, updateSettings } = useSettings()

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text variant="heading">Allow crash reports</Text>
        <Text variant="secondary" color="textSecondary">
          This version sends none, on or off. Your choice is kept for later versions.
        </Text>
      </View>
      <Switch
        accessible
        style={styles.switch}
        accessibilityLabel="Allow crash reports"
        hitSlop={SPACING.md}
        thumbColor={colors.onHeader}
        trackColor={{ false: colors.borderStrong, true: colors.link }}
        value={crashReports}
        onValueChange={value => updateSettings({ crashReports: value })}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: SPACING.lg, padding: SPACING.lg },
  switch: { alignSelf: 'center' },
  text: { flex: 1 }
})
