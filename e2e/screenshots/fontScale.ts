import type { Page } from '@playwright/test'

interface ReactFiber {
  return: ReactFiber | null
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null
}

/**
 * Imitates the phone's font size setting. react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier`, so
 * they are read from the React component that rendered each element. An element outside React has no limit.
 */
export function applyFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((scale) => {
    function getMaxScale(element: HTMLElement): number {
      let fiber: ReactFiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1]
      for (; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier
      }
      return scale
    }

    // Every size is measured before any changes, because nested text inherits its parent's size.
    const measurements = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea')]
      .filter((element) => !element.dataset.isScaled && !element.closest('[aria-hidden=true], [role=img]'))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element)
        return { element, fontSize, lineHeight }
      })
    for (const { element, fontSize, lineHeight } of measurements) {
      const factor = Math.min(scale, getMaxScale(element))
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`
      element.dataset.isScaled = 'true'
    }
  }, fontScale)
}

/** Imitates the browser's font size setting, which scales every `rem` length of a guest page. */
export function applyRootFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((scale) => document.documentElement.style.setProperty('font-size', `${scale * 100}%`), fontScale)
}
