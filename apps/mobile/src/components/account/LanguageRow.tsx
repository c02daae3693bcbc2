import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import ListItem from '@/components/ui/ListItem'
import OptionList from '@/components/ui/OptionList'
import Sheet from '@/components/ui/Sheet'
import Typography from '@/components/ui/Typography'
import { useChangeLanguage } from '@/hooks/useAccount'
import { useUser } from '@/hooks/useUser'
import { type Language, LANGUAGE_NAMES, LANGUAGES } from '@/i18n/translations'
import { showErrorToast } from '@/lib/feedback'

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }))

export default function LanguageRow() {
  const { t } = useTranslation()
  const { locale } = useUser()
  const change = useChangeLanguage()
  const [isOpen, setIsOpen] = useState(false)

  function selectLanguage(language: Language): void {
    setIsOpen(false)
    change.mutate(language, { onError: showErrorToast })
  }

  return (
    <>
      <ListItem
        icon="language-outline"
        title={t('account.language.title')}
        subtitle={LANGUAGE_NAMES[locale]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('account.language.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <OptionList options={OPTIONS} value={locale} onChange={selectLanguage} />
        <Typography variant="caption" color="textSecondary">
          {t('account.language.hint')}
        </Typography>
      </Sheet>
    </>
  )
}
