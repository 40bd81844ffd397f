import { zodResolver } from '@hookform/resolvers/zod'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Trash from 'lucide-react-native/icons/trash-2'
import { useRef, useState, type ReactElement } from 'react'
import { useController, useForm } from 'react-hook-form'
import { StyleSheet, type TextInput } from 'react-native'
import { GestureHandlerRootView, ScrollView } from 'react-native-gesture-handler'
import { z } from 'zod'
import { useStore } from 'zustand'

import { BottomBar } from '@/components/BottomBar'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/ScreenHeader'
import { TextField } from '@/components/TextField'
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard'
import { SPACING } from '@/constants/theme'
import { useSpecies } from '@/contexts/bundledContent'
import { useEstimates } from '@/contexts/estimates'
import { useServices } from '@/contexts/services'
import {
  getEstimateSpecies,
  getWeightLb,
  isSameWeighing,
  MAX_NOTE_LENGTH,
  noteSchema,
  reviseEstimate,
  type CatchEstimate
} from '@/domain/estimates/catchEstimate'
import { areMeasurementsValid } from '@/domain/weight/measurements'

import { WeighingCard } from '../card/WeighingCard'
import { MeasurementDials } from '../dial/MeasurementDials'
import { useIsCompactLayout } from '../layoutHooks'
import { useWeighingStore } from '../weighingStore'
import { DeleteEstimateDialog } from './DeleteEstimateDialog'
import { formatEstimateDate } from './formatEstimateDate'

// A longer note scrolls inside its field, which therefore always fits above the keyboard.
const NOTE_LINE_COUNT = 4

const resolver = zodResolver(z.object({ note: noteSchema }))

export function EstimateForm({ estimate }: { estimate: CatchEstimate }): ReactElement {
  const { haptics } = useServices()
  const { updateEstimate } = useEstimates()
  const isCompact = useIsCompactLayout()
  const scrollRef = useRef<ScrollView>(null)
  const noteRef = useRef<TextInput>(null)
  const weighingStore = useWeighingStore({
    species: getEstimateSpecies(estimate, useSpecies()),
    lengthIn: estimate.lengthIn,
    girthIn: estimate.girthIn
  })
  const { control, handleSubmit } = useForm({ resolver, mode: 'onChange', defaultValues: { note: estimate.note } })
  const { field: noteField, fieldState: noteState } = useController({ control, name: 'note' })
  const [status, setStatus] = useState<'editing' | 'saveFailed' | 'confirmingDelete' | 'finished'>('editing')
  const isWeighingChanged = useStore(weighingStore, weighing => !isSameWeighing(estimate, weighing))
  const isValid = useStore(weighingStore, areMeasurementsValid)

  async function saveChanges({ note }: { note: string }): Promise<void> {
    try {
      await updateEstimate(reviseEstimate(estimate, weighingStore.getState(), note))
      haptics.playSuccess()
      setStatus('finished')
    } catch {
      setStatus('saveFailed')
    }
  }

  // The note is the last field, so the end of the content is what the keyboard or an error message would hide.
  function revealFocusedNote(): void {
    if (noteRef.current?.isFocused()) scrollRef.current?.scrollToEnd()
  }

  return (
    // On Android a modal screen may lie outside the app's gesture root.
    <GestureHandlerRootView>
      <Screen>
        <StackHeader
          title="Edit estimate"
          subtitle={formatEstimateDate(estimate)}
          accessory={<IconButton icon={Trash} label="Delete estimate" onPress={() => setStatus('confirmingDelete')} />}
        />
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          onLayout={revealFocusedNote}
          onContentSizeChange={revealFocusedNote}
          contentContainerStyle={styles.content}
        >
          <WeighingCard
            weighingStore={weighingStore}
            selectWeightLb={weighing =>
              isSameWeighing(estimate, weighing) ? estimate.weightLb : getWeightLb(weighing)
            }
            hasDiagram={!isCompact}
            style={!isCompact && styles.cardWithDiagram}
          />
          <MeasurementDials weighingStore={weighingStore} visibleRowCount={3} />
          <TextField
            ref={noteRef}
            label="Note"
            placeholder="Where, on what bait, with whom"
            multiline
            numberOfLines={NOTE_LINE_COUNT}
            value={noteField.value}
            hint={`${noteField.value.trim().length} / ${MAX_NOTE_LENGTH}`}
            error={noteState.error?.message}
            onChangeText={noteField.onChange}
          />
        </ScrollView>
        <BottomBar>
          {status === 'saveFailed' && (
            <Notice
              tone="error"
              icon={CircleAlert}
              message="Not saved. Your changes are still here. Free some space and try again."
            />
          )}
          <Button
            label="Save changes"
            isDisabled={!isValid}
            onPress={() => handleSubmit(saveChanges, () => scrollRef.current?.scrollToEnd())()}
          />
        </BottomBar>
        {status === 'confirmingDelete' && (
          <DeleteEstimateDialog
            estimate={estimate}
            onDeleted={() => setStatus('finished')}
            onCancel={() => setStatus('editing')}
          />
        )}
        <UnsavedChangesGuard
          hasUnsavedChanges={isWeighingChanged || noteState.isDirty}
          isFinished={status === 'finished'}
        />
      </Screen>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  cardWithDiagram: { minHeight: 244 }
})
