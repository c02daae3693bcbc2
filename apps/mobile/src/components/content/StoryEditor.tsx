import { useTranslation } from 'react-i18next'

import RichTextField from '@/components/form/RichTextField'
import FormScreen from '@/components/screen/FormScreen'
import { useStoryForm } from '@/hooks/useContent'
import { goBack } from '@/lib/navigation'

export default function StoryEditor({ storyHtml }: { storyHtml: string }) {
  const { t } = useTranslation()
  const form = useStoryForm(storyHtml, goBack)
  return (
    <FormScreen title={t('content.story.title')} form={form}>
      <RichTextField
        control={form.control}
        name="story_html"
        label={t('content.story.label')}
        placeholder={t('content.story.placeholder')}
        hint={t('content.story.hint')}
      />
    </FormScreen>
  )
}
