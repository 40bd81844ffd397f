import type { ComponentProps, ReactElement } from 'react'

import { Text } from '@/components/Text'

import { COMPACT_REFERENCE_NOTICE, REFERENCE_NOTICE } from '../documentText'
import { useIsCompactLayout } from '../hooks/useIsCompactLayout'

export function ReferenceNotice(props: Pick<ComponentProps<typeof Text>, 'maxScale' | 'style'>): ReactElement {
  const isCompact = useIsCompactLayout()

  return (
    <Text variant="secondary" color="textSecondary" {...props}>
      {isCompact ? COMPACT_REFERENCE_NOTICE : REFERENCE_NOTICE}
    </Text>
  )
}
