import { useTranslation } from 'react-i18next'

import Card from '@/components/ui/Card'
import SwitchRow from '@/components/ui/SwitchRow'
import { useIsOnline } from '@/hooks/useConnection'
import { useSetAutoplay } from '@/hooks/useMusic'
import { useSite } from '@/hooks/useSite'
import { showErrorToast } from '@/lib/feedback'

export default function AutoplaySwitch() {
  const { t } = useTranslation()
  const site = useSite()
  const isOnline = useIsOnline()
  const autoplay = useSetAutoplay()

  return (
    <Card isFlush>
      <SwitchRow
        title={t('music.autoplay.title')}
        subtitle={t('music.autoplay.subtitle')}
        value={autoplay.isPending ? autoplay.variables : site.music_autoplay}
        isDisabled={!isOnline || autoplay.isPending}
        onChange={(isEnabled) => autoplay.mutate(isEnabled, { onError: showErrorToast })}
      />
    </Card>
  )
}
