import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/ui/Card'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useFormatters } from '@/hooks/useFormatters'
import type { SiteForm } from '@/hooks/useSiteForms'
import { formatCoupleNames } from '@/lib/text'
import { formatSiteHost } from '@/lib/urls'
import { spacing } from '@/theme'

import DefaultLayoutBanner from './DefaultLayoutBanner'

/** Shows the values of `form` on the default layout as they are typed. A screen reader has them from the fields. */
export default function NewSitePreview({ form }: { form: SiteForm }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const [partnerA, partnerB, weddingDate, city, slug] = useWatch({
    control: form.control,
    name: ['partner_a', 'partner_b', 'wedding_date', 'city', 'slug'],
  })

  const names = formatCoupleNames({
    partner_a: partnerA.trim() || t('site.create.preview.partnerA'),
    partner_b: partnerB.trim() || t('site.create.preview.partnerB'),
  })
  const captions = [weddingDate ? formatDate(weddingDate, 'long') : t('site.create.preview.caption'), city.trim()]

  return (
    <View aria-hidden>
      <Card isFlush>
        <Row gap="tiny" style={styles.addressBar}>
          <Icon name="lock-closed" size={11} color="textSecondary" />
          <Typography variant="caption" color="textSecondary" numberOfLines={1} allowFontScaling={false}>
            {formatSiteHost(slug || t('site.create.preview.slug'))}
          </Typography>
        </Row>
        <DefaultLayoutBanner names={names} captions={captions} />
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  addressBar: { justifyContent: 'center', paddingHorizontal: spacing.section, paddingVertical: 6 },
})
