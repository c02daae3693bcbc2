import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useCodeLookupForm, useNameLookupForm } from '@/hooks/useGuestRsvp'
import type { Invitation } from '@/lib/api/guestRsvp'

import GuestAlert from '../ui/GuestAlert'
import GuestButton from '../ui/GuestButton'
import GuestCard from '../ui/GuestCard'
import GuestPage from '../ui/GuestPage'
import GuestSubmit from '../ui/GuestSubmit'
import GuestTextField from '../ui/GuestTextField'
import SupportPhone from './SupportPhone'

interface LookupPageProps {
  /** Whether leaving the page would discard unsent answers. */
  hasDraft: boolean
  onFound(invitation: Invitation): void
}

export default function LookupPage({ hasDraft, onFound }: LookupPageProps) {
  const { t } = useTranslation()
  const [prefersCode, setPrefersCode] = useState(false)
  const nameForm = useNameLookupForm(onFound)
  const codeForm = useCodeLookupForm(onFound)
  const hasNamesakes = nameForm.formState.errors.name?.message === 'namesakes'
  // The API has one error code for an unknown name and an unknown code.
  const codeErrorCode = codeForm.errorCode === 'guest_not_found' ? 'code_not_found' : codeForm.errorCode
  useDiscardGuard(hasDraft)

  function showNameForm(): void {
    nameForm.clearErrors()
    setPrefersCode(false)
  }

  return (
    <GuestPage title={t('guest.rsvp.title')}>
      {prefersCode || hasNamesakes ? (
        <GuestCard key="code">
          {hasNamesakes && <GuestAlert tone="info" message={t('guest.rsvp.errors.namesakes')} />}
          <GuestTextField
            control={codeForm.control}
            name="invite_code"
            label={t('guest.rsvp.lookup.code')}
            hint={t('guest.rsvp.lookup.codeHint')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="search"
            onSubmitEditing={codeForm.submit}
          />
          <GuestSubmit form={{ ...codeForm, errorCode: codeErrorCode }} label={t('guest.rsvp.lookup.submitCode')} />
          <GuestButton variant="plain" label={t('guest.rsvp.lookup.useName')} onPress={showNameForm} />
        </GuestCard>
      ) : (
        <GuestCard key="name">
          <GuestTextField
            control={nameForm.control}
            name="name"
            label={t('guest.rsvp.lookup.name')}
            hint={t('guest.rsvp.lookup.nameHint')}
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            returnKeyType="search"
            onSubmitEditing={nameForm.submit}
          />
          <GuestSubmit form={nameForm} label={t('guest.rsvp.lookup.submit')} />
          <GuestButton variant="plain" label={t('guest.rsvp.lookup.useCode')} onPress={() => setPrefersCode(true)} />
        </GuestCard>
      )}
      <SupportPhone />
    </GuestPage>
  )
}
