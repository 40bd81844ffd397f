import { writeTemporaryFile } from '@test/content/temporaryFiles'
import { z } from 'zod'

import { readTable } from '../readTable'
import { readYaml } from '../readYaml'

describe('readTable', () => {
  const rowSchema = z.object({ name: z.string(), daily_bag: z.string().regex(/^\d+$/, 'expected a count') })
  const readCsv = text => readTable(writeTemporaryFile('bags.csv', text), rowSchema)

  test.each([
    ['a byte order mark', '\uFEFFname,daily_bag\nSnook,1\n'],
    ['CRLF line endings', 'name,daily_bag\r\nSnook,1\r\n'],
    ['CR line endings', 'name,daily_bag\rSnook,1\r'],
    ['empty rows', '\n,\nname,daily_bag\n\nSnook,1\n,\n'],
    ['a header in another case', 'NAME,Daily Bag\nSnook,1'],
    ['padded and quoted cells', 'name,daily_bag\n" Snook ", 1 \n'],
    ['reordered and extra columns', 'daily_bag,name,,\n1,Snook,,\n']
  ])('a table with %s gives the same rows', (_, text) => {
    expect(readCsv(text)).toEqual([{ name: 'Snook', daily_bag: '1' }])
  })

  test.each([
    ['a bad value', 'name,daily_bag\nSnook,1\n\nGag,two\n', 'bags.csv, row 4, column daily_bag: expected a count'],
    ['a missing column', 'name\nSnook\n', 'row 2, column daily_bag: the header has no such column'],
    ['a repeated column', 'name,daily_bag,Name\n', 'row 1, column name: the column appears twice'],
    ['an unquoted comma', 'name,daily_bag\nGag, black,2\n', 'row 2: expected 2 cells, found 3'],
    ['an unclosed quote', 'name,daily_bag\n"Gag,2\n', 'bags.csv: not valid comma-separated text: Quote'],
    ['an empty file', '', 'bags.csv: the file has no header row'],
    ['another encoding', Buffer.from('name,daily_bag\nCobia\x92s,1\n', 'latin1'), 'row 2, column name: not UTF-8']
  ])('the error for %s names its position', (_, text, message) => {
    expect(() => readCsv(text)).toThrow(message)
  })
})

describe('readYaml', () => {
  const schema = z.object({ items: z.array(z.object({ count: z.number() })) })

  test.each([
    ['a bad value', 'items:\n  - count: 1\n  - count: two\n', 'list.yaml, line 3, key items.1.count'],
    ['a missing key', 'items:\n  - count: 1\n  - name: Gag\n', 'list.yaml, line 3, key items.1.count'],
    ['bad syntax', 'items: [\n', /list\.yaml: .* at line 2/]
  ])('the error for %s names its line', (_, text, message) => {
    expect(() => readYaml(writeTemporaryFile('list.yaml', text), schema)).toThrow(message)
  })
})
