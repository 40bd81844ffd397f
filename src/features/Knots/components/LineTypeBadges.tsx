import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { StatusBadge } from '@/components/StatusBadge'
import { SPACING } from '@/constants/theme'
import type { Knot } from '@/domain/knots/knot'

import { describeLineTypes, LINE_TYPE_LABELS } from '../knotContent'

/** Braid has its own tone, because most knots slip in it. */
export function LineTypeBadges({ knot }: { knot: Knot }): ReactElement {
  return (
    <View accessible role="group" aria-label={describeLineTypes(knot)} style={styles.badges}>
      {knot.lineTypes.map(lineType => (
        <StatusBadge
          key={lineType}
          tone={lineType === 'braid' ? 'success' : 'info'}
          label={LINE_TYPE_LABELS[lineType]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs } })
