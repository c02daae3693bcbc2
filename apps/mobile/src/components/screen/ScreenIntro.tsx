import { useTranslation } from 'react-i18next'

import { useIsNarrow } from '@/hooks/useIsNarrow'
import Column from '@/components/ui/Column'
import Notice from '@/components/ui/Notice'
import Typography from '@/components/ui/Typography'
import { useIsOnline } from '@/hooks/useConnection'
import type { ScreenQuery } from '@/hooks/useScreenQuery'

import type { ScreenFrameProps } from './ScreenFrame'

type ScreenIntroProps = Pick<ScreenFrameProps, 'title' | 'subtitle' | 'kind'> & { query?: ScreenQuery<unknown> }

/** The top of the scrolling content: the large title, its explanation, and a warning when the data is stale. */
export default function ScreenIntro({ title, subtitle, kind = 'pushed', query }: ScreenIntroProps) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const isStale = useIsOnline() && query?.data !== undefined && query.error instanceof Error

  return (
    <>
      {(kind === 'pushed' || Boolean(subtitle)) && (
        <Column gap="tiny">
          {kind === 'pushed' && <Typography variant="title">{title}</Typography>}
          {Boolean(subtitle) && (
            <Typography variant={isNarrow ? 'caption' : 'body'} color="textSecondary">
              {subtitle}
            </Typography>
          )}
        </Column>
      )}
      {isStale && <Notice tone="warning" message={t('common.refreshFailed')} />}
    </>
  )
}
