import type { ReactNode } from 'react'
import { RefreshControl, StyleSheet } from 'react-native'
import Animated, { FadeIn, useAnimatedRef } from 'react-native-reanimated'

import { usePullToRefresh } from '@/hooks/useScreenQuery'
import { animations, colors, spacing } from '@/theme'

import QueryContent, { type QueryContentProps } from './QueryContent'
import ScreenFrame, { type ScreenFrameProps } from './ScreenFrame'
import ScreenIntro from './ScreenIntro'
import { ScrollViewContext } from './ScrollViewContext'

type ScreenProps<Data> = ScreenFrameProps &
  (QueryContentProps<Data> | { query?: undefined; skeleton?: undefined; children: ReactNode })

/** A scrolling screen. Given a `query`, it draws the loading, offline and error states and passes the data on. */
export default function Screen<Data>(props: ScreenProps<Data>) {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>()
  const refreshProps = usePullToRefresh(props.query)

  return (
    <ScreenFrame {...props}>
      <Animated.ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        refreshControl={props.query && <RefreshControl {...refreshProps} tintColor={colors.goldText} />}
      >
        <Animated.View entering={FadeIn.duration(animations.fadeDurationMs)} style={styles.content}>
          <ScrollViewContext value={scrollViewRef}>
            <ScreenIntro {...props} />
            {props.query ? <QueryContent {...props} /> : props.children}
          </ScrollViewContext>
        </Animated.View>
      </Animated.ScrollView>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.screenPadding, paddingBottom: spacing.section },
})
