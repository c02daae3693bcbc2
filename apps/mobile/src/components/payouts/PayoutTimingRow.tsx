import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import Sheet from '@/components/ui/Sheet'
import { useFormatters } from '@/hooks/useFormatters'
import type { Balance } from '@/lib/api/payouts'

const PAYOUT_STAGES = [
  { name: 'credit', icon: 'gift-outline' },
  { name: 'request', icon: 'wallet-outline' },
  { name: 'hold', icon: 'shield-checkmark-outline' },
  { name: 'transfer', icon: 'paper-plane-outline' },
] as const

/** Staff make each transfer, so the texts promise no delivery date. */
export default function PayoutTimingRow({ balance }: { balance: Balance }) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <ListItem icon="time-outline" title={t('payouts.timing.title')} onPress={() => setIsOpen(true)} />
      <Sheet title={t('payouts.timing.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {PAYOUT_STAGES.map(({ name, icon }) => (
            <ListItem
              key={name}
              icon={icon}
              title={t(`payouts.timing.${name}.title`)}
              subtitle={t(`payouts.timing.${name}.detail`, { minimum: formatMoney(balance.min_payout_cents) })}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  )
}
