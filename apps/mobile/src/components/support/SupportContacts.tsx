import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import type { IconName } from '@/components/ui/Icon'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import SectionHeading from '@/components/ui/SectionHeading'
import { useSupportContacts } from '@/hooks/useSupport'
import type { SupportContact } from '@/lib/api/support'
import { copyText } from '@/lib/feedback'

const ICONS: Record<SupportContact['kind'], IconName> = {
  whatsapp: 'logo-whatsapp',
  phone: 'call-outline',
  email: 'mail-outline',
  instagram: 'logo-instagram',
  facebook: 'logo-facebook',
}

/** A tablet cannot call, and a phone may have no mail app, so the address is copied instead. */
function openContact({ url, label }: SupportContact): void {
  Linking.openURL(url).catch(() => copyText(label))
}

export default function SupportContacts() {
  const { t } = useTranslation()
  const { data: contacts = [] } = useSupportContacts()
  if (contacts.length === 0) return null

  return (
    <>
      <SectionHeading title={t('support.contacts.title')} />
      <ListGroup>
        {contacts.map((contact) => (
          <ListItem
            key={contact.kind}
            icon={ICONS[contact.kind]}
            title={t(`support.contacts.${contact.kind}`)}
            subtitle={contact.label}
            actionIcon="open-outline"
            onPress={() => openContact(contact)}
            onLongPress={() => copyText(contact.label)}
          />
        ))}
      </ListGroup>
    </>
  )
}
