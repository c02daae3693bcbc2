import { type DimensionValue, View } from 'react-native'

import { colors, radii } from '@/theme'

interface SkeletonProps {
  height: number
  width?: DimensionValue
  radius?: number
}

export default function Skeleton({ height, width = '100%', radius = radii.card }: SkeletonProps) {
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colors.muted }} />
}
