import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'

import { Button } from '@/components/Button'
import { MessageView } from '@/components/MessageView'

import { CardMessage } from './CardMessage'

const HINTS = {
  places: 'Try a nearby town, a county or a bay, such as “Galveston” or “Mobile Bay”.',
  spots: 'Try part of a name or a note, or a nearby town.'
}

type EmptySearchProps = { layout: 'map' | 'list'; pluralNoun: keyof typeof HINTS; onClear: () => void }

export function EmptySearch({ layout, pluralNoun, onClear }: EmptySearchProps): ReactElement {
  const Message = layout === 'map' ? CardMessage : MessageView

  return (
    <Message icon={SearchX} title={`No ${pluralNoun} match`} message={HINTS[pluralNoun]}>
      <Button label={`Browse ${pluralNoun}`} onPress={onClear} />
    </Message>
  )
}
