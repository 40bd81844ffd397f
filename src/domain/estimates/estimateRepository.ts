import type { CatchEstimate } from './catchEstimate'

export type EstimateRepository = {
  countEstimates: () => Promise<number>
  /** Newest first. */
  listEstimates: (page: { offset: number; limit: number }) => Promise<CatchEstimate[]>
  findEstimate: (id: string) => Promise<CatchEstimate | undefined>
  insertEstimate: (estimate: CatchEstimate) => Promise<void>
  updateEstimate: (estimate: CatchEstimate) => Promise<void>
  deleteEstimate: (id: string) => Promise<void>
}
