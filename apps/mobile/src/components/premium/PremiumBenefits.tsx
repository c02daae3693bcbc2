import { useTranslation } from 'react-i18next'

import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'

const BENEFITS = [
  { name: 'layouts', icon: 'color-palette-outline' },
  { name: 'cards', icon: 'mail-open-outline' },
  { name: 'switching', icon: 'swap-horizontal-outline' },
] as const

export default function PremiumBenefits() {
  const { t } = useTranslation()
  return (
    <ListGroup>
      {BENEFITS.map(({ name, icon }) => (
        <ListItem
          key={name}
          icon={icon}
          title={t(`premium.benefits.${name}.title`)}
          subtitle={t(`premium.benefits.${name}.detail`)}
        />
      ))}
    </ListGroup>
  )
}
