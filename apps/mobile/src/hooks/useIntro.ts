import { Image } from 'expo-image'
import { useEffect, useState } from 'react'
import { Easing, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated'

import type { Presentation } from '@/lib/api/layouts'
import { resolveUrl } from '@/lib/urls'

import { useLayoutFonts } from './useLayoutFonts'

const LOADING_TIMEOUT_MS = 4000

/** Plays a scene's intro once, as soon as its artwork and fonts have loaded. A slow connection skips it. */
export function useIntro(presentation: Presentation) {
  const [{ intro_duration: durationMs, artwork_urls: artworkUrls }] = useState(presentation.scene)
  const { isSettled: areFontsSettled } = useLayoutFonts(presentation)
  const [isFinished, setIsFinished] = useState(useReducedMotion())
  const [isArtworkSettled, setIsArtworkSettled] = useState(false)
  const elapsedMs = useSharedValue(isFinished ? Infinity : 0)
  const isPlaying = !isFinished && isArtworkSettled && areFontsSettled

  useEffect(() => {
    if (isFinished) return
    void Image.prefetch(Object.values(artworkUrls).map(resolveUrl)).then(() => setIsArtworkSettled(true))
  }, [artworkUrls, isFinished])

  useEffect(() => {
    if (isPlaying) elapsedMs.set(withTiming(durationMs, { duration: durationMs, easing: Easing.linear }))
    const timer = setTimeout(() => setIsFinished(true), isPlaying ? durationMs : LOADING_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [durationMs, elapsedMs, isPlaying])

  useEffect(() => {
    if (isFinished) elapsedMs.set(Infinity)
  }, [elapsedMs, isFinished])

  return { elapsedMs, isFinished, skipIntro: () => setIsFinished(true) }
}
