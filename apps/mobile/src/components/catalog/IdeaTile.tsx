import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import GiftTile from '@/components/gifts/GiftTile'
import Badge from '@/components/ui/Badge'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useFormatters } from '@/hooks/useFormatters'
import type { CatalogIdea } from '@/lib/api/catalog'

export default function IdeaTile({ idea, isListed }: { idea: CatalogIdea; isListed: boolean }) {
  const { t } = useTranslation()
  const { locale, formatMoney } = useFormatters()
  const item = idea.cheapest_item
  const price = formatMoney(item.price_cents)
  const hasOptions = idea.item_count > 1

  return (
    <GiftTile
      title={hasOptions ? idea.title : item.title}
      subtitle={hasOptions ? t('gifts.catalog.priceFrom', { price }) : price}
      picture={item.picture}
      onPress={() => router.push(`/catalog/${item.id}`)}
    >
      {isListed && (
        <Row>
          <Badge tone="success" icon="checkmark" label={t('gifts.catalog.listed')} />
        </Row>
      )}
      {!isListed && hasOptions && (
        <Typography variant="badge" color="goldText">
          {t('gifts.catalog.optionCount', { optionCount: idea.item_count.toLocaleString(locale) })}
        </Typography>
      )}
    </GiftTile>
  )
}
