import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Backdrop } from '@/components/Backdrop'
import { PressableCard } from '@/components/Card'
import { Section } from '@/components/Section'
import { SpeciesImage } from '@/components/SpeciesImage'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { useSpecies } from '@/contexts/bundledContent'
import type { Species } from '@/domain/species/species'

export function LookAlikes({ species }: { species: Species }): ReactElement | null {
  const router = useRouter()
  const allSpecies = useSpecies()
  const lookAlikes = species.lookAlikes.flatMap(({ speciesId, difference }) => {
    const other = allSpecies.find(({ id }) => id === speciesId)

    return other ? [{ other, difference }] : []
  })

  if (lookAlikes.length === 0) return null

  return (
    <Section title="Look-alikes">
      {lookAlikes.map(({ other, difference }) => (
        <PressableCard
          key={other.id}
          accessibilityLabel={`${other.commonName}. ${difference}`}
          onPress={() => router.push(`/species/${other.id}`)}
        >
          <View>
            <Backdrop />
            <View style={styles.pair}>
              {[species, other].map(fish => (
                <View key={fish.id} style={styles.fish}>
                  <SpeciesImage isThumbnail species={fish} style={styles.drawing} />
                  <Text
                    variant="secondaryStrong"
                    color={fish === other ? 'info' : 'text'}
                    maxScale={1.4}
                    style={styles.name}
                  >
                    {fish.commonName}
                    {fish === other && '\u00A0›'}
                  </Text>
                </View>
              ))}
            </View>
          </View>
          <Text style={styles.difference}>{difference}</Text>
        </PressableCard>
      ))}
    </Section>
  )
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: SPACING.xs, padding: SPACING.sm },
  fish: { flex: 1 },
  drawing: { width: '100%' },
  name: { textAlign: 'center' },
  difference: { padding: SPACING.md }
})
