import { useState, type ReactElement } from 'react'

import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useEstimates } from '@/contexts/estimates'
import { useSettings } from '@/contexts/settings'
import type { CatchEstimate } from '@/domain/estimates/catchEstimate'
import { formatWeight } from '@/domain/weight/formatWeight'

import { formatEstimateDate } from './formatEstimateDate'

type DeleteEstimateDialogProps = { estimate: CatchEstimate; onDeleted: () => void; onCancel: () => void }

export function DeleteEstimateDialog({ estimate, onDeleted, onCancel }: DeleteEstimateDialogProps): ReactElement {
  const { units } = useSettings()
  const { deleteEstimate } = useEstimates()
  const [hasFailed, setHasFailed] = useState(false)
  const summary = `${estimate.speciesName}, ${formatWeight(estimate.weightLb, units)}, from ${formatEstimateDate(estimate)}`

  return (
    <ConfirmDialog
      title={hasFailed ? 'It wasn’t deleted' : 'Delete this estimate?'}
      message={hasFailed ? `${summary} is still on this phone.` : `${summary}. This can’t be undone.`}
      confirmLabel={hasFailed ? 'Try again' : 'Delete'}
      onConfirm={() => deleteEstimate(estimate.id).then(onDeleted, () => setHasFailed(true))}
      onCancel={onCancel}
    />
  )
}
