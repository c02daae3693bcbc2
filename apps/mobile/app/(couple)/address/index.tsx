import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import CustomDomain from '@/components/address/CustomDomain'
import CardSkeleton from '@/components/screen/CardSkeleton'
import Screen from '@/components/screen/Screen'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Notice from '@/components/ui/Notice'
import QrCode from '@/components/ui/QrCode'
import SectionHeading from '@/components/ui/SectionHeading'
import Typography from '@/components/ui/Typography'
import { useDomain } from '@/hooks/useDomain'
import { usePublishing } from '@/hooks/usePublishing'
import { useShareSite } from '@/hooks/useShareSite'
import { useSite } from '@/hooks/useSite'
import { copyText } from '@/lib/feedback'
import { removeScheme } from '@/lib/urls'

export default function AddressRoute() {
  const { t } = useTranslation()
  const site = useSite()
  const publishing = usePublishing()
  const shareSite = useShareSite()

  return (
    <Screen title={t('address.title')} query={useDomain()} skeleton={<CardSkeleton pictureHeight={240} />}>
      {(domain) => (
        <>
          {site.status === 'draft' && (
            <Notice tone="warning" message={t('address.draft')}>
              <Button
                isCompact
                variant="gold"
                label={t('site.checklist.publish.action')}
                isLoading={publishing.isSaving}
                needsConnection
                onPress={() => publishing.setPublished(true)}
              />
            </Notice>
          )}
          <Card>
            <QrCode value={site.url} label={t('address.qrCode')} size={150} />
            <Typography variant="bodyStrong" align="center" selectable>
              {removeScheme(site.url)}
            </Typography>
            {site.status === 'published' && (
              <Button icon="share-outline" label={t('common.share')} onPress={shareSite} />
            )}
            <Button variant="muted" icon="copy-outline" label={t('address.copy')} onPress={() => copyText(site.url)} />
            <Button
              variant="text"
              isCompact
              label={t('address.change')}
              needsConnection
              onPress={() => router.push('/site-details')}
            />
          </Card>
          <SectionHeading title={t('address.domain.title')} />
          <CustomDomain domain={domain} />
        </>
      )}
    </Screen>
  )
}
