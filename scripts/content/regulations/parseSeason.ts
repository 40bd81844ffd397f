export const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec']

const MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]

/** `start` and `end` are in months from January 1: 0 to 12. */
export type SeasonSpan = { start: number; end: number }

export type Season = { areSpansOpen: boolean; spans: SeasonSpan[] }

/**
 * Parses a season that is nothing but yearly dates, such as "Closed Dec 1–end of Feb and May 1–Aug 31".
 * Any other text gives undefined, so that a calendar never says more than the text.
 */
export function parseSeason(text: string): Season | undefined {
  const [, status, rangeList] = /^(Open|Closed) (.+)$/.exec(text) ?? []
  const ranges = rangeList?.split(' and ').map(parseRange)
  if (!ranges?.every(range => range !== undefined)) return undefined

  const spans = ranges.flatMap(({ start, end }) =>
    start < end
      ? [{ start, end }]
      : [
          { start, end: MONTH_NAMES.length },
          { start: 0, end }
        ]
  )
  return { areSpansOpen: status === 'Open', spans }
}

function parseRange(text: string): SeasonSpan | undefined {
  const match = /^(\w{3}) (\d+)–(?:(\w{3}) )?(\d+)$/.exec(text.replace('end of Feb', 'Feb 29'))
  if (!match) return undefined

  const [, startMonth = '', startDay, endMonth = startMonth, endDay] = match
  const start = getYearPosition(startMonth, Number(startDay) - 1)
  const end = getYearPosition(endMonth, Number(endDay))
  return start === undefined || end === undefined ? undefined : { start, end }
}

function getYearPosition(monthName: string, elapsedDays: number): number | undefined {
  const monthIndex = MONTH_NAMES.indexOf(monthName)
  const monthLength = MONTH_LENGTHS[monthIndex]
  return monthLength && elapsedDays <= monthLength ? monthIndex + elapsedDays / monthLength : undefined
}
