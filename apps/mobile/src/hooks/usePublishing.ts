import { useTranslation } from 'react-i18next'

import { setSitePublished } from '@/lib/api/sites'
import { confirmAction, showErrorToast, showToast } from '@/lib/feedback'

import { useApiMutation } from './useApiMutation'
import { useSite } from './useSite'

export function usePublishing() {
  const { t } = useTranslation()
  const site = useSite()
  const mutation = useApiMutation(['site'], (isPublished: boolean) => setSitePublished(site.id, isPublished))

  async function setPublished(isPublished: boolean): Promise<void> {
    const confirmation = {
      title: t('site.unpublish.title'),
      message: t('site.unpublish.message'),
      confirmLabel: t('site.unpublish.confirm'),
    }
    if (!isPublished && !(await confirmAction(confirmation))) return
    await mutation
      .mutateAsync(isPublished)
      .then(() => showToast(t(isPublished ? 'site.published' : 'site.unpublish.done')), showErrorToast)
  }

  return {
    isPublished: mutation.isPending ? mutation.variables : site.status === 'published',
    isSaving: mutation.isPending,
    setPublished,
  }
}
