export default function LegalTextRoute() {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const document = useLocalSearchParams().document === 'terms' ? 'terms' : 'privacy'
  const skeleton = (
    <>
      <Skeleton height={110} />
      <Skeleton height={380} />
    </>
  )

  return (
    <Screen title={t(`account.legal.${document}`)} query={useLegalText(document)} skeleton={skeleton}>
      {({ summary, revised_on: revisedOn, sections }) => (
        <>
          <Typography variant="caption" color="textSecondary">
            {t('account.legal.revisedOn', { date: formatDate(revisedOn, 'long') })}
          </Typography>
          <Card>
            <Typography variant="bodyStrong">{summary}</Typography>
          </Card>
          {sections.map(({ heading, paragraphs }) => (
            <Column key={heading} gap="small">
              <SectionHeading title={heading} />
              {paragraphs.map((paragraph) => (
                <Typography key={paragraph} color="textSecondary" selectable>
                  {paragraph}
                </Typography>
              ))}
            </Column>
          ))}
        </>
      )}
    </Screen>
  )
}
