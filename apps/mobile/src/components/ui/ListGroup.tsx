import { Children, type PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors } from '@/theme'

import Card from './Card'

/** A card of a few rows with dividers. A long list uses ListScreen with ListRowFrame instead. */
export default function ListGroup({ children }: PropsWithChildren) {
  return (
    <Card isFlush>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divided}>{child}</View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
})
