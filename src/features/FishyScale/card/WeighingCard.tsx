import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Info from 'lucide-react-native/icons/info'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import type { LucideIcon } from 'lucide-react-native'
import { useState, type ReactElement } from 'react'
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { useStore } from 'zustand'

import { Text } from '@/components/Text'
import { MIN_TARGET_SIZE, PRESSED_OPACITY, RADIUS, SPACING } from '@/constants/theme'
import { useIsLargeText } from '@/hooks/useTextScale'
import { createStylesHook, useColors } from '@/hooks/useTheme'

import { SpeciesPicker } from '../picker/SpeciesPicker'
import { FishDiagram } from './FishDiagram'
import { WeightReadout, type WeightReadoutProps } from './WeightReadout'

type WeighingCardProps = WeightReadoutProps & { hasDiagram: boolean; style?: StyleProp<ViewStyle> }

export function WeighingCard({ weighingStore, selectWeightLb, hasDiagram, style }: WeighingCardProps): ReactElement {
  const colors = useColors()
  const styles = useStyles()
  const isLargeText = useIsLargeText()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const species = useStore(weighingStore, weighing => weighing.species)
  const isProtected = species.protection === 'everywhere'

  return (
    <View style={[styles.card, style]}>
      <Pressable
        role="button"
        aria-label={`${species.commonName}, change species`}
        onPress={() => setIsPickerOpen(true)}
        style={({ pressed }) => [styles.speciesRow, pressed && styles.pressed]}
      >
        <Text variant="heading" color="onHeader" maxScale={1.4} style={styles.fill}>
          {species.commonName}
        </Text>
        {!isLargeText && (
          <Text variant="secondary" color="onHeaderSecondary">
            Change
          </Text>
        )}
        <ChevronDown color={colors.onHeaderSecondary} size={20} />
      </Pressable>
      {hasDiagram && <FishDiagram species={species} />}
      <WeightReadout weighingStore={weighingStore} selectWeightLb={selectWeightLb} />
      {(species.isWeightRough || isProtected) && (
        <View style={styles.cautions}>
          {species.isWeightRough && <Caution icon={Info} message="Only a rough guess for this body shape." />}
          {isProtected && <Caution icon={ShieldAlert} message="Protected. Release it in the water." />}
        </View>
      )}
      {isPickerOpen && (
        <SpeciesPicker
          selectedId={species.id}
          onSelect={newSpecies => {
            setIsPickerOpen(false)
            weighingStore.setState({ species: newSpecies })
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  )
}

function Caution({ icon: Icon, message }: { icon: LucideIcon; message: string }): ReactElement {
  const colors = useColors()
  const styles = useStyles()

  return (
    <View style={styles.caution}>
      <Icon color={colors.header} size={16} />
      <Text variant="secondaryStrong" color="header" maxScale={1.3} style={styles.fill}>
        {message}
      </Text>
    </View>
  )
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.header,
      borderColor: `${colors.onHeaderSecondary}22`,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      overflow: 'hidden'
    },
    speciesRow: {
      alignItems: 'center',
      borderBottomColor: `${colors.onHeaderSecondary}33`,
      borderBottomWidth: 1,
      flexDirection: 'row',
      gap: SPACING.sm,
      minHeight: MIN_TARGET_SIZE,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xs
    },
    pressed: { opacity: PRESSED_OPACITY },
    fill: { flex: 1 },
    cautions: { backgroundColor: colors.tape, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
    caution: { alignItems: 'center', flexDirection: 'row', gap: 6 }
  })
)
