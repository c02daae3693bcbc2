import { type ComponentType, memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useGuestSite, useGuestTheme } from '@/hooks/useGuestSite'
import { spacing } from '@/theme'

import { type HomeSectionName, SECTION_COMPONENTS } from './sectionComponents'
import GuestHeading from './ui/GuestHeading'

function HomeSection({ name, isShaded }: { name: HomeSectionName; isShaded: boolean }) {
  const { t } = useTranslation()
  const { colors } = useGuestTheme()
  // SECTION_COMPONENTS pairs each name with the component for that name's data.
  const Content = SECTION_COMPONENTS[name] as ComponentType<{ section: unknown }>

  return (
    <View style={[styles.section, { borderColor: colors.border }, isShaded && { backgroundColor: colors.surface }]}>
      <GuestHeading title={t(`guest.${name}.title`)} />
      <Content section={useGuestSite().sections[name]} />
    </View>
  )
}

// The home screen renders again whenever scrolling changes the current section.
export default memo(HomeSection)

const styles = StyleSheet.create({
  section: {
    gap: spacing.cardPadding,
    paddingHorizontal: spacing.screenPadding,
    paddingVertical: 44,
    borderBottomWidth: 1,
  },
})
