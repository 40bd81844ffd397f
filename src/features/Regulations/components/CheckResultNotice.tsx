import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ComponentProps, ReactElement } from 'react'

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

function describeResult({ result, outdatedIds }: CheckResultNoticeProps): ComponentProps<typeof Notice> {
  if (result !== 'accepted') return { tone: 'error', icon: TriangleAlert, message: FAILURE_MESSAGES[result] }
  if (outdatedIds.length === 0) return { tone: 'success', icon: CircleCheck, message: 'No updates are waiting.' }
  return { tone: 'warning', icon: CircleArrowDown, message: `New edition for ${joinNames(outdatedIds)}.` }
}

export function CheckResultNotice(props: CheckResultNoticeProps): ReactElement {
  return <Notice isAnnounced {...describeResult(props)} />
}
