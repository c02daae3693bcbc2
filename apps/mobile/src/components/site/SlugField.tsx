import { useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import TextField from '@/components/form/TextField'
import Icon from '@/components/ui/Icon'
import { type SiteForm, useSlugAvailability } from '@/hooks/useSiteForms'
import { normalizeSlugInput } from '@/lib/slugs'
import { formatSiteHost } from '@/lib/urls'
import { colors } from '@/theme'

export default function SlugField({ form }: { form: SiteForm }) {
  const { t } = useTranslation()
  const slug = useWatch({ control: form.control, name: 'slug' })
  const { isChecking, result } = useSlugAvailability(slug)
  const isSavedSlug = slug === useFormState({ control: form.control }).defaultValues?.slug
  const address = formatSiteHost(slug)

  return (
    <TextField
      control={form.control}
      name="slug"
      label={t('site.form.slug')}
      hint={result?.available && !isSavedSlug ? t('site.form.slugAvailable', { address }) : t('site.form.slugHint')}
      errorCode={result?.reason ?? undefined}
      transform={normalizeSlugInput}
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="url"
      isLast
      leading={<Icon name="link-outline" color="textSecondary" />}
      trailing={
        isChecking ? (
          <ActivityIndicator color={colors.goldText} />
        ) : (
          result?.available && <Icon name="checkmark-circle" color="success" />
        )
      }
    />
  )
}
