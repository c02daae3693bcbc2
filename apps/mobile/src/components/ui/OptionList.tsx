import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useIsNarrow } from '@/hooks/useIsNarrow'
import { MAX_ROW_TITLE_FONT_SCALE, sizes, spacing } from '@/theme'

import Column from './Column'
import Icon from './Icon'
import ListGroup from './ListGroup'
import Touchable from './Touchable'
import Typography from './Typography'

export interface Option<Value extends string> {
  value: Value
  label: string
  description?: string
  /** Decoration, omitted where the texts need the whole row. */
  leading?: ReactNode
}

interface OptionListProps<Value extends string> {
  options: Option<Value>[]
  value: Value | null
  onChange(value: Value): void
}

export default function OptionList<Value extends string>({ options, value, onChange }: OptionListProps<Value>) {
  const isNarrow = useIsNarrow()
  return (
    <View role="radiogroup">
      <ListGroup>
        {options.map((option) => {
          const isChecked = option.value === value
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isChecked}
              onPress={() => onChange(option.value)}
              style={styles.option}
            >
              {!isNarrow && option.leading}
              <Column isFlexible gap="none">
                <Typography
                  variant={isChecked ? 'bodyStrong' : 'body'}
                  maxFontSizeMultiplier={MAX_ROW_TITLE_FONT_SCALE}
                >
                  {option.label}
                </Typography>
                {option.description && (
                  <Typography variant="caption" color="textSecondary">
                    {option.description}
                  </Typography>
                )}
              </Column>
              <Icon
                name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isChecked ? 'primary' : 'inputBorder'}
              />
            </Touchable>
          )
        })}
      </ListGroup>
    </View>
  )
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.gap,
  },
})
