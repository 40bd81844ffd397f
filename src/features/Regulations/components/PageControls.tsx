import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme'

import { PageDialog } from './PageDialog'

export type PagePosition = { pageNumber: number; pageCount: number }

type PageControlsProps = { position: PagePosition | null; onSelectPage: (pageNumber: number) => void }

export function PageControls({ position, onSelectPage }: PageControlsProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  if (!position) return <View style={styles.controls} />
  const { pageNumber, pageCount } = position

  return (
    <View style={styles.controls}>
      <IconButton
        variant="filled"
        icon={ChevronUp}
        label="Previous page"
        onPress={() => onSelectPage(Math.max(pageNumber - 1, 1))}
      />
      <Button
        variant="secondary"
        label={`Page ${pageNumber} / ${pageCount}`}
        accessibilityLabel={`Page ${pageNumber} of ${pageCount}. Go to a page`}
        onPress={() => setIsDialogOpen(true)}
        style={styles.pageButton}
      />
      <IconButton
        variant="filled"
        icon={ChevronDown}
        label="Next page"
        onPress={() => onSelectPage(Math.min(pageNumber + 1, pageCount))}
      />
      {isDialogOpen && (
        <PageDialog
          pageCount={pageCount}
          onSubmit={selectedPage => {
            setIsDialogOpen(false)
            onSelectPage(selectedPage)
          }}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // Has its height before the page count is known, so that the PDF is laid out once.
  controls: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, minHeight: MIN_TARGET_SIZE },
  pageButton: { flex: 1, paddingHorizontal: SPACING.xs }
})
