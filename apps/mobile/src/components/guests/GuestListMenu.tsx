import { type Href, router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import IconButton from '@/components/ui/IconButton'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import Sheet from '@/components/ui/Sheet'

export default function GuestListMenu({ onSelectGuests }: { onSelectGuests(): void }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const buildNavigation = (href: Href) => () => router.push(href)
  const entries = [
    { key: 'send', icon: 'paper-plane-outline', onPress: buildNavigation('/guests/send') },
    { key: 'select', icon: 'checkmark-circle-outline', onPress: onSelectGuests },
    { key: 'import', icon: 'cloud-upload-outline', onPress: buildNavigation('/guests/import') },
    { key: 'export', icon: 'download-outline', onPress: buildNavigation('/guests/export') },
  ] as const

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('guests.menu.title')} onPress={() => setIsOpen(true)} />
      <Sheet title={t('guests.menu.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {entries.map(({ key, icon, onPress }) => (
            <ListItem
              key={key}
              icon={icon}
              title={t(`guests.menu.${key}.title`)}
              subtitle={t(`guests.menu.${key}.subtitle`)}
              onPress={() => {
                setIsOpen(false)
                onPress()
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  )
}
