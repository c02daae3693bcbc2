import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import IconButton from '@/components/ui/IconButton'

import TextField, { type TextFieldProps } from './TextField'

export default function PasswordField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { t } = useTranslation()
  const [isVisible, setIsVisible] = useState(false)

  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  )
}
