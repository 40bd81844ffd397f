import { Mutex } from 'async-mutex'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { createEstimate, type CatchEstimate, type EstimateServices, type Weighing } from './catchEstimate'
import type { EstimateRepository } from './estimateRepository'

// Several screens of rows. Reading a page takes the same time however many estimates are stored.
const PAGE_SIZE = 50

export type EstimateState = {
  /** The pages read so far, newest first. */
  estimates: CatchEstimate[]
  /** Null until the first page is read. */
  totalCount: number | null
  hasLoadFailed: boolean
  /** Does nothing once the first page is read. Like `loadNextPage`, it sets `hasLoadFailed` and never rejects. */
  loadFirstPage: () => Promise<void>
  loadNextPage: () => Promise<void>
  findEstimate: EstimateRepository['findEstimate']
  /** The three writes reject when the database does, and leave the state unchanged. */
  saveEstimate: (weighing: Weighing) => Promise<void>
  updateEstimate: (estimate: CatchEstimate) => Promise<void>
  deleteEstimate: (id: string) => Promise<void>
}

export function createEstimateStore(
  services: EstimateServices,
  repository: EstimateRepository
): StoreApi<EstimateState> {
  // A write between a page's query and its state update would shift the next offset.
  const mutex = new Mutex()

  return createStore<EstimateState>((setState, getState) => {
    async function appendPage(): Promise<void> {
      const { estimates, totalCount } = getState()
      if (estimates.length === totalCount) return
      try {
        const page = await repository.listEstimates({ offset: estimates.length, limit: PAGE_SIZE })
        setState({
          estimates: estimates.concat(page),
          totalCount: await repository.countEstimates(),
          hasLoadFailed: false
        })
      } catch {
        setState({ hasLoadFailed: true })
      }
    }

    function runWrite(
      write: () => Promise<void>,
      updateList: (list: CatchEstimate[]) => CatchEstimate[]
    ): Promise<void> {
      return mutex.runExclusive(async () => {
        await write()
        const { estimates, totalCount } = getState()
        if (totalCount === null) return
        const updatedList = updateList(estimates)
        setState({ estimates: updatedList, totalCount: totalCount + updatedList.length - estimates.length })
      })
    }

    return {
      estimates: [],
      totalCount: null,
      hasLoadFailed: false,
      loadFirstPage: () =>
        mutex.runExclusive(async () => {
          if (getState().totalCount === null) await appendPage()
        }),
      loadNextPage: () => mutex.runExclusive(appendPage),
      findEstimate: repository.findEstimate,
      saveEstimate: async weighing => {
        const estimate = createEstimate(services, weighing)
        await runWrite(
          () => repository.insertEstimate(estimate),
          list => [estimate].concat(list)
        )
      },
      updateEstimate: estimate =>
        runWrite(
          () => repository.updateEstimate(estimate),
          list => list.map(other => (other.id === estimate.id ? estimate : other))
        ),
      deleteEstimate: id =>
        runWrite(
          () => repository.deleteEstimate(id),
          list => list.filter(other => other.id !== id)
        )
    }
  })
}
