import stateOutlines from '@assets/maps/stateOutlines.json'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import type { JurisdictionId } from '@/domain/documents/jurisdictions'
import { useColors } from '@/hooks/useTheme'

// Federal waters have no land to outline.
const WAVES_PATH = [26, 52, 78].map(y => `M11 ${y}q13-13 26 0t26 0t26 0`).join('')

type JurisdictionOutlineProps = { id: JurisdictionId; size: number; isActive?: boolean }

export function JurisdictionOutline({ id, size, isActive = true }: JurisdictionOutlineProps): ReactElement {
  const colors = useColors()
  const color = isActive ? colors.link : colors.inactive

  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {id === 'FED' ? (
          <Path d={WAVES_PATH} fill="none" stroke={color} strokeWidth={7} strokeLinecap="round" />
        ) : (
          <Path d={stateOutlines[id]} fill={color} />
        )}
      </Svg>
    </View>
  )
}
