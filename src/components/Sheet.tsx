import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps
} from '@gorhom/bottom-sheet'
import { StatusBar } from 'expo-status-bar'
import { useIsFocused } from 'expo-router'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import { useRef, type ReactElement, type ReactNode } from 'react'
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme'
import { useBackHandler } from '@/hooks/useBackHandler'
import { useGoBack } from '@/hooks/useGoBack'
import { createStylesHook } from '@/hooks/useTheme'

import { IconButton } from './IconButton'
import { Text } from './Text'

type SheetProps = {
  title: string
  /** The height above the home bar. The sheet is shorter when the screen is, and fills it by default. */
  preferredHeight?: number
  /** Shown before the close button. */
  accessory?: ReactNode
  /** For an inner page: shows a back button, which Android's back button then mirrors. */
  onBack?: () => void
  children: ReactNode
}

/** The body of a sheet route. Only the handle drags it, so wheels and lists inside keep their gestures. */
export function Sheet({ title, preferredHeight = Infinity, accessory, onBack, children }: SheetProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { height: windowHeight } = useWindowDimensions()
  const sheetRef = useRef<BottomSheet>(null)
  const isFocused = useIsFocused()
  const goBack = useGoBack()
  const topInset = insets.top + SPACING.sm

  function closeSheet(): void {
    Keyboard.dismiss()
    sheetRef.current?.close()
  }

  useBackHandler(onBack ?? closeSheet)

  return (
    <GestureHandlerRootView style={styles.fill}>
      {isFocused && <StatusBar style="light" />}
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableContentPanningGesture={false}
        enableDynamicSizing={false}
        enablePanDownToClose
        onClose={goBack}
        snapPoints={[Math.min(preferredHeight + insets.bottom, windowHeight - topInset)]}
        topInset={topInset}
      >
        <View
          role="dialog"
          aria-modal
          collapsable={false}
          aria-label={title}
          onAccessibilityEscape={closeSheet}
          style={[styles.fill, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            {onBack && <IconButton icon={ChevronLeft} label="Back" variant="filled" onPress={onBack} />}
            <Text role="heading" variant="title" maxScale={1} numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            {accessory}
            <IconButton icon={X} label="Close" variant="filled" onPress={closeSheet} />
          </View>
          {children}
        </View>
      </BottomSheet>
    </GestureHandlerRootView>
  )
}

function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles()

  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes this sheet"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      style={[style, styles.backdrop]}
    />
  )
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles()

  return <View style={[style, styles.background]} />
}

function SheetHandle(): ReactElement {
  const styles = useStyles()

  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    fill: { flex: 1 },
    backdrop: { backgroundColor: colors.scrim },
    background: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      boxShadow: FLOATING_SHADOW,
      pointerEvents: 'none'
    },
    handleArea: { alignItems: 'center', paddingVertical: SPACING.sm },
    handle: { backgroundColor: colors.inactive, borderRadius: RADIUS.pill, height: 4, width: 40 },
    header: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: SPACING.sm,
      paddingBottom: SPACING.sm,
      paddingHorizontal: SPACING.lg
    },
    title: { flex: 1, fontSize: 26 }
  })
)
