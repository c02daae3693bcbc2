import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import SupportRow from '@/components/support/SupportRow'
import type { IconName } from '@/components/ui/Icon'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import SectionHeading from '@/components/ui/SectionHeading'
import { useFormatters } from '@/hooks/useFormatters'
import { useDesignOfLayout } from '@/hooks/useLayouts'
import { useSite } from '@/hooks/useSite'
import type { Summary } from '@/lib/api/summary'
import { removeScheme } from '@/lib/urls'

export default function SiteSections({ summary }: { summary: Summary }) {
  const { t } = useTranslation()
  const site = useSite()
  const { formatDate } = useFormatters()
  const design = useDesignOfLayout(site.effective_layout_id).data

  function renderRow(route: string, icon: IconName, title: string, subtitle?: string) {
    return <ListItem icon={icon} title={title} subtitle={subtitle} onPress={() => router.navigate(route)} />
  }

  return (
    <>
      <SectionHeading title={t('site.groups.sections')} />
      <ListGroup>
        {renderRow(
          '/story',
          'book-outline',
          t('content.story.title'),
          t(summary.has_story ? 'site.rows.storyDone' : 'site.rows.storyEmpty'),
        )}
        {renderRow(
          '/events',
          'calendar-outline',
          t('events.title'),
          t('site.rows.events', { count: summary.event_count }),
        )}
        {renderRow('/tips', 'bulb-outline', t('content.tips.title'), t('site.rows.tips', { count: summary.tip_count }))}
        {renderRow(
          '/gifts',
          'gift-outline',
          t('site.sections.gifts'),
          t('site.rows.gifts', { count: summary.gift_item_count }),
        )}
        {renderRow(
          '/albums',
          'images-outline',
          t('site.sections.album'),
          t('site.rows.photos', { count: summary.photo_count }),
        )}
        {renderRow(
          '/music',
          'musical-notes-outline',
          t('music.title'),
          t('site.rows.tracks', { count: summary.track_count }),
        )}
      </ListGroup>

      <SectionHeading title={t('site.groups.look')} />
      <ListGroup>
        {renderRow('/layouts', 'color-palette-outline', t('site.sections.layout'), design?.name)}
        {renderRow(
          '/cover',
          'image-outline',
          t('content.cover.title'),
          t(summary.has_cover_photo ? 'site.rows.coverDone' : 'site.rows.coverEmpty'),
        )}
        {renderRow('/cards', 'mail-open-outline', t('site.sections.cards'), t('site.rows.cards'))}
      </ListGroup>

      <SectionHeading title={t('site.groups.settings')} />
      <ListGroup>
        {renderRow(
          '/site-details',
          'heart-outline',
          t('site.sections.details'),
          `${formatDate(site.wedding_date, 'long')} · ${site.city}`,
        )}
        {renderRow('/address', 'link-outline', t('address.title'), removeScheme(site.url))}
        {renderRow(
          '/assisted-setup',
          'sparkles-outline',
          t('site.sections.assistedSetup'),
          t(site.assist_granted ? 'site.rows.assistActive' : 'site.rows.assistOffer'),
        )}
        <SupportRow />
      </ListGroup>
    </>
  )
}
