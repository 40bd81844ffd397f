import { zodResolver } from '@hookform/resolvers/zod'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Trash from 'lucide-react-native/icons/trash-2'
import { useRef, useState, type ReactElement } from 'react'
import { Controller, useForm, useFormState } from 'react-hook-form'
import { Keyboard, ScrollView, StyleSheet, View, type TextInput } from 'react-native'

import { BottomBar } from '@/components/BottomBar'
import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { IconButton } from '@/components/IconButton'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/ScreenHeader'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Text } from '@/components/Text'
import { TextField } from '@/components/TextField'
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard'
import { SPACING } from '@/constants/theme'
import { useServices } from '@/contexts/services'
import { useSpots } from '@/contexts/spots'
import {
  countCharacters,
  MAX_SPOT_NOTE_LENGTH,
  SPOT_TYPES,
  spotFormSchema,
  type SpotFields,
  type SpotFormValues
} from '@/domain/spots/spot'

import { SPOT_TYPE_LABELS } from '../destinations'
import { AXIS_NAMES, fillFromPair, PositionFields } from './PositionFields'
import { useFocusedFieldScroll } from './useFocusedFieldScroll'

const resolver = zodResolver(spotFormSchema)

const TYPE_OPTIONS = SPOT_TYPES.map(value => ({ value, label: SPOT_TYPE_LABELS[value] }))

const FAILURE_MESSAGES = {
  saveFailed: 'Not saved. What you typed is still here. Free some space and try again.',
  deleteFailed: 'This spot could not be deleted. Try again.'
}

type SpotFormProps = { spotId: string; initialValues: SpotFormValues; isExisting?: boolean }

export function SpotForm({ spotId, initialValues, isExisting = false }: SpotFormProps): ReactElement {
  const { haptics } = useServices()
  const { saveSpot, deleteSpot } = useSpots()
  const form = useForm({ resolver, defaultValues: initialValues })
  const { control } = form
  const { isDirty } = useFormState({ control })
  const [status, setStatus] = useState<'editing' | 'confirmingDelete' | 'finished' | keyof typeof FAILURE_MESSAGES>(
    'editing'
  )
  const scrollRef = useRef<ScrollView>(null)
  const noteRef = useRef<TextInput>(null)
  const contentRef = useRef<View>(null)
  const { focusHandlers, scrollToFocusedField } = useFocusedFieldScroll(scrollRef, contentRef)

  async function saveFields(fields: SpotFields): Promise<void> {
    try {
      await saveSpot(spotId, fields)
      haptics.playSuccess()
      Keyboard.dismiss()
      setStatus('finished')
    } catch {
      setStatus('saveFailed')
    }
  }

  function submitForm(): void {
    // Pressing Save does not blur the field in which a pair was just typed.
    for (const axis of AXIS_NAMES) fillFromPair(form, form.getValues(axis))
    void form.handleSubmit(saveFields, errors => {
      if (errors.name) scrollRef.current?.scrollTo({ y: 0 })
      else if (errors.lat || errors.lng) scrollToFocusedField()
      else scrollRef.current?.scrollToEnd()
    })()
  }

  function confirmDelete(): void {
    // Closing the dialog first keeps it from being confirmed twice.
    setStatus('editing')
    deleteSpot(spotId).then(
      () => setStatus('finished'),
      () => setStatus('deleteFailed')
    )
  }

  function revealFocusedField(): void {
    // The note is the last field, and grows at its end.
    if (noteRef.current?.isFocused()) scrollRef.current?.scrollToEnd()
    else scrollToFocusedField()
  }

  return (
    <Screen>
      <StackHeader
        title={isExisting ? 'Edit spot' : 'New spot'}
        subtitle="Stays on this phone"
        accessory={
          isExisting && <IconButton icon={Trash} label="Delete spot" onPress={() => setStatus('confirmingDelete')} />
        }
      />
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={revealFocusedField}
        onContentSizeChange={revealFocusedField}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <Controller
            control={control}
            name="name"
            render={({ field, fieldState }) => (
              <TextField
                ref={field.ref}
                label="Name"
                placeholder="What you call it"
                autoCapitalize="words"
                enterKeyHint="done"
                value={field.value}
                error={fieldState.error?.message}
                onChangeText={field.onChange}
              />
            )}
          />
          <View style={styles.field}>
            <Text variant="secondaryStrong">Type</Text>
            <Controller
              control={control}
              name="type"
              render={({ field }) => (
                <SegmentedControl label="Type" options={TYPE_OPTIONS} value={field.value} onChange={field.onChange} />
              )}
            />
          </View>
          <PositionFields
            form={form}
            focusHandlers={focusHandlers}
            shouldPrefill={initialValues.lat === '' && initialValues.lng === ''}
          />
          <Controller
            control={control}
            name="note"
            render={({ field, fieldState }) => (
              <TextField
                ref={noteRef}
                label="Note"
                placeholder="Depth, bottom, bait, best tide"
                multiline
                value={field.value}
                hint={`${countCharacters(field.value.trim())} / ${MAX_SPOT_NOTE_LENGTH}`}
                error={fieldState.error?.message}
                onChangeText={field.onChange}
              />
            )}
          />
        </View>
      </ScrollView>
      <BottomBar>
        {(status === 'saveFailed' || status === 'deleteFailed') && (
          <Notice tone="error" icon={CircleAlert} message={FAILURE_MESSAGES[status]} />
        )}
        <Button label="Save spot" onPress={submitForm} />
      </BottomBar>
      {status === 'confirmingDelete' && (
        <ConfirmDialog
          title="Delete this spot?"
          message={`“${initialValues.name}” and its note will be deleted from this phone.`}
          confirmLabel="Delete"
          onConfirm={confirmDelete}
          onCancel={() => setStatus('editing')}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={isDirty} isFinished={status === 'finished'} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
  field: { gap: 6 }
})
