import { useTranslation } from 'react-i18next'

import Badge from '@/components/ui/Badge'
import Card from '@/components/ui/Card'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import type { SetupJob } from '@/lib/api/assistance'

import { SECTION_EDITORS } from './setupSections'

export default function SetupBrief({ job }: { job: SetupJob }) {
  const { t } = useTranslation()
  return (
    <Card>
      <Typography variant="label" color="goldText">
        {t('support.setup.brief')}
      </Typography>
      <Typography selectable>{job.brief}</Typography>
      {job.sections.length > 0 && (
        <Row canWrap gap="small">
          {job.sections.map((section) => (
            <Badge key={section} icon={SECTION_EDITORS[section].icon} label={t(`support.setup.sections.${section}`)} />
          ))}
        </Row>
      )}
    </Card>
  )
}
