import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { useSettings } from '@/contexts/settings'
import { formatRadius, RADIUS_OPTIONS_MI } from '@/domain/settings/settings'

const UNIT_OPTIONS = [
  { value: 'imperial', label: 'Imperial' },
  { value: 'metric', label: 'Metric' }
] as const

const UNIT_DESCRIPTIONS = {
  imperial: 'Inches, pounds and miles.',
  metric: 'Centimeters, kilograms and kilometers. Legal limits stay in inches.'
}

export function PreferencesCard(): ReactElement {
  const { units, radiusMi, updateSettings } = useSettings()

  return (
    <Card style={styles.card}>
      <View style={styles.setting}>
        <View>
          <Text variant="heading">Units</Text>
          <Text variant="secondary" color="textSecondary">
            {UNIT_DESCRIPTIONS[units]}
          </Text>
        </View>
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={units}
          onChange={value => updateSettings({ units: value })}
        />
      </View>
      <View style={styles.setting}>
        <View>
          <Text variant="heading">Default radius</Text>
          <Text variant="secondary" color="textSecondary">
            How far the map looks when it opens.
          </Text>
        </View>
        <SegmentedControl
          label="Default radius"
          options={RADIUS_OPTIONS_MI.map(value => ({ value, label: formatRadius(value, units) }))}
          value={radiusMi}
          onChange={value => updateSettings({ radiusMi: value })}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg, padding: SPACING.lg }, setting: { gap: SPACING.sm } })
