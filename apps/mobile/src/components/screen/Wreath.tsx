import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { G, Path } from 'react-native-svg'

import { colors } from '@/theme'

const SIZE = 132
// The origin is the wreath's center. The stem has a radius of 50, and each leaf starts on its lowest point.
const STEM_PATH = 'M10 54 Q4 50 -7 49.5 A50 50 0 0 1 -35.4 -35.4'
const OUTER_LEAF_PATH = 'M0 50 Q-4 61 -17 60 Q-11 50 0 50'
const INNER_LEAF_PATH = 'M-4 50 Q-7 41 -17 39 Q-15 49 -4 50'
const TIP_LEAF_PATH = 'M-35.4 -35.4 Q-34 -46 -22 -48 Q-24 -37 -35.4 -35.4'
const LEAF_ANGLES = [12, 33, 54, 75, 96, 117]

/** Two gold olive branches around `children`, which are at most 76 points wide. */
export default function Wreath({ children }: PropsWithChildren) {
  return (
    <View aria-hidden style={styles.wreath}>
      <Svg viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`} width={SIZE} height={SIZE} style={styles.branches}>
        {[1, -1].map((direction) => (
          <G key={direction} transform={`scale(${direction} 1)`} fill={colors.gold}>
            <Path d={STEM_PATH} fill="none" stroke={colors.gold} strokeLinecap="round" />
            <Path d={TIP_LEAF_PATH} />
            {LEAF_ANGLES.map((angle) => (
              <G key={angle} transform={`rotate(${angle})`}>
                <Path d={OUTER_LEAF_PATH} />
                <Path d={INNER_LEAF_PATH} fillOpacity={0.5} />
              </G>
            ))}
          </G>
        ))}
      </Svg>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  wreath: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  branches: { position: 'absolute' },
})
