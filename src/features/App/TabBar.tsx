import type { BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { Platform, Pressable, StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { PRESSED_OPACITY } from '@/constants/theme'
import { createStylesHook, useColors } from '@/hooks/useTheme'

import { TABS, type Tab } from './tabs'

const TAB_HEIGHT = 55

// VoiceOver has no role for a tab: it counts the buttons inside a `tabbar`.
const ROLES =
  Platform.OS === 'ios' ? ({ bar: 'tabbar', tab: 'button' } as const) : ({ bar: 'tablist', tab: 'tab' } as const)

/** Replaces the router's bar, which renders all of its icons several times in each navigation. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles()
  const selectedName = state.routes[state.index]?.name

  return (
    <View accessibilityRole={ROLES.bar} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(tab => (
        <TabButton key={tab.name} tab={tab} isSelected={tab.name === selectedName} onSelect={navigation.navigate} />
      ))}
    </View>
  )
}

type TabButtonProps = { tab: Tab; isSelected: boolean; onSelect: (routeName: string) => void }

function TabButton({ tab: { name, title, Icon }, isSelected, onSelect }: TabButtonProps): ReactElement {
  const colors = useColors()
  const styles = useStyles()
  const color = isSelected ? 'accent' : 'textSecondary'

  return (
    <Pressable
      accessibilityRole={ROLES.tab}
      aria-label={title}
      aria-selected={isSelected}
      // The label keeps its size; at a large text size, iOS enlarges it on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={() => onSelect(name)}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <Icon color={colors[color]} size={24} />
      <Text variant="secondaryStrong" color={color} maxScale={1} numberOfLines={1} style={styles.label}>
        {title}
      </Text>
    </Pressable>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    bar: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1, flexDirection: 'row' },
    tab: { alignItems: 'center', flex: 1, gap: 2, height: TAB_HEIGHT, justifyContent: 'center' },
    pressed: { opacity: PRESSED_OPACITY },
    // "Regulations" is as wide as its tab on a 320 pt screen.
    label: { fontSize: 12, lineHeight: 16, marginHorizontal: -5, maxWidth: 80 }
  })
)
