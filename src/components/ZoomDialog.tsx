import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { Modal, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SPACING } from '@/constants/theme'

import { Backdrop } from './Backdrop'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { ZoomView } from './ZoomView'

type ZoomDialogProps = {
  title: string
  caption?: string
  aspectRatio: number
  onClose: () => void
  children: ReactNode
}

/** Shows a picture full screen, with zoom. It is open while it is mounted. */
export function ZoomDialog({
  title,
  caption = 'Pinch or double-tap to zoom',
  aspectRatio,
  onClose,
  children
}: ZoomDialogProps): ReactElement {
  const insets = useSafeAreaInsets()

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <Backdrop />
        <View style={[styles.header, { marginTop: insets.top }]}>
          <Text role="heading" variant="section" maxScale={1.3} style={styles.fill}>
            {title}
          </Text>
          <IconButton icon={X} label="Close" variant="floating" onPress={onClose} />
        </View>
        <ZoomView aspectRatio={aspectRatio}>{children}</ZoomView>
        <Text maxScale={1.4} style={[styles.caption, { marginBottom: insets.bottom }]}>
          {caption}
        </Text>
      </GestureHandlerRootView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm
  },
  caption: { padding: SPACING.lg, textAlign: 'center' }
})
