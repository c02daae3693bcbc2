import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import Column from '@/components/ui/Column'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import QrCode from '@/components/ui/QrCode'
import Sheet from '@/components/ui/Sheet'
import Typography from '@/components/ui/Typography'
import type { Guest } from '@/lib/api/guests'
import { copyText, shareText } from '@/lib/feedback'

export default function PersonalInvitation({ guest }: { guest: Guest }) {
  const { t } = useTranslation()
  const [isQrOpen, setIsQrOpen] = useState(false)

  return (
    <>
      <ListGroup>
        <ListItem
          icon="key-outline"
          title={guest.invite_code}
          subtitle={t('guests.page.code')}
          actionIcon="copy-outline"
          onPress={() => copyText(guest.invite_code)}
        />
        <ListItem
          icon="link-outline"
          title={t('guests.page.link')}
          subtitle={t('guests.page.linkHint')}
          actionIcon="share-outline"
          onPress={() => shareText(guest.personal_url)}
        />
        <ListItem
          icon="qr-code-outline"
          title={t('guests.page.qr')}
          subtitle={t('guests.page.qrHint')}
          onPress={() => setIsQrOpen(true)}
        />
        <ListItem
          icon="image-outline"
          title={t('guests.page.card')}
          subtitle={t('guests.page.cardHint')}
          onPress={() => router.push({ pathname: '/cards', params: { guestId: guest.id } })}
        />
      </ListGroup>
      <Sheet title={guest.name} isOpen={isQrOpen} onClose={() => setIsQrOpen(false)}>
        <QrCode value={guest.personal_url} label={t('guests.page.qr')} />
        <Column gap="none">
          <Typography variant="figure" align="center" selectable>
            {guest.invite_code}
          </Typography>
          <Typography variant="caption" color="textSecondary" align="center">
            {t('guests.page.qrInstruction')}
          </Typography>
        </Column>
      </Sheet>
    </>
  )
}
