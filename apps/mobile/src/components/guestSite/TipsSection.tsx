import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Column from '@/components/ui/Column'
import Touchable from '@/components/ui/Touchable'
import type { SectionProps } from '@/lib/api/guestSite'
import { spacing } from '@/theme'

import GuestCard from './ui/GuestCard'
import GuestIcon from './ui/GuestIcon'
import GuestRichText from './ui/GuestRichText'
import GuestText from './ui/GuestText'

export default function TipsSection({ section }: SectionProps<'tips'>) {
  const [expandedIds, setExpandedIds] = useState([section.items[0].id])

  return (
    <Column>
      {section.items.map((tip) => {
        const isExpanded = expandedIds.includes(tip.id)
        const toggleTip = () =>
          setExpandedIds(isExpanded ? expandedIds.filter((id) => id !== tip.id) : [...expandedIds, tip.id])
        return (
          <GuestCard key={tip.id} isFlush>
            <Touchable aria-label={tip.title} aria-expanded={isExpanded} onPress={toggleTip} style={styles.summary}>
              <GuestText variant="strong" style={styles.title}>
                {tip.title}
              </GuestText>
              <GuestIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
            </Touchable>
            {isExpanded && (
              <View style={styles.body}>
                <GuestRichText html={tip.body_html} />
              </View>
            )}
          </GuestCard>
        )
      })}
    </Column>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.screenPadding },
  title: { flex: 1 },
  body: { paddingHorizontal: spacing.screenPadding, paddingBottom: spacing.screenPadding },
})
