import { useRouter } from 'expo-router'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import List from 'lucide-react-native/icons/list'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Button } from '@/components/Button'
import { useEstimates } from '@/contexts/estimates'
import type { LengthType } from '@/domain/species/species'

// A narrower window fits both links on one line only without their icons.
const MIN_WIDTH_FOR_ICONS = 375

export function CalculatorLinks({ lengthType }: { lengthType: LengthType }): ReactElement {
  const router = useRouter()
  const { totalCount } = useEstimates()
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS

  return (
    <View style={styles.links}>
      <Button
        label="How to measure"
        variant="link"
        icon={hasIcons ? CircleQuestionMark : undefined}
        onPress={() => router.navigate({ pathname: '/measurement', params: { sections: 'length,girth', lengthType } })}
      />
      <Button
        label={totalCount ? `My estimates (${totalCount})` : 'My estimates'}
        variant="link"
        icon={hasIcons ? List : undefined}
        onPress={() => router.navigate('/estimates')}
      />
    </View>
  )
}

const styles = StyleSheet.create({ links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' } })
