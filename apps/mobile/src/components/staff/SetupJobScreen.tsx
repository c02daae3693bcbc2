import { type Href, router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import SetupBrief from '@/components/assistance/SetupBrief'
import SetupProgress from '@/components/assistance/SetupProgress'
import { SECTION_EDITORS } from '@/components/assistance/setupSections'
import Screen from '@/components/screen/Screen'
import ActionButton from '@/components/ui/ActionButton'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import Notice from '@/components/ui/Notice'
import SectionHeading from '@/components/ui/SectionHeading'
import { useFormatters } from '@/hooks/useFormatters'
import { useCompleteSetupJob, useStartSetupJob } from '@/hooks/useSetupJobs'
import { useUser } from '@/hooks/useUser'
import { SETUP_SECTIONS } from '@/lib/api/assistance'
import type { StaffSetupJob } from '@/lib/api/staffConsole'
import { assistedSiteId$ } from '@/lib/session'
import { formatCoupleNames } from '@/lib/text'

import SitePreviewButton from './SitePreviewButton'

export default function SetupJobScreen({ job }: { job: StaffSetupJob }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const start = useStartSetupJob()
  const completion = useCompleteSetupJob()
  const isOwnJob = job.assignee_id === useUser().id
  const isActive = job.ended_at === null

  function openEditor(href: Href): void {
    assistedSiteId$.set(job.site.id)
    router.push(href)
  }

  const footer = isOwnJob ? (
    <ActionButton
      icon="checkmark-done"
      label={t('staff.jobs.complete.label')}
      confirmation={{
        title: t('staff.jobs.complete.title'),
        message: t('staff.jobs.complete.message'),
        confirmLabel: t('staff.jobs.complete.label'),
        isDestructive: false,
      }}
      onAction={() => completion.mutateAsync(job.id)}
    />
  ) : (
    <ActionButton
      label={t(job.assignee_id ? 'staff.jobs.takeOver' : 'staff.jobs.start')}
      onAction={() => start.mutateAsync(job.id)}
    />
  )

  return (
    <Screen
      title={formatCoupleNames(job.site)}
      subtitle={`${formatDate(job.site.wedding_date, 'long')} · ${job.site.city}`}
      footer={isActive && footer}
    >
      {!isActive && <Notice icon="lock-closed-outline" message={t('staff.jobs.accessEnded')} />}
      <SetupBrief job={job} />
      {isActive && isOwnJob && (
        <>
          <SectionHeading title={t('staff.jobs.editors')} trailing={<SitePreviewButton siteId={job.site.id} />} />
          <ListGroup>
            {SETUP_SECTIONS.map((section) => (
              <ListItem
                key={section}
                icon={SECTION_EDITORS[section].icon}
                title={t(`support.setup.sections.${section}`)}
                subtitle={job.sections.includes(section) ? t('staff.jobs.requestedSection') : undefined}
                onPress={() => openEditor(SECTION_EDITORS[section].href)}
              />
            ))}
            <ListItem icon="image-outline" title={t('staff.jobs.cover')} onPress={() => openEditor('/cover')} />
          </ListGroup>
        </>
      )}
      <SetupProgress job={job} />
    </Screen>
  )
}
