import { router } from 'expo-router'
import { openBrowserAsync } from 'expo-web-browser'
import { useTranslation } from 'react-i18next'

import DeletionNotice from '@/components/account/DeletionNotice'
import RsvpSummaryCard from '@/components/guests/RsvpSummaryCard'
import CardSkeleton from '@/components/screen/CardSkeleton'
import ListSkeleton from '@/components/screen/ListSkeleton'
import Screen from '@/components/screen/Screen'
import FigureCard from '@/components/site/FigureCard'
import SetupChecklist from '@/components/site/SetupChecklist'
import SiteCard from '@/components/site/SiteCard'
import SiteSections from '@/components/site/SiteSections'
import Button from '@/components/ui/Button'
import IconButton from '@/components/ui/IconButton'
import Notice from '@/components/ui/Notice'
import Row from '@/components/ui/Row'
import { useFormatters } from '@/hooks/useFormatters'
import { useShareSite } from '@/hooks/useShareSite'
import { useSite } from '@/hooks/useSite'
import { useSummary } from '@/hooks/useSummary'
import { showErrorToast } from '@/lib/feedback'
import { resolveUrl } from '@/lib/urls'

export default function MySiteRoute() {
  const { t } = useTranslation()
  const site = useSite()
  const shareSite = useShareSite()
  const { formatMoney } = useFormatters()
  const isPublished = site.status === 'published'

  const actions = (
    <>
      <IconButton
        icon="eye-outline"
        label={t('site.preview')}
        needsConnection
        onPress={() => openBrowserAsync(resolveUrl(site.preview_url)).catch(showErrorToast)}
      />
      {isPublished && <IconButton icon="share-outline" label={t('common.share')} onPress={shareSite} />}
    </>
  )
  const skeleton = (
    <>
      <CardSkeleton pictureHeight={190} />
      <CardSkeleton />
      <ListSkeleton />
    </>
  )

  return (
    <Screen kind="tab" title={t('common.tabs.site')} actions={actions} query={useSummary()} skeleton={skeleton}>
      {(summary) => (
        <>
          <DeletionNotice />
          <SiteCard />
          {isPublished && site.layout_id !== site.effective_layout_id && (
            <Notice tone="warning" message={t('site.premiumLapsed')}>
              <Button isCompact variant="gold" label={t('site.renewPremium')} onPress={() => router.push('/premium')} />
            </Notice>
          )}
          <SetupChecklist summary={summary} />
          {summary.rsvp_counts.invitations.total > 0 && (
            <RsvpSummaryCard counts={summary.rsvp_counts} onPress={() => router.navigate('/guests')} />
          )}
          <Row canWrap>
            <FigureCard
              label={t('site.figures.gifts')}
              value={formatMoney(summary.gift_total_cents)}
              onPress={() => router.push('/payouts')}
            />
            <FigureCard
              label={t('site.figures.messages')}
              value={String(summary.unread_message_count)}
              onPress={() => router.navigate('/messages')}
            />
          </Row>
          <SiteSections summary={summary} />
        </>
      )}
    </Screen>
  )
}
