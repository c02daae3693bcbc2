import { useTranslation } from 'react-i18next'

import StoryEditor from '@/components/content/StoryEditor'
import LoadedScreen from '@/components/screen/LoadedScreen'
import Skeleton from '@/components/screen/Skeleton'
import { useStory } from '@/hooks/useContent'

export default function StoryRoute() {
  const { t } = useTranslation()
  return (
    <LoadedScreen title={t('content.story.title')} query={useStory()} skeleton={<Skeleton height={300} />}>
      {(story) => <StoryEditor storyHtml={story.story_html} />}
    </LoadedScreen>
  )
}
