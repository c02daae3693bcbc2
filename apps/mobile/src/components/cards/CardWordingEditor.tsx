import { useTranslation } from 'react-i18next'

import TextField from '@/components/form/TextField'
import FormScreen from '@/components/screen/FormScreen'
import Button from '@/components/ui/Button'
import { useCardWordingForm, WORDING_LIMITS } from '@/hooks/useCards'
import type { CardKind, WeddingCard } from '@/lib/api/cards'
import { goBack } from '@/lib/navigation'

export default function CardWordingEditor({ kind, card }: { kind: CardKind; card: WeddingCard }) {
  const { t } = useTranslation()
  const form = useCardWordingForm(kind, card, goBack)

  function restoreDefaultWording(): void {
    form.setValue('headline', card.default_wording.headline, { shouldDirty: true, shouldValidate: true })
    form.setValue('message', card.default_wording.message, { shouldDirty: true, shouldValidate: true })
  }

  return (
    <FormScreen title={t(`cards.kinds.${kind}`)} subtitle={t('cards.wording.subtitle')} form={form}>
      <TextField
        control={form.control}
        name="headline"
        label={t('cards.wording.headline')}
        hint={t('cards.wording.limit', { max: WORDING_LIMITS.headline.maxLength })}
        isOptional
      />
      <TextField
        control={form.control}
        name="message"
        label={t('cards.wording.message')}
        hint={t('cards.wording.limit', { max: WORDING_LIMITS.message.maxLength })}
        isOptional
        multiline
      />
      <Button variant="text" isCompact label={t('cards.wording.useDefault')} onPress={restoreDefaultWording} />
    </FormScreen>
  )
}
