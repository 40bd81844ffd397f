import { useRouter } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Download from 'lucide-react-native/icons/download'
import Info from 'lucide-react-native/icons/info'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme'
import { useLibraryState } from '@/contexts/documents'
import { findSpeciesRules, type SpeciesRule } from '@/domain/documents/findSpeciesRules'
import { createStylesHook, useColors } from '@/hooks/useTheme'

import { getShortName, joinNames } from '../documentText'
import { JurisdictionOutline } from './JurisdictionOutline'

const COVERAGE_CAPTIONS: Record<SpeciesRule['coverage'], string | null> = {
  listed: null,
  unlisted: 'Not listed',
  unindexed: 'Opens at page 1'
}

function RuleButton({ rule: { edition, pageNumber, coverage } }: { rule: SpeciesRule }): ReactElement {
  const router = useRouter()
  const colors = useColors()
  const styles = useStyles()
  const name = getShortName(edition.jurisdictionId)
  const caption = COVERAGE_CAPTIONS[coverage]

  return (
    <Pressable
      role="button"
      aria-label={caption ? `${name} limits. ${caption}` : `${name} limits`}
      onPress={() => router.navigate(`/documents/${edition.id}?page=${pageNumber}`)}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <JurisdictionOutline id={edition.jurisdictionId} size={26} />
      <View style={styles.buttonTexts}>
        <Text variant="bodyStrong">{name}</Text>
        {caption && (
          <Text variant="secondary" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      <ChevronRight color={colors.text} size={18} />
    </Pressable>
  )
}

/** Fish detail's links into the downloaded regulations, each at this species' page. */
export function SpeciesLimits({ speciesId }: { speciesId: string }): ReactElement {
  const router = useRouter()
  const styles = useStyles()
  const savedDocuments = useLibraryState(state => state.records.savedDocuments)
  const rules = findSpeciesRules(savedDocuments, speciesId)
  const unlistedIds = rules.filter(rule => rule.coverage === 'unlisted').map(rule => rule.edition.jurisdictionId)

  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="textSecondary">
        Limits for this fish
      </Text>
      {rules.length === 0 ? (
        <Button
          variant="secondary"
          icon={Download}
          label="Download regulations"
          onPress={() => router.dismissTo('/regulations')}
        />
      ) : (
        <View style={styles.buttons}>
          {rules.map(rule => (
            <RuleButton key={rule.edition.id} rule={rule} />
          ))}
        </View>
      )}
      {unlistedIds.length > 0 && (
        <Notice
          tone="info"
          icon={Info}
          message={`Not listed in the ${joinNames(unlistedIds)} ${unlistedIds.length === 1 ? 'summary' : 'summaries'}. Limits may still apply, so check with the agency before you keep it.`}
        />
      )}
    </View>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    section: { gap: SPACING.sm },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    button: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.inactive,
      borderRadius: RADIUS.button,
      borderWidth: 1,
      flexDirection: 'row',
      flexGrow: 1,
      gap: SPACING.sm,
      // Two to a row where their text fits.
      minWidth: '48%',
      maxWidth: '100%',
      minHeight: MIN_TARGET_SIZE,
      paddingLeft: SPACING.md,
      paddingRight: SPACING.sm,
      paddingVertical: SPACING.xs
    },
    pressed: { backgroundColor: colors.surfaceMuted },
    buttonTexts: { flexGrow: 1, flexShrink: 1 }
  })
)
