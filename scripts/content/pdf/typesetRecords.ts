import type { CatalogEntry } from '../catalog'
import { formatRecordWeight, formatSourceDate } from '../regulations/describeRecord'
import type { GeneralRules } from '../regulations/generalRules'
import type { RecordRow } from '../regulations/records'
import type { Canvas } from './Canvas'
import { createIllustration, createWarning, createWebLink } from './components'
import { createCoverHeader } from './cover'
import { COVER_ANCHOR, createCanvas, drawDocument } from './drawDocument'
import { centerVertically, createFigure, createRow, createStack, createText, type Element } from './layout'
import { COLORS, GAP, TEXT } from './style'

const PICTURE_WIDTH = 104

type RecordsInput = { entry: CatalogEntry; general: GeneralRules; records: RecordRow[]; illustrationDirectory: string }

export async function typesetRecords(input: RecordsInput): Promise<{ bytes: Uint8Array }> {
  const { entry, general, records, illustrationDirectory } = input
  const canvas = createCanvas(entry, illustrationDirectory)
  const elements = [
    createCoverHeader(canvas, entry, entry.title),
    createText(canvas, general.records.introduction, TEXT.body),
    createWarning(canvas, 'This list is incomplete', 'Its records are second-hand and may have been beaten.'),
    createWebLink(canvas, general.records.linkLabel, entry.sourceUrl),
    ...records.map(record => createRecordEntry(canvas, record))
  ]

  return { bytes: await drawDocument(canvas, entry, [{ title: entry.title, anchor: COVER_ANCHOR, elements }]) }
}

function createRecordEntry(canvas: Canvas, record: RecordRow): Element {
  const [species] = record.species_id
  const details = [
    record.year,
    record.location,
    record.length_in && `${record.length_in} in long`,
    record.girth_in && `${record.girth_in} in girth`
  ].filter(Boolean)
  const text = createStack([
    createText(canvas, record.name, TEXT.value),
    createText(canvas, formatRecordWeight(record.weight_lb), { font: 'display', size: 24, color: COLORS.accent })
  ])
  const picture =
    species && canvas.hasIllustration(species.id)
      ? createIllustration(canvas, species.id, PICTURE_WIDTH / 2)
      : createFigure(0)

  return createStack([
    createFigure(GAP, box => canvas.fillBox({ ...box, height: 0.75 }, COLORS.border)),
    createRow([{ element: text }, { element: centerVertically(picture), width: PICTURE_WIDTH }]),
    details.length > 0 && createText(canvas, details.join(' · '), { ...TEXT.secondary, color: COLORS.text }),
    record.note && createText(canvas, record.note, { ...TEXT.secondary, color: COLORS.warning }),
    createText(canvas, `Source: ${record.credit}, ${formatSourceDate(record.source_date)}`, TEXT.caption)
  ])
}
