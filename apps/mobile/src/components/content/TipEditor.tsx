import { useTranslation } from 'react-i18next'

import DeleteButton from '@/components/form/DeleteButton'
import RichTextField from '@/components/form/RichTextField'
import TextField from '@/components/form/TextField'
import FormScreen from '@/components/screen/FormScreen'
import { useDeleteTip, useTipForm } from '@/hooks/useContent'
import type { Tip } from '@/lib/api/content'
import { goBack } from '@/lib/navigation'

export default function TipEditor({ tip, initialTitle = '' }: { tip?: Tip; initialTitle?: string }) {
  const { t } = useTranslation()
  const form = useTipForm(tip, initialTitle, goBack)
  const deletion = useDeleteTip()

  return (
    <FormScreen title={t(tip ? 'content.tips.edit' : 'content.tips.new')} form={form}>
      <TextField control={form.control} name="title" label={t('content.tips.titleLabel')} />
      <RichTextField
        control={form.control}
        name="body_html"
        label={t('content.tips.bodyLabel')}
        placeholder={t('content.tips.placeholder')}
      />
      {tip && (
        <DeleteButton
          label={t('content.tips.delete.label')}
          confirmTitle={t('content.tips.delete.title', { title: tip.title })}
          confirmMessage={t('content.tips.delete.message')}
          onDelete={() => deletion.mutateAsync(tip.id)}
        />
      )}
    </FormScreen>
  )
}
