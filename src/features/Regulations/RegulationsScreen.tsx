import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { ConfirmDialog } from '@/components/ConfirmDialog'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { useDocumentLibrary, useLibrarySnapshot } from '@/contexts/documents'
import { JURISDICTION_NAMES, type JurisdictionId } from '@/domain/documents/jurisdictions'
import {
  getOutdatedJurisdictionIds,
  summarizeLibrary,
  type JurisdictionSummary
} from '@/domain/documents/summarizeLibrary'

import { CheckButton } from './components/CheckButton'
import { CheckResultNotice } from './components/CheckResultNotice'
import { CommandFailureNotice } from './components/CommandFailureNotice'
import { JurisdictionCard } from './components/JurisdictionCard'
import { LibraryGate } from './components/LibraryGate'
import { ReferenceNotice } from './components/ReferenceNotice'
import { StaleNotice } from './components/StaleNotice'
import { formatLastCheck, getShortName } from './documentText'
import { useLibraryCommand } from './hooks/useLibraryCommand'
import { useManualCheck } from './hooks/useManualCheck'

export function RegulationsScreen(): ReactElement {
  const library = useDocumentLibrary()
  const snapshot = useLibrarySnapshot()
  const { hasFailed, runCommand } = useLibraryCommand()
  const { status: checkStatus, startCheck } = useManualCheck()
  const [removalId, setRemovalId] = useState<JurisdictionId | null>(null)
  const summaries = summarizeLibrary(snapshot)
  const isChecking = checkStatus === 'checking'

  function toggleJurisdiction({ id, isSelected }: JurisdictionSummary): void {
    if (isSelected) setRemovalId(id)
    else runCommand(() => library.selectJurisdiction(id))
  }

  function confirmRemoval(id: JurisdictionId): void {
    setRemovalId(null)
    runCommand(() => library.deselectJurisdiction(id))
  }

  return (
    <Screen>
      <TabHeader title="Regulations" accessory={<CheckButton isChecking={isChecking} onPress={startCheck} />} />
      {/* Outside the list, so that a result is seen wherever the list is scrolled to. */}
      <View style={styles.results}>
        {checkStatus !== 'idle' && !isChecking && (
          <CheckResultNotice result={checkStatus} outdatedIds={getOutdatedJurisdictionIds(summaries)} />
        )}
        {hasFailed && <CommandFailureNotice />}
      </View>
      <LibraryGate>
        <ScrollView contentContainerStyle={styles.content}>
          <View>
            <ReferenceNotice />
            <Text variant="secondary" color="textSecondary">
              {formatLastCheck(snapshot.records.lastCheck?.checkedAt)}
            </Text>
          </View>
          <StaleNotice />
          {summaries.map(summary => (
            <JurisdictionCard
              key={summary.id}
              summary={summary}
              onToggle={() => toggleJurisdiction(summary)}
              onRefresh={() => runCommand(() => library.refreshJurisdiction(summary.id))}
            />
          ))}
          <Text variant="secondary" color="textSecondary" style={styles.footer}>
            Select the waters you fish. Their rules and records stay on this phone and open with no signal.
          </Text>
        </ScrollView>
      </LibraryGate>
      {removalId && (
        <ConfirmDialog
          title={`Remove ${JURISDICTION_NAMES[removalId]}?`}
          message={`This deletes the ${getShortName(removalId)} regulations and records from this phone. You’ll need a signal to get them back.`}
          confirmLabel="Remove"
          onConfirm={() => confirmRemoval(removalId)}
          onCancel={() => setRemovalId(null)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  results: { gap: SPACING.sm, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.lg },
  content: { gap: SPACING.sm, paddingBottom: SPACING.xl, paddingHorizontal: SPACING.lg },
  footer: { marginTop: SPACING.sm, paddingHorizontal: SPACING.lg, textAlign: 'center' }
})
