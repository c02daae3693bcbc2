import type { PropsWithChildren } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'

import type { Schema } from '@/lib/api/types'
import { type Frame, samplePose } from '@/lib/layoutScene'

interface AnimatedNodeProps {
  animation: Schema<'Animation'>
  elapsedMs: SharedValue<number>
  frame: Frame
}

/** Fills its parent and plays one node's keyframes on the UI thread. */
export default function AnimatedNode({ animation, elapsedMs, frame, children }: PropsWithChildren<AnimatedNodeProps>) {
  const { width, height } = frame
  const [originX, originY] = animation.origin
  const hasReveal = animation.keyframes[0].reveal !== null

  // A reveal slides a clipping view to the left, and its content back by as much.
  const outerStyle = useAnimatedStyle(() => {
    const pose = samplePose(animation, elapsedMs.get())
    return {
      opacity: pose.opacity,
      transform: [
        { translateX: (pose.x + pose.reveal - 1) * width },
        { translateY: pose.y * height },
        { rotate: `${pose.rotation}deg` },
        { scaleX: pose.scale_x },
        { scaleY: pose.scale_y },
      ],
    }
  })
  const innerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: hasReveal ? (1 - samplePose(animation, elapsedMs.get()).reveal) * width : 0 }],
  }))

  const transformOrigin = `${Math.round(originX * 100)}% ${Math.round(originY * 100)}%`
  return (
    <Animated.View style={[StyleSheet.absoluteFill, hasReveal && styles.clipped, { transformOrigin }, outerStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, innerStyle]}>{children}</Animated.View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } })
