import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import TextField from '@/components/form/TextField'
import FormScreen from '@/components/screen/FormScreen'
import Notice from '@/components/ui/Notice'
import { useSupportStatus, useSupportStatusText } from '@/hooks/useSupport'
import { useTicketForm } from '@/hooks/useTickets'

export default function NewTicketRoute() {
  const { t } = useTranslation()
  const { isOpen } = useSupportStatus()
  const statusText = useSupportStatusText()
  const form = useTicketForm((ticket) => router.replace(`/support/${ticket.id}`))

  return (
    <FormScreen
      title={t('support.form.title')}
      subtitle={t('support.form.subtitle')}
      form={form}
      submitLabel={t('support.thread.send')}
    >
      {!isOpen && <Notice tone="warning" title={statusText} message={t('support.form.closed')} />}
      <TextField
        control={form.control}
        name="subject"
        label={t('support.form.subject')}
        placeholder={t('support.form.subjectExample')}
      />
      <TextField control={form.control} name="body" label={t('support.form.body')} multiline />
    </FormScreen>
  )
}
