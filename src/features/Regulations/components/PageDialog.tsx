import { useState, type ReactElement } from 'react'

import { EntryDialog } from '@/components/EntryDialog'
import { parsePageNumber } from '@/domain/documents/pageNumbers'

type PageDialogProps = { pageCount: number; onSubmit: (pageNumber: number) => void; onDismiss: () => void }

export function PageDialog({ pageCount, onSubmit, onDismiss }: PageDialogProps): ReactElement {
  const [text, setText] = useState('')
  const [isInvalid, setIsInvalid] = useState(false)

  function submitPage(): void {
    const pageNumber = parsePageNumber(text)
    if (pageNumber !== null && pageNumber <= pageCount) onSubmit(pageNumber)
    else setIsInvalid(true)
  }

  return (
    <EntryDialog
      title="Go to page"
      submitLabel="Go"
      label="Page number"
      inputMode="numeric"
      value={text}
      hint={`1 to ${pageCount}`}
      error={isInvalid ? `Enter a page from 1 to ${pageCount}.` : undefined}
      onChangeText={nextText => {
        setText(nextText)
        setIsInvalid(false)
      }}
      onSubmit={submitPage}
      onCancel={onDismiss}
    />
  )
}
