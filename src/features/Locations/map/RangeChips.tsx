import type { ReactElement } from 'react'

import { ChipGroup } from '@/components/ChipGroup'
import { useSettings } from '@/contexts/settings'
import type { SearchRange } from '@/domain/places/searchRange'
import { formatRadius, RADIUS_OPTIONS_MI } from '@/domain/settings/settings'

type RangeChipsProps = { range: SearchRange; onChange: (range: SearchRange) => void }

export function RangeChips({ range, onChange }: RangeChipsProps): ReactElement {
  const { units } = useSettings()
  const options: { value: SearchRange; label: string }[] = [
    ...RADIUS_OPTIONS_MI.map(value => ({ value, label: formatRadius(value, units) })),
    { value: 'all', label: 'All' }
  ]

  return <ChipGroup label="Search radius" options={options} value={range} onChange={onChange} />
}
