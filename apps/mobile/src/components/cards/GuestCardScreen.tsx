import { useTranslation } from 'react-i18next'

import Screen from '@/components/screen/Screen'
import Skeleton from '@/components/screen/Skeleton'
import Notice from '@/components/ui/Notice'
import { useGuestCard } from '@/hooks/useCards'
import { useSite } from '@/hooks/useSite'

import CardPicture from './CardPicture'
import CardShareButtons from './CardShareButtons'

/** The invitation with one guest's name, code and QR. */
export default function GuestCardScreen({ guestId }: { guestId: string }) {
  const { t } = useTranslation()
  const site = useSite()
  const cardQuery = useGuestCard(guestId)
  const fileStem = `${t('cards.fileStems.invitation')}-${site.slug}`

  return (
    <Screen
      title={t('cards.personal.title')}
      subtitle={t('cards.personal.subtitle')}
      query={cardQuery}
      skeleton={<Skeleton height={500} />}
      footer={cardQuery.data && <CardShareButtons files={cardQuery.data} fileStem={fileStem} />}
    >
      {(files) => (
        <>
          {site.status === 'draft' && <Notice tone="warning" message={t('cards.draftNotice')} />}
          <CardPicture key={files.image_url} url={files.image_url} label={t('cards.personal.title')} />
        </>
      )}
    </Screen>
  )
}
