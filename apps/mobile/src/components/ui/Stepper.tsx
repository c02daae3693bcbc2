import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import IconButton from './IconButton'
import Row from './Row'
import Typography from './Typography'

interface StepperProps {
  label: string
  value: number
  minimum: number
  maximum: number
  onChange(value: number): void
}

export default function Stepper({ label, value, minimum, maximum, onChange }: StepperProps) {
  const { t } = useTranslation()
  return (
    <Row gap="tiny">
      <IconButton
        icon="remove"
        label={`${t('common.decrease')}: ${label}`}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Typography variant="bodyStrong" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Typography>
      <IconButton
        icon="add"
        label={`${t('common.increase')}: ${label}`}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  value: { minWidth: 36 },
})
