import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '@/components/Button'
import { MessageView } from '@/components/MessageView'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/ScreenHeader'
import { Text } from '@/components/Text'
import { SPACING } from '@/constants/theme'
import { useServices } from '@/contexts/services'
import type { Knot } from '@/domain/knots/knot'

import { KnotLegend } from './components/KnotLegend'
import { KnotStepCard } from './components/KnotStepCard'
import { LineTypeBadges } from './components/LineTypeBadges'
import { getKnots } from './knotContent'

export function KnotDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const knot = getKnots().find(candidate => candidate.id === id)

  return <Screen>{knot ? <KnotInstructions knot={knot} /> : <UnknownKnot />}</Screen>
}

function KnotInstructions({ knot }: { knot: Knot }): ReactElement {
  const insets = useSafeAreaInsets()
  const { keepAwake } = useServices()

  // Both hands are on the line, so nothing touches the screen to keep it on.
  useFocusEffect(keepAwake.acquireLock)

  return (
    <>
      <StackHeader
        title={knot.name}
        subtitle={knot.otherNames.length > 0 ? `Also called ${knot.otherNames.join(' or ')}` : undefined}
      />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
        <Text>{knot.use}</Text>
        <LineTypeBadges knot={knot} />
        <Notice tone="info" icon={Lightbulb} message={knot.tip} />
        <KnotLegend legend={knot.legend} />
        {knot.steps.map((step, index) => (
          <KnotStepCard key={step.imageUrl} step={step} stepNumber={index + 1} stepCount={knot.steps.length} />
        ))}
      </ScrollView>
    </>
  )
}

function UnknownKnot(): ReactElement {
  const router = useRouter()

  return (
    <>
      <StackHeader title="Knots" />
      <MessageView icon={SearchX} title="Knot not found" message="That knot isn’t in this guide.">
        <Button label="See all knots" onPress={() => router.dismissTo('/knots')} />
      </MessageView>
    </>
  )
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, paddingHorizontal: SPACING.lg } })
