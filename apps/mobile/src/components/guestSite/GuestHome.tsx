import { router, useLocalSearchParams } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { RefreshControl, ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import LayoutHero from '@/components/layouts/LayoutHero'
import { useRememberedInvitation } from '@/hooks/useGuestRsvp'
import {
  useCoupleNames,
  useGuestNavigation,
  useGuestSite,
  useGuestTheme,
  usePublicSiteQuery,
} from '@/hooks/useGuestSite'
import { usePullToRefresh } from '@/hooks/useScreenQuery'
import { useSectionScroll } from '@/hooks/useSectionScroll'
import { saveRecentSite } from '@/lib/recentSites'

import Countdown from './Countdown'
import CoverPhoto from './CoverPhoto'
import HomeSection from './HomeSection'
import GreetingBar from './rsvp/GreetingBar'
import { type HomeSectionName, SECTION_COMPONENTS } from './sectionComponents'
import SectionTabs from './SectionTabs'
import SiteFooter from './SiteFooter'
import GuestFrame, { TOP_BAR_HEIGHT } from './ui/GuestFrame'

// The top of the next block stays in view, which shows that the screen scrolls.
const SCROLL_HINT_HEIGHT = 64

export default function GuestHome() {
  const site = useGuestSite()
  const coupleNames = useCoupleNames()
  const { colors } = useGuestTheme()
  const { openPage } = useGuestNavigation()
  const { invitation } = useRememberedInvitation()
  const window = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const { slug, section: requestedName } = useLocalSearchParams<{ slug: string; section?: HomeSectionName }>()
  const refreshProps = usePullToRefresh(usePublicSiteQuery(slug))
  const { scrollViewRef, currentName, scrollToSection, recordOffset, handleScroll } =
    useSectionScroll<HomeSectionName>()
  const names = (Object.keys(site.sections) as HomeSectionName[]).filter(
    (name) => name in SECTION_COMPONENTS && site.sections[name],
  )

  useEffect(
    () => saveRecentSite(site.slug, { coupleNames, dateText: site.wedding_date_text }),
    [site.slug, site.wedding_date_text, coupleNames],
  )

  const showRequestedSection = useEffectEvent(() => {
    scrollToSection(requestedName)
    router.setParams({ section: undefined })
  })
  useEffect(() => {
    if (requestedName) showRequestedSection()
  }, [requestedName])

  function handleHeroAction(): void {
    if (site.hero_target === 'rsvp' && !invitation) openPage('rsvp')
    else scrollToSection(site.hero_target ?? undefined)
  }

  return (
    <GuestFrame barContent={<SectionTabs names={names} currentName={currentName} onSelect={scrollToSection} />}>
      <ScrollView
        ref={scrollViewRef}
        onScroll={handleScroll}
        scrollEventThrottle={100}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          <RefreshControl
            {...refreshProps}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
      >
        <GreetingBar onPress={() => scrollToSection('rsvp')} />
        <LayoutHero
          presentation={site.presentation}
          cover={site.cover_photo}
          height={window.height - insets.top - insets.bottom - TOP_BAR_HEIGHT - SCROLL_HINT_HEIGHT}
          onAction={handleHeroAction}
        />
        <CoverPhoto />
        <Countdown />
        {names.map((name, index) => (
          <View key={name} onLayout={(event) => recordOffset(name, event)}>
            <HomeSection name={name} isShaded={index % 2 === 1} />
          </View>
        ))}
        <SiteFooter />
      </ScrollView>
    </GuestFrame>
  )
}
