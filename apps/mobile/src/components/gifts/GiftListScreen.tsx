import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import CatalogSection from '@/components/catalog/CatalogSection'
import ReceivedGiftList from '@/components/payments/ReceivedGiftList'
import BalanceCard from '@/components/payouts/BalanceCard'
import type { ScreenFrameProps } from '@/components/screen/ScreenFrame'
import ChipRow from '@/components/ui/ChipRow'
import FilterChip from '@/components/ui/FilterChip'
import IconButton from '@/components/ui/IconButton'
import Notice from '@/components/ui/Notice'
import { useActiveGiftItems, useIsGiftListFull } from '@/hooks/useGiftItems'
import { usePaymentMethods } from '@/hooks/usePaymentMethods'

import OwnListSection from './OwnListSection'

const EDITOR_SECTIONS = ['list', 'catalog'] as const
const OWNER_SECTIONS = [...EDITOR_SECTIONS, 'received'] as const

interface GiftListScreenProps {
  kind: ScreenFrameProps['kind']
  /** False under assisted setup, which covers neither the balance nor the received gifts. */
  showsMoney: boolean
}

/** The route's `section` parameter selects what shows, so that a link can open the received gifts. */
export default function GiftListScreen({ kind, showsMoney }: GiftListScreenProps) {
  const { t } = useTranslation()
  const params = useLocalSearchParams<{ section?: string }>()
  const sections = showsMoney ? OWNER_SECTIONS : EDITOR_SECTIONS
  const section = sections.find((name) => name === params.section) ?? 'list'
  const isFull = useIsGiftListFull()
  const itemCount = useActiveGiftItems().data?.length ?? 0
  const hasNoPaymentMethod = usePaymentMethods().data?.length === 0

  const actions = (
    <>
      {section === 'list' && itemCount > 1 && (
        <IconButton
          icon="swap-vertical"
          label={t('gifts.order.title')}
          needsConnection
          onPress={() => router.push('/gift-items/order')}
        />
      )}
      <IconButton
        icon="add"
        variant="primary"
        label={t('gifts.create')}
        isDisabled={isFull}
        needsConnection
        onPress={() => router.push('/gift-items/new')}
      />
    </>
  )
  const frame = { title: t('gifts.title'), kind, actions }
  const header = (
    <>
      {showsMoney && <BalanceCard />}
      <ChipRow>
        {sections.map((name) => (
          <FilterChip
            key={name}
            label={t(`gifts.sections.${name}`)}
            isSelected={name === section}
            onPress={() => router.setParams({ section: name })}
          />
        ))}
      </ChipRow>
      {hasNoPaymentMethod && <Notice tone="warning" icon="card-outline" message={t('gifts.noPaymentMethod')} />}
      {isFull && section !== 'received' && <Notice message={t('gifts.errors.gift_item_limit_reached')} />}
    </>
  )

  switch (section) {
    case 'list':
      return <OwnListSection frame={frame} header={header} />
    case 'catalog':
      return <CatalogSection frame={frame} header={header} />
    case 'received':
      return <ReceivedGiftList frame={frame} header={header} />
  }
}
