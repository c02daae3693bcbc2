import { Redirect, router } from 'expo-router'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import InvitationNotice from '@/components/coOwners/InvitationNotice'
import FormScreen from '@/components/screen/FormScreen'
import SiteFields from '@/components/site/SiteFields'
import Button from '@/components/ui/Button'
import IconButton from '@/components/ui/IconButton'
import { useSiteQuery } from '@/hooks/useSite'
import { useCreateSiteForm } from '@/hooks/useSiteForms'
import { useUser } from '@/hooks/useUser'
import { signOut } from '@/lib/api/auth'
import { suggestSlug } from '@/lib/slugs'

export default function CreateSiteRoute() {
  const { t } = useTranslation()
  const user = useUser()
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
        <IconButton
          icon="help-buoy-outline"
          label={t('site.sections.support')}
          onPress={() => router.push('/support')}
        />
      }
      form={form}
      submitLabel={t('site.create.submit')}
      confirmsDiscard={false}
    >
      <InvitationNotice />
      <SiteFields form={form} onNameChange={updateSuggestedSlug} />
      <Button variant="text" isCompact label={t('site.create.signOut', { email: user.email })} onPress={signOut} />
      <Button variant="text" isCompact label={t('account.manage')} onPress={() => router.push('/profile')} />
    </FormScreen>
  )
}
