import type { LucideProps } from 'lucide-react-native'
import type { ReactElement } from 'react'
import Svg, { Path } from 'react-native-svg'

/** A loop of line, in the stroke of the lucide icons. */
export function KnotIcon({ color, size }: LucideProps): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
    >
      <Path d="M2 20c8 0 15-4.5 15-11a5 5 0 0 0-10 0c0 2.3.9 4.3 2.4 6M15.5 18.7c2 .9 4.2 1.3 6.5 1.3" />
    </Svg>
  )
}
