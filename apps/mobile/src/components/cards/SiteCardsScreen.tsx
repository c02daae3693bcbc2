import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import Screen from '@/components/screen/Screen'
import Skeleton from '@/components/screen/Skeleton'
import ChipRow from '@/components/ui/ChipRow'
import FilterChip from '@/components/ui/FilterChip'
import IconButton from '@/components/ui/IconButton'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import Notice from '@/components/ui/Notice'
import { useCards } from '@/hooks/useCards'
import { useSite } from '@/hooks/useSite'
import { CARD_KINDS, type CardKind } from '@/lib/api/cards'

import CardPicture from './CardPicture'
import CardShareButtons from './CardShareButtons'

export default function SiteCardsScreen() {
  const { t } = useTranslation()
  const site = useSite()
  const cardsQuery = useCards()
  const [kind, setKind] = useState<CardKind>('save_the_date')
  const card = cardsQuery.data?.[kind]
  const editWording = () => router.push(`/cards/${kind}`)

  return (
    <Screen
      title={t('cards.title')}
      query={cardsQuery}
      skeleton={<Skeleton height={500} />}
      actions={card && <IconButton icon="create-outline" label={t('cards.wording.title')} onPress={editWording} />}
      footer={card && <CardShareButtons files={card} fileStem={`${t(`cards.fileStems.${kind}`)}-${site.slug}`} />}
    >
      {(cards) => (
        <>
          <ChipRow>
            {CARD_KINDS.map((option) => (
              <FilterChip
                key={option}
                label={t(`cards.kinds.${option}`)}
                isSelected={option === kind}
                onPress={() => setKind(option)}
              />
            ))}
          </ChipRow>
          {kind === 'invitation' && site.status === 'draft' && (
            <Notice tone="warning" message={t('cards.draftNotice')} />
          )}
          <CardPicture key={cards[kind].image_url} url={cards[kind].image_url} label={t(`cards.kinds.${kind}`)} />
          <ListGroup>
            <ListItem
              icon="create-outline"
              title={t('cards.editWording')}
              subtitle={cards[kind].wording.message}
              onPress={editWording}
            />
            <ListItem
              icon="color-palette-outline"
              title={t('cards.changeLayout')}
              subtitle={t('cards.changeLayoutHint')}
              onPress={() => router.push('/layouts')}
            />
            <ListItem
              icon="qr-code-outline"
              title={t('cards.personal.entry')}
              subtitle={t('cards.personal.entryHint')}
              onPress={() => router.dismissTo('/guests')}
            />
          </ListGroup>
          <Notice icon="print-outline" message={t('cards.printHint')} />
        </>
      )}
    </Screen>
  )
}
