import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import Touchable from '@/components/ui/Touchable'
import { useGuestTheme } from '@/hooks/useGuestSite'
import { spacing } from '@/theme'

import type { HomeSectionName } from './sectionComponents'
import { TOP_BAR_HEIGHT } from './ui/GuestFrame'
import GuestText from './ui/GuestText'

// Leaves part of the previous tab visible, which shows that the row scrolls.
const LEADING_MARGIN = 90

interface SectionTabsProps {
  names: HomeSectionName[]
  /** Undefined stands for the top of the page, here and in `onSelect`. */
  currentName: HomeSectionName | undefined
  onSelect(name: HomeSectionName | undefined): void
}

export default function SectionTabs({ names, currentName, onSelect }: SectionTabsProps) {
  const { t } = useTranslation()
  const { colors } = useGuestTheme()
  const scrollViewRef = useRef<ScrollView>(null)
  const offsets = useRef(new Map<HomeSectionName | undefined, number>())

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, (offsets.current.get(currentName) ?? 0) - LEADING_MARGIN) })
  }, [currentName])

  return (
    <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false} role="tablist">
      {[undefined, ...names].map((name) => (
        <Touchable
          key={name ?? 'home'}
          role="tab"
          aria-selected={name === currentName}
          onPress={() => onSelect(name)}
          onLayout={(event) => offsets.current.set(name, event.nativeEvent.layout.x)}
          style={[styles.tab, name === currentName && { borderBottomColor: colors.accent }]}
        >
          <GuestText variant="strong" maxFontSizeMultiplier={1.4} style={styles.label}>
            {t(name ? `guest.${name}.navLabel` : 'guest.site.home')}
          </GuestText>
        </Touchable>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  tab: {
    height: TOP_BAR_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    borderColor: 'transparent',
    borderTopWidth: 3,
    borderBottomWidth: 3,
  },
  label: { fontSize: 15 },
})
