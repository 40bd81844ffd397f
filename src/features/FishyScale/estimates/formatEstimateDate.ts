import dayjs from 'dayjs'

import type { CatchEstimate } from '@/domain/estimates/catchEstimate'

export function formatEstimateDate({ createdAt }: CatchEstimate): string {
  return dayjs(createdAt).format('MMM D, YYYY, h:mm\u00a0A')
}
