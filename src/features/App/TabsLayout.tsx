import { Tabs } from 'expo-router/js-tabs'
import Fish from 'lucide-react-native/icons/fish'
import House from 'lucide-react-native/icons/house'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { FONTS } from '@/constants/theme'
import { useColors } from '@/hooks/useTheme'

import { KnotIcon } from './KnotIcon'

const TAB_BAR_HEIGHT = 56

const TABS = [
  { name: 'index', title: 'Home', Icon: House },
  { name: 'regulations', title: 'Regulations', Icon: ScrollText },
  { name: 'fish', title: 'Fish ID', Icon: Fish },
  { name: 'knots', title: 'Knots', Icon: KnotIcon },
  { name: 'settings', title: 'Settings', Icon: Settings }
]

export function TabsLayout(): ReactElement {
  const colors = useColors()
  const insets = useSafeAreaInsets()

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: FONTS.semiBold,
          fontSize: 12,
          fontWeight: 'normal',
          lineHeight: 16,
          marginHorizontal: -5,
          maxWidth: 80
        },
        tabBarStyle: {
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
          height: TAB_BAR_HEIGHT + insets.bottom
        }
      }}
    >
      {TABS.map(({ name, title, Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ color }) => <Icon color={color} size={24} />
          }}
        />
      ))}
    </Tabs>
  )
}
