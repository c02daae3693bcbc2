import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import Icon, { type IconName } from '@/components/ui/Icon'
import Touchable from '@/components/ui/Touchable'
import Typography from '@/components/ui/Typography'

import { fieldStyles } from './fieldStyles'

interface PickerBoxProps {
  label: string
  valueText: string | undefined
  icon: IconName
  isInvalid: boolean
  isDisabled?: boolean
  onPress(): void
}

/** Looks like a text field and opens a picker. */
export default function PickerBox({ label, valueText, icon, isInvalid, isDisabled, onPress }: PickerBoxProps) {
  const { t } = useTranslation()
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      disabled={isDisabled}
      onPress={() => {
        Keyboard.dismiss()
        onPress()
      }}
      style={[fieldStyles.box, isInvalid && fieldStyles.invalid, isDisabled && fieldStyles.disabled]}
    >
      <Typography style={fieldStyles.pickerValue} color={valueText ? 'textPrimary' : 'textSecondary'}>
        {valueText || t('common.choose')}
      </Typography>
      <Icon name={icon} color="textSecondary" />
    </Touchable>
  )
}
