import { Children, Fragment } from 'react'
import { StyleSheet, View } from 'react-native'
import { radii, useStyles } from '../../theme/index.js'

export function Divider () {
  const styles = useStyles(createStyles)
  return <View style={styles.divider} />
}

function insertDividers (children) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ))
}

/** One row of a card in a virtualized list, where no single view can wrap all rows. */
export function CardSegment ({ isFirst, isLast, style, ...viewProps }) {
  const styles = useStyles(createStyles)
  return <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]} {...viewProps} />
}

export function Card ({ hasDividers, children, ...viewProps }) {
  return (
    <CardSegment isFirst isLast {...viewProps}>
      {hasDividers ? insertDividers(children) : children}
    </CardSegment>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.border },
  segment: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card }
})
