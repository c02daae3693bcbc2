import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Button from '@/components/ui/Button'
import Column from '@/components/ui/Column'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'

export default function LegalLinks() {
  const { t } = useTranslation()
  return (
    <Column gap="none">
      <Typography variant="caption" color="textSecondary" align="center">
        {t('account.legal.consent')}
      </Typography>
      <Row canWrap gap="tiny" style={styles.links}>
        <Button isCompact variant="text" label={t('account.legal.terms')} onPress={() => router.push('/legal/terms')} />
        <Button
          isCompact
          variant="text"
          label={t('account.legal.privacy')}
          onPress={() => router.push('/legal/privacy')}
        />
      </Row>
    </Column>
  )
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } })
