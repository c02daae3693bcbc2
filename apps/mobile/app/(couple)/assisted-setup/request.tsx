import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { SECTION_EDITORS } from '@/components/assistance/setupSections'
import FieldFrame from '@/components/form/FieldFrame'
import TextField from '@/components/form/TextField'
import FormScreen from '@/components/screen/FormScreen'
import FilterChip from '@/components/ui/FilterChip'
import Notice from '@/components/ui/Notice'
import Row from '@/components/ui/Row'
import { useSetupRequestForm } from '@/hooks/useAssistedSetup'
import { SETUP_SECTIONS, type SetupSection } from '@/lib/api/assistance'
import { goBack } from '@/lib/navigation'

export default function SetupRequestRoute() {
  const { t } = useTranslation()
  const form = useSetupRequestForm(goBack)
  const { field: sections } = useController({ control: form.control, name: 'sections' })

  function toggleSection(section: SetupSection): void {
    sections.onChange(
      sections.value.includes(section)
        ? sections.value.filter((other) => other !== section)
        : [...sections.value, section],
    )
  }

  return (
    <FormScreen title={t('support.setup.form.title')} form={form} submitLabel={t('support.setup.form.submit')}>
      <TextField
        control={form.control}
        name="brief"
        label={t('support.setup.form.brief')}
        placeholder={t('support.setup.form.briefExample')}
        multiline
      />
      <FieldFrame label={t('support.setup.form.sections')} isOptional>
        <Row canWrap gap="small">
          {SETUP_SECTIONS.map((section) => (
            <FilterChip
              key={section}
              icon={SECTION_EDITORS[section].icon}
              label={t(`support.setup.sections.${section}`)}
              isSelected={sections.value.includes(section)}
              onPress={() => toggleSection(section)}
            />
          ))}
        </Row>
      </FieldFrame>
      <Notice icon="lock-closed-outline" message={t('support.setup.form.consent')} />
    </FormScreen>
  )
}
