import { Image } from 'expo-image'
import { useEffect, useState } from 'react'
import { Easing, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated'

import type { Presentation } from '@/lib/api/layouts'
import { resolveUrl } from '@/lib/urls'

import { useLayoutFonts } from './useLayoutFonts'

const LOADING_TIMEOUT_MS = 2000

/** Plays a scene's intro once, as soon as its artwork and fonts have loaded. */
export function useIntro(presentation: Presentation) {
  const [{ intro_duration: durationMs, artwork_urls: artworkUrls }] = useState(presentation.scene)
  const { isSettled: areFontsSettled } = useLayoutFonts(presentation)
  const [isFinished, setIsFinished] = useState(useReducedMotion())
  const [isArtworkSettled, setIsArtworkSettled] = useState(false)
  const [hasTimedOut, setHasTimedOut] = useState(false)
  const elapsedMs = useSharedValue(isFinished ? Infinity : 0)
  const isPlaying = !isFinished && (hasTimedOut || (isArtworkSettled && areFontsSettled))

  useEffect(() => {
    if (isFinished) return
    const timer = setTimeout(() => setHasTimedOut(true), LOADING_TIMEOUT_MS)
    void Image.prefetch(Object.values(artworkUrls).map(resolveUrl)).then(() => setIsArtworkSettled(true))
    return () => clearTimeout(timer)
  }, [artworkUrls, isFinished])

  useEffect(() => {
    if (!isPlaying) return
    elapsedMs.set(withTiming(durationMs, { duration: durationMs, easing: Easing.linear }))
    const timer = setTimeout(() => setIsFinished(true), durationMs)
    return () => clearTimeout(timer)
  }, [durationMs, elapsedMs, isPlaying])

  useEffect(() => {
    if (isFinished) elapsedMs.set(Infinity)
  }, [elapsedMs, isFinished])

  return { elapsedMs, isFinished, skipIntro: () => setIsFinished(true) }
}
