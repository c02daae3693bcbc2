import { useTranslation } from 'react-i18next'

import Column from '@/components/ui/Column'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { copyText } from '@/lib/feedback'
import { MAX_CONTROL_FONT_SCALE } from '@/theme'

/** A value that staff paste into a bank's system. */
export default function CopyRow({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation()
  if (!value) return null
  return (
    <Row>
      <Column accessible isFlexible gap="none">
        <Typography variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {label}
        </Typography>
        <Typography maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>{value}</Typography>
      </Column>
      <IconButton
        icon="copy-outline"
        variant="plain"
        label={`${t('common.copy')}: ${label}`}
        onPress={() => copyText(value)}
      />
    </Row>
  )
}
