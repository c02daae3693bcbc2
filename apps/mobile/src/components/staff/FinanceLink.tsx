import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import Card from '@/components/ui/Card'
import ListItem from '@/components/ui/ListItem'

export default function FinanceLink() {
  const { t } = useTranslation()
  return (
    <Card isFlush>
      <ListItem
        icon="wallet-outline"
        title={t('staff.finance.title')}
        subtitle={t('staff.finance.subtitle')}
        onPress={() => router.push('/staff/finance')}
      />
    </Card>
  )
}
