import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { BottomBar } from '@/components/BottomBar'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { Text } from '@/components/Text'
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme'

import { REFERENCE_NOTICE } from '../documentText'
import { PageDialog } from './PageDialog'

export type PagePosition = { pageNumber: number; pageCount: number }

type PageControlsProps = { position: PagePosition; onSelectPage: (pageNumber: number) => void }

function PageControls({ position: { pageNumber, pageCount }, onSelectPage }: PageControlsProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false)

  return (
    <>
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
    </>
  )
}

type PageBarProps = Pick<PageControlsProps, 'onSelectPage'> & { position: PagePosition | null; hasControls: boolean }

export function PageBar({ position, hasControls, onSelectPage }: PageBarProps): ReactElement {
  return (
    <BottomBar>
      {hasControls && (
        <View style={styles.controls}>
          {position && <PageControls position={position} onSelectPage={onSelectPage} />}
        </View>
      )}
      <Text variant="secondary" color="textSecondary" maxScale={1.3} style={styles.notice}>
        {REFERENCE_NOTICE}
      </Text>
    </BottomBar>
  )
}

const styles = StyleSheet.create({
  // Has its height before the page count is known, so that the PDF is laid out once.
  controls: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, minHeight: MIN_TARGET_SIZE },
  pageButton: { flex: 1, paddingHorizontal: SPACING.xs },
  notice: { textAlign: 'center' }
})
