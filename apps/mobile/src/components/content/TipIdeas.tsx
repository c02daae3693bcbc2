import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import FilterChip from '@/components/ui/FilterChip'
import Row from '@/components/ui/Row'
import SectionHeading from '@/components/ui/SectionHeading'
import { useSite } from '@/hooks/useSite'
import type { Tip } from '@/lib/api/content'

const IDEAS = ['dressCode', 'lodging', 'travel', 'parking', 'children', 'salons'] as const

/** Subjects that guests ask about and the site does not cover yet. */
export default function TipIdeas({ tips }: { tips: Tip[] }) {
  const { t } = useTranslation()
  const { locale } = useSite()
  const titles = IDEAS.map((idea) => t(`content.tips.ideas.${idea}`, { lng: locale })).filter(
    (title) => !tips.some((tip) => tip.title === title),
  )
  if (titles.length === 0) return null

  return (
    <>
      <SectionHeading title={t('content.tips.ideasTitle')} />
      <Row canWrap gap="small">
        {titles.map((title) => (
          <FilterChip
            key={title}
            icon="add"
            label={title}
            onPress={() => router.push({ pathname: '/tips/new', params: { title } })}
          />
        ))}
      </Row>
    </>
  )
}
