import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Row from '@/components/ui/Row'
import Touchable from '@/components/ui/Touchable'
import Typography from '@/components/ui/Typography'
import { LANGUAGE_NAMES, LANGUAGES, setLanguage } from '@/i18n/translations'
import { sizes, spacing } from '@/theme'

export default function LanguageLinks() {
  const { i18n } = useTranslation()
  return (
    <Row canWrap gap="tiny" role="radiogroup" style={styles.row}>
      {LANGUAGES.map((language) => {
        const isChecked = language === i18n.language
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={isChecked}
            onPress={() => setLanguage(language)}
            style={styles.link}
          >
            <Typography variant={isChecked ? 'label' : 'caption'} color={isChecked ? 'textPrimary' : 'textSecondary'}>
              {LANGUAGE_NAMES[language]}
            </Typography>
          </Touchable>
        )
      })}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.gap },
})
