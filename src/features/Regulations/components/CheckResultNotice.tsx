import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import type { CheckResult } from '@/domain/documents/createUpdateChecker'
import type { JurisdictionId } from '@/domain/documents/jurisdictions'

import { joinNames } from '../documentText'

const FAILURE_MESSAGES: Record<Exclude<CheckResult, 'accepted'>, string> = {
  unreachable: 'Couldn’t check for updates. Try again when you have a good signal.',
  rejected: 'The list of updates couldn’t be used, so nothing changed. Try again later.',
  unsaved: 'The list of updates couldn’t be saved. Free up some space and try again.'
}

type CheckResultNoticeProps = { result: CheckResult; outdatedIds: JurisdictionId[] }

export function CheckResultNotice({ result, outdatedIds }: CheckResultNoticeProps): ReactElement {
  if (result !== 'accepted') return <Notice tone="error" icon={TriangleAlert} message={FAILURE_MESSAGES[result]} />
  if (outdatedIds.length === 0) return <Notice tone="success" icon={CircleCheck} message="Everything is up to date." />
  return <Notice tone="warning" icon={CircleArrowDown} message={`New edition for ${joinNames(outdatedIds)}.`} />
}
