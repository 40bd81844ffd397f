import Hand from 'lucide-react-native/icons/hand'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Notice } from '@/components/Notice'
import { NumberBadge } from '@/components/NumberBadge'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import type { Species } from '@/domain/species/species'

import { LookAlikes } from './LookAlikes'

const HAZARD_ICONS = { handling: Hand, eating: TriangleAlert }

/** The written sections, in the order of need with a fish in hand. */
export function SpeciesAccount({ species }: { species: Species }): ReactElement {
  return (
    <View style={styles.sections}>
      <Section title="Identifying marks">
        {species.markPoints.map(({ text }, index) => (
          <View key={text} style={styles.mark}>
            <NumberBadge number={index + 1} />
            <Text style={styles.markText}>{text}</Text>
          </View>
        ))}
      </Section>
      {species.hazards.length > 0 && (
        <Section title="Take care">
          {species.hazards.map(({ kind, text }) => (
            <Notice key={text} tone="warning" icon={HAZARD_ICONS[kind]} message={text} />
          ))}
        </Section>
      )}
      <LookAlikes species={species} />
      <Section title="About">
        <Text>{species.description}</Text>
      </Section>
      <Section title="Habitat">
        <Text>{species.habitat}</Text>
      </Section>
      <Section title={species.protection === 'everywhere' ? 'Not for keeping' : 'On the table'}>
        {species.protection === 'someWaters' && (
          <Notice
            tone="info"
            icon={Info}
            message="Some Gulf waters don’t allow keeping it. Check the rule for where you fish."
          />
        )}
        <Text>{species.foodNotes}</Text>
      </Section>
    </View>
  )
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.xl, marginTop: SPACING.sm },
  mark: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  markText: { flex: 1 }
})
