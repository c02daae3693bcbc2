import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import MoneyField from '@/components/form/MoneyField'
import SelectField from '@/components/form/SelectField'
import TextField from '@/components/form/TextField'
import FormScreen from '@/components/screen/FormScreen'
import Notice from '@/components/ui/Notice'
import { useCatalog } from '@/hooks/useCatalog'
import { useGiftItemForm } from '@/hooks/useGiftItems'
import { usePhotoUpload } from '@/hooks/usePhotoUpload'
import { useSite } from '@/hooks/useSite'
import type { Picture } from '@/lib/api/catalog'
import type { GiftItem } from '@/lib/api/gifts'
import { showToast } from '@/lib/feedback'
import type { GiftDraft } from '@/lib/giftForm'
import { goBack } from '@/lib/navigation'

import GiftImageField from './GiftImageField'
import GiftItemActions from './GiftItemActions'
import NetAmountCard from './NetAmountCard'

type GiftItemEditorProps = { item: GiftItem; draft?: undefined } | { item?: undefined; draft: GiftDraft }

export default function GiftItemEditor(props: GiftItemEditorProps) {
  const { item } = props
  const draft = props.item ?? props.draft
  const { t } = useTranslation()
  const site = useSite()
  const categories = useCatalog().data?.categories ?? []
  const upload = usePhotoUpload()
  const form = useGiftItemForm(draft, () => {
    showToast(t(item ? 'common.saved' : 'gifts.added'))
    goBack()
  })
  const { control } = form
  const [category, shares, priceText] = useWatch({ control, name: ['category', 'shares', 'unit_price_cents'] })
  const [photo, setPhoto] = useState(draft.photo ?? null)
  const [chosenPicture, setChosenPicture] = useState(draft.picture)
  const categoryPicture = categories.find(({ id }) => id === category)?.picture

  function changePhoto(newPhoto: GiftItem['photo']): void {
    setPhoto(newPhoto)
    form.setValue('photo_id', newPhoto?.id ?? null, { shouldDirty: true })
  }

  function changePicture(picture: Picture | undefined): void {
    setChosenPicture(picture)
    form.setValue('picture_id', picture?.id ?? '', { shouldDirty: true })
  }

  return (
    <FormScreen
      title={t(item ? 'gifts.editor.edit' : 'gifts.editor.new')}
      form={{ ...form, isSaving: form.isSaving || upload.isUploading }}
      submitLabel={item ? undefined : t('gifts.add')}
    >
      {item?.archived && <Notice icon="archive-outline" message={t('gifts.archive.notice')} />}
      <GiftImageField
        category={category}
        photo={photo}
        picture={
          chosenPicture ? { ...chosenPicture, tint: categoryPicture?.tint ?? chosenPicture.tint } : categoryPicture
        }
        upload={upload}
        onPhotoChange={changePhoto}
        onPictureChange={(picture) => {
          changePicture(picture)
          changePhoto(null)
        }}
      />
      <TextField control={control} name="title" label={t('gifts.editor.name')} />
      <MoneyField
        control={control}
        name="unit_price_cents"
        label={t(Number(shares) > 1 ? 'gifts.editor.sharePrice' : 'gifts.editor.price')}
        currencyCode={site.currency_code}
      />
      <TextField
        control={control}
        name="shares"
        label={t('gifts.editor.shares')}
        hint={
          item?.shares_taken ? t('gifts.editor.takenHint', { count: item.shares_taken }) : t('gifts.editor.sharesHint')
        }
        inputMode="numeric"
        maxLength={3}
        selectTextOnFocus
        isLast
        inputAccessoryViewButtonLabel={t('common.done')}
      />
      <NetAmountCard priceText={priceText} sharesText={shares} />
      {categories.length > 0 && (
        <SelectField
          control={control}
          name="category"
          label={t('gifts.category')}
          options={categories.map(({ id, name }) => ({ value: id, label: name }))}
          onValueChange={() => chosenPicture?.id === categoryPicture?.id && changePicture(undefined)}
        />
      )}
      {item && <GiftItemActions item={item} />}
    </FormScreen>
  )
}
