import Constants from 'expo-constants'
import { Image } from 'expo-image'
import { useRouter } from 'expo-router'
import BookOpen from 'lucide-react-native/icons/book-open'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { Text } from '@/components/Text'
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme'
import { createStylesHook, useColors } from '@/hooks/useTheme'

const PAGES = [
  { href: '/credits', title: 'Sources and credits', Icon: BookOpen },
  { href: '/privacy', title: 'Privacy', Icon: ShieldCheck }
]

export function AboutCard(): ReactElement {
  const router = useRouter()
  const colors = useColors()
  const styles = useStyles()

  return (
    <Card>
      <View style={styles.row}>
        <Image source={require('@assets/brand/logo.webp')} accessibilityLabel="" style={styles.logo} />
        <View style={styles.text}>
          <Text variant="heading">Tailspot</Text>
          <Text variant="secondary" color="textSecondary">
            Version {Constants.expoConfig?.version}
          </Text>
        </View>
      </View>
      {PAGES.map(({ href, title, Icon }) => (
        <Pressable
          key={href}
          role="button"
          onPress={() => router.navigate(href)}
          style={({ pressed }) => [styles.row, styles.divided, pressed && styles.pressed]}
        >
          <Icon color={colors.link} size={22} />
          <Text variant="bodyStrong" style={styles.text}>
            {title}
          </Text>
          <ChevronRight color={colors.textSecondary} size={20} />
        </Pressable>
      ))}
    </Card>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: SPACING.md,
      minHeight: MIN_TARGET_SIZE,
      paddingHorizontal: SPACING.lg,
      paddingVertical: 14
    },
    divided: { borderTopColor: colors.border, borderTopWidth: 1 },
    pressed: { backgroundColor: colors.surfaceMuted },
    logo: { borderRadius: RADIUS.card, height: 52, width: 52 },
    text: { flex: 1 }
  })
)
