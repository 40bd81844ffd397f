import dayjs from 'dayjs'

const OUNCES_PER_POUND = 16

/** Pounds and ounces where the source gave those, which shows as sixteenths or as more than two decimals. */
export function formatRecordWeight(weightLb: number): string {
  const ounces = (weightLb % 1) * OUNCES_PER_POUND
  const isDecimal = !Number.isInteger(ounces) && Number(weightLb.toFixed(2)) === weightLb
  if (ounces === 0 || isDecimal) return `${weightLb.toLocaleString('en-US')} lb`
  return `${Math.floor(weightLb).toLocaleString('en-US')} lb ${Number(ounces.toFixed(1))} oz`
}

/** Formats `YYYY`, `YYYY-MM` or `YYYY-MM-DD` to the month at most. */
export function formatSourceDate(sourceDate: string | undefined): string {
  if (!sourceDate) return 'undated'
  return sourceDate.includes('-') ? dayjs(sourceDate).format('MMM YYYY') : sourceDate
}
