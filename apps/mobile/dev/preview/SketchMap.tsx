import { Pressable, StyleSheet } from 'react-native'
import Svg, { Circle, Path, Rect } from 'react-native-svg'

import type { PinMapProps } from '@/lib/services'
import { colors } from '@/theme'

/** Stands in for the native map with an invented street plan. A press drops the pin at the map's centre. */
export default function SketchMap({ pin, center, onPinChange }: PinMapProps) {
  return (
    <Pressable style={StyleSheet.absoluteFill} disabled={!onPinChange} onPress={() => onPinChange?.(center)}>
      <Svg width="100%" height="100%" viewBox="0 0 360 220" preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={220} fill="#EFEBE2" />
        <Path d="M300 0C270 70 330 130 280 220H360V0Z" fill="#BFDCEB" />
        <Rect x={58} y={128} width={74} height={52} rx={8} fill="#D3E5C8" />
        <Path
          d="M0 50L280 30M0 120L292 104M0 196L284 180M44 0L56 220M136 0L150 220M226 0L240 220"
          stroke="#FFF"
          strokeWidth={8}
        />
        {pin && (
          <Path d="M180 112C168 96 165 91 165 84A15 15 0 0 1 195 84C195 91 192 96 180 112Z" fill={colors.primary} />
        )}
        {pin && <Circle cx={180} cy={84} r={5} fill={colors.gold} />}
      </Svg>
    </Pressable>
  )
}
