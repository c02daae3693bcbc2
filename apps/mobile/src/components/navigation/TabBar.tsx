import type { BottomTabBarProps } from 'expo-router/js-tabs'
import { StyleSheet, View } from 'react-native'

import Icon, { type IconName } from '@/components/ui/Icon'
import Touchable from '@/components/ui/Touchable'
import Typography from '@/components/ui/Typography'
import { useIsSmallWindow } from '@/hooks/useIsNarrow'
import { playTapHaptic } from '@/lib/haptics'
import { colors, fonts, radii, spacing } from '@/theme'

export interface Tab {
  name: string
  label: string
  /** The filled icon. The others show its outline. */
  icon: IconName
  badgeCount?: number
}

export default function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: Tab[] }) {
  const isSmallWindow = useIsSmallWindow()
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.tiny) }]}>
      {tabs.map(({ name, label, icon, badgeCount = 0 }) => {
        const isSelected = state.routes[state.index].name === name
        const color = isSelected ? 'textPrimary' : 'textSecondary'
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
            onPress={() => {
              playTapHaptic()
              navigation.navigate(name)
            }}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : (`${icon}-outline` as IconName)} size={23} color={color} />
            <Typography
              variant="badge"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={[styles.label, isSmallWindow && styles.smallLabel, !isSelected && styles.unselected]}
            >
              {label}
            </Typography>
            {badgeCount > 0 && <View style={styles.dot} />}
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 11, letterSpacing: -0.2 },
  smallLabel: { fontSize: 10 },
  unselected: { fontFamily: fonts.medium },
  dot: {
    position: 'absolute',
    top: 6,
    left: '58%',
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.gold,
  },
})
