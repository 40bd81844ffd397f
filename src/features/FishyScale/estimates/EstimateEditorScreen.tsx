import { useLocalSearchParams, useRouter } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useEffect, useState, type ReactElement } from 'react'

import { Button } from '@/components/Button'
import { LoadingView } from '@/components/LoadingView'
import { MessageView } from '@/components/MessageView'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/ScreenHeader'
import { useEstimates } from '@/contexts/estimates'
import type { CatchEstimate } from '@/domain/estimates/catchEstimate'

import { EstimateForm } from './EstimateForm'

const PROBLEMS = {
  missing: { title: 'This estimate is gone', message: 'It is no longer on this phone.' },
  failed: { title: 'This estimate won’t open', message: 'Nothing has been deleted. Go back and try again.' }
}

type EstimateLookup = CatchEstimate | 'loading' | keyof typeof PROBLEMS

function useEstimateLookup(id: string): EstimateLookup {
  const { findEstimate } = useEstimates()
  const [lookup, setLookup] = useState<EstimateLookup>('loading')

  useEffect(() => {
    findEstimate(id).then(
      estimate => setLookup(estimate ?? 'missing'),
      () => setLookup('failed')
    )
  }, [findEstimate, id])

  return lookup
}

export function EstimateEditorScreen(): ReactElement {
  const router = useRouter()
  const lookup = useEstimateLookup(useLocalSearchParams<{ id: string }>().id)

  if (typeof lookup === 'object') return <EstimateForm key={lookup.id} estimate={lookup} />

  return (
    <Screen>
      <StackHeader title="Edit estimate" />
      {lookup === 'loading' ? (
        <LoadingView message="Opening the estimate" />
      ) : (
        <MessageView icon={CircleAlert} {...PROBLEMS[lookup]}>
          <Button label="See my estimates" onPress={() => router.dismissTo('/estimates')} />
        </MessageView>
      )}
    </Screen>
  )
}
