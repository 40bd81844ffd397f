import { execFileSync } from 'node:child_process'

import { formatBytes, joinNames } from '../documentText'

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [412_000, '412 KB'],
  [999_001, '1.0 MB'],
  [5_010_000, '5.1 MB']
])('formats %i bytes as %s', (byteCount, expectedText) => expect(formatBytes(byteCount)).toBe(expectedText))

it('joins three names with a comma and an "and"', () =>
  expect(joinNames(['FL', 'AL', 'FED'])).toBe('Florida, Alabama and Federal'))

// A process reads its time zone once, and Jest's sandbox cannot change it.
it.each(['America/Chicago', 'Pacific/Kiritimati'])('shows an edition date as the same day in %s', timeZone => {
  const script = `require('./src/features/Regulations/documentText').formatDate('2026-09-01')`
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8'
  })

  expect(output.trim()).toBe('Sep 1, 2026')
})
