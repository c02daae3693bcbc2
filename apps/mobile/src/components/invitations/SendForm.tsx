import { router } from 'expo-router'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import TextField from '@/components/form/TextField'
import FormScreen from '@/components/screen/FormScreen'
import QueryContent from '@/components/screen/QueryContent'
import Skeleton from '@/components/screen/Skeleton'
import Button from '@/components/ui/Button'
import ChipRow from '@/components/ui/ChipRow'
import Column from '@/components/ui/Column'
import FilterChip from '@/components/ui/FilterChip'
import Notice from '@/components/ui/Notice'
import OptionList from '@/components/ui/OptionList'
import SectionHeading from '@/components/ui/SectionHeading'
import { useMailingForm, useMailingPreview, useTestEmail } from '@/hooks/useInvitations'
import type { Guest } from '@/lib/api/guests'
import type { MessageKind } from '@/lib/api/invitations'
import { confirmAction } from '@/lib/feedback'
import { buildGuestIdsParam } from '@/lib/guestList'
import { type Audience, canReceiveEmail, listRecipients, MESSAGE_KINDS } from '@/lib/recipients'

import EmailPreview from './EmailPreview'
import RecentMailings from './RecentMailings'

interface SendFormProps {
  guests: Guest[]
  selectedGuests: Guest[]
  initialKind: MessageKind
}

export default function SendForm({ guests, selectedGuests, initialKind }: SendFormProps) {
  const { t } = useTranslation()
  const audiences: Audience[] = selectedGuests.length > 0 ? ['selected'] : ['unsent', 'everyone']
  const [kind, setKind] = useState(initialKind)
  const [audience, setAudience] = useState(audiences[0])
  const listAudience = (name: Audience) => (name === 'selected' ? selectedGuests : listRecipients(guests, kind, name))
  const recipients = listAudience(audience)
  const emailCount = recipients.filter(canReceiveEmail).length
  const phoneRecipients = recipients.filter((guest) => guest.phone !== '')
  const isWhatsappPrimary = phoneRecipients.length > emailCount
  const unreachableCount = recipients.filter((guest) => !canReceiveEmail(guest) && guest.phone === '').length

  const form = useMailingForm(kind, recipients, (mailing) => router.replace(`/guests/mailings/${mailing.id}`))
  const note = useWatch({ control: form.control, name: 'note' })
  const previewQuery = useMailingPreview(kind)
  const testEmail = useTestEmail(kind)
  const deferredCount = emailCount - (previewQuery.data?.remaining_email_count ?? emailCount)

  function describeAudience(name: Audience) {
    const audienceGuests = listAudience(name)
    const labelKey = name === 'selected' ? 'selected' : (`${name}${kind === 'reminder' ? 'Pending' : ''}` as const)
    const description =
      audienceGuests.length === 1
        ? audienceGuests[0].name
        : t('guests.invitationCount', { count: audienceGuests.length })
    return { value: name, label: t(`invitations.audiences.${labelKey}`), description }
  }

  async function confirmAndSend(): Promise<void> {
    const isConfirmed =
      emailCount === 0 ||
      (await confirmAction({
        title: t('invitations.send.confirmTitle', { count: emailCount }),
        message: t('invitations.send.confirmMessage'),
        confirmLabel: t('invitations.send.confirm'),
        isDestructive: false,
      }))
    if (isConfirmed) await form.submit()
  }

  return (
    <FormScreen
      title={t('invitations.send.title')}
      form={{ ...form, submit: confirmAndSend }}
      submitLabel={t('invitations.send.byEmail', { number: emailCount })}
      submitVariant={isWhatsappPrimary ? 'secondary' : 'primary'}
      footer={
        <Button
          variant={isWhatsappPrimary ? 'primary' : 'secondary'}
          icon="logo-whatsapp"
          needsConnection
          label={t('invitations.send.byWhatsapp', { number: phoneRecipients.length })}
          isDisabled={phoneRecipients.length === 0}
          onPress={() =>
            router.push({
              pathname: '/guests/whatsapp',
              params: { kind, guestIds: buildGuestIdsParam(phoneRecipients) },
            })
          }
        />
      }
    >
      <Column>
        <ChipRow>
          {MESSAGE_KINDS.map((name) => (
            <FilterChip
              key={name}
              label={t(`invitations.kinds.${name}`)}
              isSelected={kind === name}
              onPress={() => setKind(name)}
            />
          ))}
        </ChipRow>
        <SectionHeading title={t('invitations.send.recipients')} />
        <OptionList<Audience> options={audiences.map(describeAudience)} value={audience} onChange={setAudience} />
        {recipients.length === 0 && <Notice message={t('invitations.errors.no_recipients')} />}
        {unreachableCount > 0 && <Notice message={t('invitations.send.unreachable', { count: unreachableCount })} />}
        {deferredCount > 0 && <Notice tone="warning" message={t('invitations.deferred', { count: deferredCount })} />}
        <SectionHeading title={t('invitations.send.preview')} />
        <QueryContent query={previewQuery} skeleton={<Skeleton height={480} />}>
          {(preview) => <EmailPreview preview={preview} note={note} />}
        </QueryContent>
      </Column>
      <TextField control={form.control} name="note" label={t('invitations.send.note')} multiline isOptional />
      <Button
        variant="muted"
        isCompact
        needsConnection
        label={t('invitations.send.test')}
        isLoading={testEmail.isPending}
        onPress={() => testEmail.mutate(note)}
      />
      <RecentMailings />
    </FormScreen>
  )
}
