import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import FieldFrame from '@/components/form/FieldFrame'
import SelectField from '@/components/form/SelectField'
import TextField from '@/components/form/TextField'
import FormScreen from '@/components/screen/FormScreen'
import SiteSearch from '@/components/staff/SiteSearch'
import SiteSummaryRow from '@/components/staff/SiteSummaryRow'
import Card from '@/components/ui/Card'
import IconButton from '@/components/ui/IconButton'
import { CONTACT_CHANNELS, useLoggedContactForm } from '@/hooks/useStaffTickets'
import type { SiteSummary } from '@/lib/api/staffConsole'

export default function LogContactRoute() {
  const { t } = useTranslation()
  const form = useLoggedContactForm((ticket) => router.replace(`/staff/tickets/${ticket.id}`))
  const [site, setSite] = useState<SiteSummary | null>(null)

  function selectSite(newSite: SiteSummary | null): void {
    setSite(newSite)
    form.setValue('site_id', newSite?.id ?? null, { shouldDirty: true })
  }

  return (
    <FormScreen title={t('staff.contact.title')} subtitle={t('staff.contact.subtitle')} form={form}>
      <SelectField
        control={form.control}
        name="channel"
        label={t('staff.contact.channel')}
        options={CONTACT_CHANNELS.map((channel) => ({ value: channel, label: t(`staff.channels.${channel}`) }))}
      />
      <TextField
        control={form.control}
        name="contact"
        label={t('staff.contact.contact')}
        placeholder={t('staff.contact.contactExample')}
      />
      <FieldFrame label={t('staff.contact.site')} isOptional errorCode={form.formState.errors.site_id?.message}>
        {site ? (
          <Card isFlush>
            <SiteSummaryRow
              site={site}
              trailing={<IconButton icon="close" label={t('common.remove')} onPress={() => selectSite(null)} />}
            />
          </Card>
        ) : (
          <SiteSearch onSelect={selectSite} />
        )}
      </FieldFrame>
      <TextField control={form.control} name="subject" label={t('support.form.subject')} />
      <TextField control={form.control} name="body" label={t('staff.contact.body')} multiline />
    </FormScreen>
  )
}
