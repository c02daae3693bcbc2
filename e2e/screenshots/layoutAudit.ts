import type { Page } from '@playwright/test'

/** Returns the page's visible texts that overflow, are cut by an ellipsis, break inside a word, or are untranslated. */
export function listTextDefects(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE_PX = 2
    const WORD = /(?<![\w@/.-])\p{L}{2,18}(?![\w@/-]|\.\w)/gu
    const UNTRANSLATED_TEXT = /^[a-z]\w+(\.[a-z]\w+)+\.[a-z]+[A-Z_]\w*$|\{\{|\bundefined\b|\bNaN\b/

    function listRects(node: Node, { 0: text, index }: RegExpExecArray): DOMRect[] {
      const range = document.createRange()
      range.setStart(node, index)
      range.setEnd(node, index + text.length)
      return [...range.getClientRects()].filter((rect) => rect.width > 0)
    }

    function listAncestors(element: Element | null): Element[] {
      return element ? [element, ...listAncestors(element.parentElement)] : []
    }

    function isTruncated(element: Element): boolean {
      const { textOverflow, webkitLineClamp } = getComputedStyle(element)
      if (webkitLineClamp !== 'none') return element.scrollHeight > element.clientHeight + TOLERANCE_PX * 4
      return textOverflow === 'ellipsis' && element.scrollWidth > element.clientWidth
    }

    /** Compares the text with its control and its clipping ancestors, up to the first one that scrolls sideways. */
    function isOverflowing(node: Node): boolean {
      // A space at the end of a line may hang outside it.
      const rects = [...node.textContent!.matchAll(/\S+/g)].flatMap((match) => listRects(node, match))
      for (const ancestor of listAncestors(node.parentElement)) {
        const { overflowX, overflowY } = getComputedStyle(ancestor)
        if (['auto', 'scroll'].includes(overflowX) && overflowY === 'hidden') return false
        if (['auto', 'scroll'].includes(overflowX) && ancestor.matches('nav, nav *')) return false
        if (overflowX === 'visible' && !ancestor.matches('html, button, [role=button], [role=tab]')) continue
        const { left, right } = ancestor.getBoundingClientRect()
        if (rects.some((rect) => rect.left < left - TOLERANCE_PX || rect.right > right + TOLERANCE_PX)) return true
      }
      return false
    }

    function hasBrokenWord(node: Node): boolean {
      if (getComputedStyle(node.parentElement!).hyphens === 'auto') return false
      return [...node.textContent!.matchAll(WORD)].some(
        (match) => new Set(listRects(node, match).map((rect) => rect.top)).size > 1,
      )
    }

    function findDefect(node: Node): string | undefined {
      if (UNTRANSLATED_TEXT.test(node.textContent!)) return 'untranslated'
      if (listAncestors(node.parentElement).slice(0, 2).some(isTruncated)) return 'truncated'
      if (isOverflowing(node)) return 'overflows'
      return hasBrokenWord(node) ? 'broken word' : undefined
    }

    function isShown(node: Node): boolean {
      const element = node.parentElement!
      const { top, bottom, width } = element.getBoundingClientRect()
      const isInViewport = width > 1 && bottom > 0 && top < innerHeight
      return (
        isInViewport && element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden=true]')
      )
    }

    const defects = new Set<string>()
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
    while (walker.nextNode()) {
      const text = walker.currentNode.textContent!.trim()
      const defect = text && isShown(walker.currentNode) && findDefect(walker.currentNode)
      if (defect) defects.add(`${defect}: ${text.slice(0, 60)}`)
    }
    return [...defects]
  })
}
