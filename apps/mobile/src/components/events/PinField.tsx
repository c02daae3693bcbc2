import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import FieldFrame from '@/components/form/FieldFrame'
import Button from '@/components/ui/Button'
import Notice from '@/components/ui/Notice'
import { useEvents } from '@/hooks/useEvents'
import { useSite } from '@/hooks/useSite'
import { getCountry } from '@/lib/countries'
import { type EventFormValues, getEventPin } from '@/lib/eventForm'
import { getServices } from '@/lib/services'
import { cardSurface } from '@/theme'

export default function PinField({ control }: { control: Control<EventFormValues> }) {
  const { t } = useTranslation()
  const site = useSite()
  const otherPin = useEvents().data?.map(getEventPin).find(Boolean)
  const { field } = useController({ control, name: 'pin' })
  const { PinMap } = getServices()

  if (!PinMap) return <Notice icon="map-outline" message={t('events.form.noMap')} />
  return (
    <FieldFrame
      label={t('events.form.pin')}
      isOptional
      hint={t(field.value ? 'events.form.pinMoveHint' : 'events.form.pinHint')}
    >
      <View style={styles.map}>
        <PinMap
          pin={field.value}
          center={otherPin ?? getCountry(site.country_code).map_center}
          onPinChange={field.onChange}
        />
      </View>
      {field.value && (
        <Button
          variant="muted"
          isCompact
          icon="close"
          label={t('events.form.removePin')}
          onPress={() => field.onChange(null)}
        />
      )}
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  map: { ...cardSurface, height: 240, overflow: 'hidden' },
})
