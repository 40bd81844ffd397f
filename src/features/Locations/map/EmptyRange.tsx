import Radar from 'lucide-react-native/icons/radar'
import type { ReactElement } from 'react'

import { Button } from '@/components/Button'
import { MessageView } from '@/components/MessageView'
import { useSettings } from '@/contexts/settings'
import { findNearby, findSmallestRadius } from '@/domain/places/findNearby'
import { formatDistanceAndDirection } from '@/domain/places/formatCoordinates'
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

  const [nearestItem] = findNearby(items, position, Infinity)
  const message = [
    !widerRadiusMi &&
      radiusMi !== LARGEST_RADIUS_MI &&
      `There are none within ${formatRadius(LARGEST_RADIUS_MI, units)} either.`,
    nearestItem && `The nearest is ${formatDistanceAndDirection(position, nearestItem, units)}.`
  ]
    .filter(Boolean)
    .join(' ')

  return (
    <Message icon={Radar} title={`No ${pluralNoun} within ${formatRadius(radiusMi, units)}`} message={message}>
      <Button
        label={widerRadiusMi ? `Widen to ${formatRadius(widerRadiusMi, units)}` : 'Show the full list'}
        onPress={() => onChangeRange(widerRadiusMi ?? 'all')}
      />
    </Message>
  )
}
