import { useRouter } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { useDocumentLibrary, useLibrarySnapshot } from '@/contexts/documents'
import { getOutdatedJurisdictionIds, isInProgress, summarizeLibrary } from '@/domain/documents/summarizeLibrary'
import { useIsOffline } from '@/hooks/useIsOffline'
import { useIsLargeText } from '@/hooks/useTextScale'
import { createStylesHook, useColors } from '@/hooks/useTheme'

import { describeLibrary, hasReadableDocument } from '../describeLibrary'
import { joinNames } from '../documentText'
import { useLibraryCommand } from '../hooks/useLibraryCommand'
import { CommandFailureNotice } from './CommandFailureNotice'
import { JurisdictionOutline } from './JurisdictionOutline'
import { StaleNotice } from './StaleNotice'

/** Home's top card: what is ready offline, and anything that the user should know before leaving the dock. */
export function RegulationsCard(): ReactElement {
  const router = useRouter()
  const colors = useColors()
  const styles = useStyles()
  const isOffline = useIsOffline()
  const isLargeText = useIsLargeText()
  const library = useDocumentLibrary()
  const { hasFailed, runCommand } = useLibraryCommand()
  const snapshot = useLibrarySnapshot()
  const summaries = summarizeLibrary(snapshot)
  const outdatedIds = getOutdatedJurisdictionIds(summaries.filter(summary => !isInProgress(summary)))
  const statusLine = snapshot.loadStatus === 'loaded' ? describeLibrary(summaries) : 'Limits, seasons and records'
  const offlineMessage = summaries.some(hasReadableDocument)
    ? 'No signal. Your downloads still work.'
    : 'No signal. The guides below still work.'

  async function startUpdates(): Promise<void> {
    for (const id of outdatedIds) await library.refreshJurisdiction(id)
    router.navigate('/regulations')
  }

  return (
    <Card>
      <Pressable
        role="button"
        aria-label={`Regulations. ${statusLine}`}
        onPress={() => router.navigate('/regulations')}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        {!isLargeText && (
          <JurisdictionOutline id={summaries.find(({ isSelected }) => isSelected)?.id ?? 'FED'} size={46} />
        )}
        <View style={styles.texts}>
          <Text variant="section">Regulations</Text>
          <Text variant="secondary" color="textSecondary">
            {statusLine}
          </Text>
        </View>
        <ChevronRight color={colors.text} size={22} />
      </Pressable>
      {isOffline && <Notice tone="warning" icon={WifiOff} message={offlineMessage} style={styles.notice} />}
      {outdatedIds.length > 0 && (
        <Notice
          tone="warning"
          icon={CircleArrowDown}
          message={`New edition for ${joinNames(outdatedIds)}.`}
          action={!isOffline && <Button variant="link" label="Update" onPress={() => runCommand(startUpdates)} />}
          style={styles.notice}
        />
      )}
      {hasFailed && <CommandFailureNotice style={styles.notice} />}
      <StaleNotice style={styles.notice} />
    </Card>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md
    },
    pressed: { backgroundColor: colors.surfaceMuted },
    texts: { flex: 1 },
    notice: { borderRadius: 0, paddingHorizontal: SPACING.lg }
  })
)
