import { Redirect, router } from 'expo-router'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import InvitationNotice from '@/components/coOwners/InvitationNotice'
import FormScreen from '@/components/screen/FormScreen'
import NewSitePreview from '@/components/site/NewSitePreview'
import RegionSummary from '@/components/site/RegionSummary'
import SiteFields from '@/components/site/SiteFields'
import IconButton from '@/components/ui/IconButton'
import { useSiteQuery } from '@/hooks/useSite'
import { useCreateSiteForm } from '@/hooks/useSiteForms'
import { suggestSlug } from '@/lib/slugs'

export default function CreateSiteRoute() {
  const { t } = useTranslation()
  const form = useCreateSiteForm(() => router.replace('/layouts?onboarding=1'))
  const suggestedSlug = useRef('')
  const ownedSite = useSiteQuery().data
  const [wasSubmitted, setWasSubmitted] = useState(false)
  if (form.isSaving && !wasSubmitted) setWasSubmitted(true)

  // The user created or joined a site on another device.
  if (ownedSite && !wasSubmitted) return <Redirect href="/site" />

  /** The slug follows the names until the couple edits it. */
  function updateSuggestedSlug(): void {
    const { partner_a: partnerA, partner_b: partnerB, slug, locale } = form.getValues()
    if (slug !== suggestedSlug.current) return
    suggestedSlug.current = suggestSlug(partnerA, partnerB, t('site.form.conjunction', { lng: locale }))
    form.setValue('slug', suggestedSlug.current, { shouldValidate: form.formState.isSubmitted })
  }

  return (
    <FormScreen
      kind="root"
      title={t('site.create.title')}
      subtitle={t('site.create.subtitle')}
      actions={
        <IconButton icon="person-outline" label={t('common.tabs.account')} onPress={() => router.push('/profile')} />
      }
      form={form}
      submitLabel={t('site.create.submit')}
      confirmsDiscard={false}
    >
      <InvitationNotice />
      <NewSitePreview form={form} />
      <SiteFields form={form} onNameChange={updateSuggestedSlug} />
      <RegionSummary form={form} />
    </FormScreen>
  )
}
