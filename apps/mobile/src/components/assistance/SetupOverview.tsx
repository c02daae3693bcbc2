import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import EmptyState from '@/components/screen/EmptyState'
import ActionButton from '@/components/ui/ActionButton'
import Button from '@/components/ui/Button'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import Notice from '@/components/ui/Notice'
import { useRevokeSetup } from '@/hooks/useAssistedSetup'
import type { SetupJob } from '@/lib/api/assistance'

import SetupBrief from './SetupBrief'
import SetupProgress from './SetupProgress'

export default function SetupOverview({ job }: { job: SetupJob | null }) {
  const { t } = useTranslation()
  const revocation = useRevokeSetup()

  function openRequestForm(): void {
    router.push('/assisted-setup/request')
  }

  if (!job) {
    return (
      <>
        <EmptyState
          icon="color-wand-outline"
          title={t('support.setup.intro.title')}
          message={t('support.setup.intro.message')}
          action={{ label: t('support.setup.request'), needsConnection: true, onPress: openRequestForm }}
        />
        <ListGroup>
          <ListItem
            icon="lock-closed-outline"
            title={t('support.setup.scope.title')}
            subtitle={t('support.setup.scope.message')}
          />
          <ListItem
            icon="eye-outline"
            title={t('support.setup.control.title')}
            subtitle={t('support.setup.control.message')}
          />
        </ListGroup>
      </>
    )
  }
  return (
    <>
      <Notice
        tone={job.ended_at ? 'neutral' : 'success'}
        icon={job.ended_at ? 'lock-closed-outline' : 'lock-open-outline'}
        message={t(job.ended_at ? 'support.setup.accessEnded' : 'support.setup.accessGranted')}
      />
      <SetupProgress job={job} />
      <SetupBrief job={job} />
      {job.ended_at ? (
        <Button variant="secondary" label={t('support.setup.requestAgain')} needsConnection onPress={openRequestForm} />
      ) : (
        <ActionButton
          variant="danger"
          label={t('support.setup.revoke.label')}
          confirmation={{
            title: t('support.setup.revoke.title'),
            message: t('support.setup.revoke.message'),
            confirmLabel: t('support.setup.revoke.label'),
          }}
          onAction={revocation.mutateAsync}
        />
      )}
    </>
  )
}
