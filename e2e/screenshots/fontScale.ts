import type { Page } from '@playwright/test'

/**
 * Imitates the phone's font size setting, which the browser preview ignores. The limits by font size mirror the
 * `maxFontSizeMultiplier` values of Typography, Badge and TabBar.
 */
export function applyFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((scale) => {
    const limitsBySize: Record<number, number> = { 48: 1.1, 32: 1.25, 30: 1.2, 24: 1.4, 20: 1.6, 12: 1.4, 11: 1 }
    const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')].filter(
      (element) => !element.dataset.isScaled && !element.closest('[aria-hidden=true], [role=img]'),
    )
    for (const element of elements) {
      const { fontSize, lineHeight } = getComputedStyle(element)
      const factor = Math.min(scale, limitsBySize[parseFloat(fontSize)] ?? scale)
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`
      element.dataset.isScaled = 'true'
    }
  }, fontScale)
}
