import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'

import { colors, fonts, MAX_CONTROL_FONT_SCALE, radii, spacing, textStyles } from '@/theme'

import Icon from './Icon'
import IconButton from './IconButton'

interface SearchFieldProps {
  value: string
  placeholder: string
  onChangeText(text: string): void
}

export default function SearchField({ value, placeholder, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation()
  return (
    <View style={styles.field}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={100}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" variant="plain" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.cardPadding,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: fonts.regular,
    fontSize: textStyles.body.fontSize,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
})
