import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import TextField from '@/components/form/TextField'
import FormScreen from '@/components/screen/FormScreen'
import Column from '@/components/ui/Column'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import SectionHeading from '@/components/ui/SectionHeading'
import { useOpenSiteForm, useRecentSites } from '@/hooks/useOpenSiteForm'

function openSite(slug: string): void {
  router.push(`/s/${slug}`)
}

export default function OpenSiteRoute() {
  const { t } = useTranslation()
  const form = useOpenSiteForm(openSite)
  const recentSites = useRecentSites()

  return (
    <FormScreen
      title={t('guestSite.open.title')}
      subtitle={t('guestSite.open.subtitle')}
      form={form}
      submitLabel={t('guestSite.open.submit')}
      confirmsDiscard={false}
    >
      <TextField
        control={form.control}
        name="address"
        label={t('guestSite.open.label')}
        hint={t('guestSite.open.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="url"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      {recentSites.length > 0 && (
        <Column>
          <SectionHeading title={t('guestSite.open.recent')} />
          <ListGroup>
            {recentSites.map(({ slug, coupleNames, dateText }) => (
              <ListItem
                key={slug}
                icon="heart-outline"
                title={coupleNames}
                subtitle={dateText}
                onPress={() => openSite(slug)}
              />
            ))}
          </ListGroup>
        </Column>
      )}
    </FormScreen>
  )
}
