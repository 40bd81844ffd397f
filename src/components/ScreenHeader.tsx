import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme'
import { useGoBack } from '@/hooks/useGoBack'

import { IconButton } from './IconButton'
import { Text } from './Text'

type HeaderProps = { title: string; accessory?: ReactNode }

/** The large title of a tab. */
export function TabHeader({ title, accessory }: HeaderProps): ReactElement {
  return (
    <View style={styles.tabHeader}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {accessory}
    </View>
  )
}

/** The bar of a pushed screen, with its back button. */
export function StackHeader({ title, subtitle, accessory }: HeaderProps & { subtitle?: string }): ReactElement {
  const goBack = useGoBack()

  return (
    <View style={styles.stackHeader}>
      <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
      <View style={styles.titles}>
        <Text role="heading" variant="section" maxScale={1.3} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textSecondary" maxScale={1.3}>
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
    </View>
  )
}

const styles = StyleSheet.create({
  tabHeader: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'center',
    marginTop: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg
  },
  stackHeader: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs
  },
  titles: { flex: 1 }
})
