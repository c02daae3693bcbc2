import { StyleSheet } from 'react-native'

import { colors, fonts, radii, sizes, spacing, textStyles } from '@/theme'

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.cardPadding,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  disabled: { backgroundColor: colors.muted, borderColor: colors.border },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    fontFamily: fonts.regular,
    fontSize: textStyles.body.fontSize,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  pickerValue: { flex: 1, paddingVertical: spacing.gap },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
})
