import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Column from '@/components/ui/Column'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useIsSmallWindow } from '@/hooks/useIsNarrow'
import { goBack } from '@/lib/navigation'
import { sizes, spacing } from '@/theme'

interface TitleBarProps {
  /** A root screen shows its title here; any other shows the back button, and its title scrolls with the content. */
  rootTitle?: string
  actions?: ReactNode
}

export default function TitleBar({ rootTitle, actions }: TitleBarProps) {
  const { t } = useTranslation()
  const hasSmallTitle = useIsSmallWindow()

  return (
    <Row gap="small" style={styles.bar}>
      <Column isFlexible>
        {rootTitle === undefined ? (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
        ) : (
          <Typography
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            adjustsFontSizeToFit
            style={hasSmallTitle && styles.smallTitle}
          >
            {rootTitle}
          </Typography>
        )}
      </Column>
      {actions}
    </Row>
  )
}

const styles = StyleSheet.create({
  smallTitle: { fontSize: 28 },
  bar: {
    minHeight: sizes.touchTarget + 2 * spacing.gap,
    paddingHorizontal: spacing.screenPadding,
    paddingVertical: spacing.gap,
  },
})
