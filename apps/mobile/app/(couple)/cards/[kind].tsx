import { Redirect, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import CardWordingEditor from '@/components/cards/CardWordingEditor'
import LoadedScreen from '@/components/screen/LoadedScreen'
import { useCards } from '@/hooks/useCards'
import { CARD_KINDS } from '@/lib/api/cards'

export default function CardWordingRoute() {
  const { t } = useTranslation()
  const params = useLocalSearchParams<{ kind: string }>()
  const cardsQuery = useCards()
  const kind = CARD_KINDS.find((option) => option === params.kind)

  if (!kind) return <Redirect href="/cards" />
  return (
    <LoadedScreen title={t('cards.wording.title')} query={cardsQuery}>
      {(cards) => <CardWordingEditor kind={kind} card={cards[kind]} />}
    </LoadedScreen>
  )
}
