import { useRef, useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { EnrichedTextInput, type EnrichedTextInputInstance, type OnChangeStateEvent } from 'react-native-enriched-html'

import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Touchable from '@/components/ui/Touchable'
import Typography from '@/components/ui/Typography'
import { unwrapRichText, wrapRichText } from '@/lib/richText'
import { colors, fonts, radii, sizes, spacing, textStyles } from '@/theme'

import FieldFrame from './FieldFrame'
import { fieldStyles } from './fieldStyles'
import type { FieldProps } from './types'

const FORMATS = [
  { name: 'bold', command: 'toggleBold' },
  { name: 'italic', command: 'toggleItalic' },
  { name: 'h3', command: 'toggleH3' },
  { name: 'unorderedList', command: 'toggleUnorderedList' },
  { name: 'orderedList', command: 'toggleOrderedList' },
] as const

const HTML_STYLE = {
  h3: { fontSize: textStyles.heading.fontSize, bold: true },
  a: { color: colors.goldText },
  ul: { bulletColor: colors.goldText, bulletSize: 6 },
}

export default function RichTextField<Values extends FieldValues>({
  control,
  name,
  placeholder,
  ...frame
}: FieldProps<Values> & { placeholder: string }) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name })
  const editor = useRef<EnrichedTextInputInstance>(null)
  const [initialHtml] = useState(() => wrapRichText(field.value))
  const [formatState, setFormatState] = useState<OnChangeStateEvent>()

  return (
    <FieldFrame {...frame} errorCode={fieldState.error?.message}>
      <View style={[fieldStyles.box, styles.box, fieldState.invalid && fieldStyles.invalid]}>
        <Row gap="tiny" style={styles.toolbar}>
          {FORMATS.map(({ name: formatName, command }) => {
            const isActive = Boolean(formatState?.[formatName].isActive)
            const color = isActive ? 'textOnPrimary' : 'textPrimary'
            return (
              <Touchable
                key={formatName}
                aria-label={t(`content.formats.${formatName}.label`)}
                aria-selected={isActive}
                onPress={() => editor.current?.[command]()}
                style={[styles.tool, isActive && styles.activeTool]}
              >
                {formatName === 'unorderedList' ? (
                  <Icon name="list" color={color} />
                ) : (
                  <Typography
                    variant="bodyStrong"
                    color={color}
                    allowFontScaling={false}
                    style={formatName === 'italic' && styles.italic}
                  >
                    {t(`content.formats.${formatName}.symbol`)}
                  </Typography>
                )}
              </Touchable>
            )
          })}
        </Row>
        <EnrichedTextInput
          ref={editor}
          accessibilityLabel={frame.label}
          defaultValue={initialHtml}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          htmlStyle={HTML_STYLE}
          style={styles.editor}
          onChangeHtml={({ nativeEvent }) => field.onChange(unwrapRichText(nativeEvent.value))}
          onChangeState={({ nativeEvent }) => setFormatState(nativeEvent)}
        />
      </View>
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  box: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingHorizontal: 0, overflow: 'hidden' },
  toolbar: { padding: spacing.tiny, backgroundColor: colors.muted },
  tool: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  activeTool: { backgroundColor: colors.primary },
  italic: { fontFamily: fonts.medium, transform: [{ skewX: '-12deg' }] },
  editor: {
    minHeight: 220,
    maxHeight: 340,
    // The system font has the italic and bold faces that the editor switches between.
    fontFamily: 'system-ui',
    padding: spacing.cardPadding,
    color: colors.textPrimary,
    fontSize: textStyles.body.fontSize,
    lineHeight: textStyles.body.lineHeight,
  },
})
