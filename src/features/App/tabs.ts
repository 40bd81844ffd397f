import type { LucideProps } from 'lucide-react-native'
import Fish from 'lucide-react-native/icons/fish'
import House from 'lucide-react-native/icons/house'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Settings from 'lucide-react-native/icons/settings'
import type { ComponentType } from 'react'

import { KnotIcon } from './KnotIcon'

export type Tab = { name: string; title: string; Icon: ComponentType<LucideProps> }

export const TABS: Tab[] = [
  { name: 'index', title: 'Home', Icon: House },
  { name: 'regulations', title: 'Regulations', Icon: ScrollText },
  { name: 'fish', title: 'Fish ID', Icon: Fish },
  { name: 'knots', title: 'Knots', Icon: KnotIcon },
  { name: 'settings', title: 'Settings', Icon: Settings }
]
