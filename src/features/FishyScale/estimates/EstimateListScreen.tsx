import { useRouter } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Scale from 'lucide-react-native/icons/scale'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '@/components/Button'
import { LoadingView } from '@/components/LoadingView'
import { MessageView } from '@/components/MessageView'
import { Notice } from '@/components/Notice'
import { WindowedList } from '@/components/WindowedList'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/ScreenHeader'
import { SPACING } from '@/constants/theme'
import { useEstimates } from '@/contexts/estimates'
import type { CatchEstimate } from '@/domain/estimates/catchEstimate'

import { DeleteEstimateDialog } from './DeleteEstimateDialog'
import { EstimateCard } from './EstimateCard'

export function EstimateListScreen(): ReactElement {
  const { totalCount } = useEstimates()

  return (
    <Screen>
      <StackHeader title="My estimates" subtitle={totalCount ? `${totalCount} saved on this phone` : undefined} />
      <EstimateList />
    </Screen>
  )
}

function EstimateList(): ReactElement {
  const router = useRouter()
  const insets = useSafeAreaInsets()
  const { estimates, totalCount, hasLoadFailed, loadFirstPage, loadNextPage } = useEstimates()
  const [estimateToDelete, setEstimateToDelete] = useState<CatchEstimate | null>(null)
  const closeDialog = (): void => setEstimateToDelete(null)
  const openEditor = ({ id }: CatchEstimate): void => router.navigate({ pathname: '/estimates/[id]', params: { id } })

  if (totalCount === null) {
    return hasLoadFailed ? (
      <MessageView icon={CircleAlert} title="Your estimates won’t open" message="Nothing has been deleted.">
        <Button label="Try again" onPress={loadFirstPage} />
      </MessageView>
    ) : (
      <LoadingView message="Opening your estimates" />
    )
  }

  if (totalCount === 0) {
    return (
      <MessageView icon={Scale} title="No estimates yet" message="Dial in a catch and save it to keep it here.">
        <Button label="Weigh a fish" onPress={() => router.dismissTo('/fishy-scale')} />
      </MessageView>
    )
  }

  return (
    <>
      <WindowedList
        data={estimates}
        keyExtractor={estimate => estimate.id}
        renderItem={({ item }) => <EstimateCard estimate={item} onEdit={openEditor} onDelete={setEstimateToDelete} />}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        ListFooterComponent={
          hasLoadFailed ? (
            <Notice
              tone="error"
              icon={CircleAlert}
              message="Older estimates didn’t open."
              action={<Button label="Try again" variant="link" onPress={loadNextPage} />}
              style={styles.notice}
            />
          ) : null
        }
        contentContainerStyle={{ paddingBottom: insets.bottom, paddingTop: SPACING.sm }}
      />
      {estimateToDelete && (
        <DeleteEstimateDialog estimate={estimateToDelete} onDeleted={closeDialog} onCancel={closeDialog} />
      )}
    </>
  )
}

const styles = StyleSheet.create({ notice: { marginBottom: SPACING.md, marginHorizontal: SPACING.lg } })
