import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import TextField from '@/components/form/TextField'
import ImportReviewScreen from '@/components/guestImport/ImportReviewScreen'
import FormScreen from '@/components/screen/FormScreen'
import { type ImportDraft, usePastedNamesForm } from '@/hooks/useGuestImport'

export default function PasteRoute() {
  const { t } = useTranslation()
  const [draft, setDraft] = useState<ImportDraft>()
  const form = usePastedNamesForm(setDraft)
  if (draft) return <ImportReviewScreen draft={draft} onChangeSource={() => setDraft(undefined)} />

  return (
    <FormScreen title={t('guests.import.paste')} form={form} submitLabel={t('common.continue')}>
      <TextField
        control={form.control}
        name="text"
        label={t('guests.import.names')}
        hint={t('guests.import.namesHint')}
        placeholder={t('guests.import.namesExample')}
        autoCapitalize="words"
        autoCorrect={false}
        multiline
        style={styles.names}
      />
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  names: { height: 220 },
})
