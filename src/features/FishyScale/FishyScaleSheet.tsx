import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'

import { SegmentedControl } from '@/components/SegmentedControl'
import { Sheet } from '@/components/Sheet'
import { useSpecies } from '@/contexts/bundledContent'
import { useSettings } from '@/contexts/settings'
import { LENGTH_UNITS } from '@/domain/weight/formatMeasurement'
import { findWeighedSpecies, GENERIC_SPECIES } from '@/domain/weight/weighedSpecies'
import { useIsLargeText } from '@/hooks/useTextScale'

import { Calculator } from './Calculator'
import { useIsCompactLayout } from './layoutHooks'

const SHEET_HEIGHTS = { full: 744, compact: 540, largeText: 660 }

// On a tall phone the full layout grows up to this margin, and the fish grows with it.
const TOP_MARGIN = 100

const UNIT_OPTIONS = [
  { value: 'imperial', label: LENGTH_UNITS.imperial, accessibilityLabel: 'Inches' },
  { value: 'metric', label: LENGTH_UNITS.metric, accessibilityLabel: 'Centimeters' }
] as const

export function FishyScaleSheet(): ReactElement {
  const { speciesId } = useLocalSearchParams<{ speciesId?: string }>()
  const initialSpecies = findWeighedSpecies(useSpecies(), speciesId) ?? GENERIC_SPECIES
  const fullHeight = Math.max(SHEET_HEIGHTS.full, useWindowDimensions().height - TOP_MARGIN)
  const normalTextHeight = useIsCompactLayout() ? SHEET_HEIGHTS.compact : fullHeight
  const preferredHeight = useIsLargeText() ? SHEET_HEIGHTS.largeText : normalTextHeight

  return (
    <Sheet title="FishyScale" preferredHeight={preferredHeight} accessory={<UnitsControl />}>
      <Calculator initialSpecies={initialSpecies} />
    </Sheet>
  )
}

/** Reads the settings itself, so that a change of units does not render `Sheet` again. */
function UnitsControl(): ReactElement {
  const { units, updateSettings } = useSettings()

  return (
    <SegmentedControl
      label="Units"
      options={UNIT_OPTIONS}
      value={units}
      onChange={newUnits => updateSettings({ units: newUnits })}
    />
  )
}
