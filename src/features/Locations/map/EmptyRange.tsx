import Radar from 'lucide-react-native/icons/radar'
import type { ReactElement } from 'react'

import { Button } from '@/components/Button'
import { MessageView } from '@/components/MessageView'
import { useSettings } from '@/contexts/settings'
import { findSmallestRadius } from '@/domain/places/findNearby'
import type { Coordinates } from '@/domain/places/geodesy'
import type { SearchRange } from '@/domain/places/searchRange'
import { formatRadius, RADIUS_OPTIONS_MI, type RadiusMi } from '@/domain/settings/settings'

import { CardMessage } from './CardMessage'

const LARGEST_RADIUS_MI = Math.max(...RADIUS_OPTIONS_MI) as RadiusMi

type EmptyRangeProps = {
  layout: 'map' | 'list'
  items: Coordinates[]
  pluralNoun: string
  position: Coordinates
  radiusMi: RadiusMi
  onChangeRange: (range: SearchRange) => void
}

export function EmptyRange({
  layout,
  items,
  pluralNoun,
  position,
  radiusMi,
  onChangeRange
}: EmptyRangeProps): ReactElement {
  const { units } = useSettings()
  const widerRadiusMi = findSmallestRadius(items, position)
  const Message = layout === 'map' ? CardMessage : MessageView

  function getMessage(): string {
    if (widerRadiusMi) return `The nearest is within ${formatRadius(widerRadiusMi, units)}.`

    return radiusMi === LARGEST_RADIUS_MI
      ? 'That is the widest search.'
      : `There are none within ${formatRadius(LARGEST_RADIUS_MI, units)} either.`
  }

  return (
    <Message icon={Radar} title={`No ${pluralNoun} within ${formatRadius(radiusMi, units)}`} message={getMessage()}>
      <Button
        label={widerRadiusMi ? `Widen to ${formatRadius(widerRadiusMi, units)}` : 'Show the full list'}
        onPress={() => onChangeRange(widerRadiusMi ?? 'all')}
      />
    </Message>
  )
}
