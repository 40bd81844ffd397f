import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { useDocumentLibrary, useLibrarySnapshot } from '@/contexts/documents'
import { JURISDICTION_IDS } from '@/domain/documents/jurisdictions'

import { formatBytes, joinNames } from '../documentText'
import { useLibraryCommand } from '../hooks/useLibraryCommand'
import { CommandFailureNotice } from './CommandFailureNotice'

/** Settings' card for the space that the PDFs take. */
export function StorageCard(): ReactElement {
  const library = useDocumentLibrary()
  const { usedBytes, records } = useLibrarySnapshot()
  const { hasFailed, runCommand } = useLibraryCommand()
  const [isConfirming, setIsConfirming] = useState(false)
  const selectedIds = JURISDICTION_IDS.filter(id => records.selectedIds.includes(id))
  const contents = `${joinNames(selectedIds)} regulations and records`

  function confirmClearing(): void {
    setIsConfirming(false)
    runCommand(library.clearDownloads)
  }

  return (
    <Card style={styles.card}>
      <View accessible>
        <View style={styles.row}>
          <Text variant="heading">Storage used</Text>
          <Text isTabular testID="storage-used" variant="section">
            {formatBytes(usedBytes)}
          </Text>
        </View>
        <Text variant="secondary" color="textSecondary">
          {selectedIds.length > 0 ? contents : 'No regulations downloaded'}
        </Text>
      </View>
      {hasFailed && <CommandFailureNotice />}
      <Button
        variant="destructive"
        label="Clear downloads"
        isDisabled={selectedIds.length === 0}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Clear downloads?"
          message={`This deletes the ${contents} from this phone. Your spots, estimates and settings stay.`}
          confirmLabel="Clear"
          onConfirm={confirmClearing}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  row: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between'
  }
})
