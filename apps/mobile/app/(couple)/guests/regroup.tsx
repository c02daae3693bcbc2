import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import GroupField from '@/components/guests/GroupField'
import FormScreen from '@/components/screen/FormScreen'
import { useRegroupForm } from '@/hooks/useGuests'
import { showToast } from '@/lib/feedback'
import { goBack } from '@/lib/navigation'

export default function RegroupRoute() {
  const { t } = useTranslation()
  const guestIds = useLocalSearchParams<{ guestIds?: string }>().guestIds?.split(',') ?? []
  const form = useRegroupForm(guestIds, () => {
    showToast(t('common.saved'))
    goBack()
  })

  return (
    <FormScreen
      title={t('guests.regroup.title')}
      subtitle={t('guests.invitationCount', { count: guestIds.length })}
      form={form}
    >
      <GroupField control={form.control} name="group" label={t('guests.form.group')} hint={t('guests.regroup.hint')} />
    </FormScreen>
  )
}
