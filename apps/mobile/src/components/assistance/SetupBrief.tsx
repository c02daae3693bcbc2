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
