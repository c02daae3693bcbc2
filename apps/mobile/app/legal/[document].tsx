import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import Screen from '@/components/screen/Screen'
import Skeleton from '@/components/screen/Skeleton'
import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import IconCircle from '@/components/ui/IconCircle'
import SectionHeading from '@/components/ui/SectionHeading'
import Typography from '@/components/ui/Typography'
import { useLegalText } from '@/hooks/useAccount'
import { useFormatters } from '@/hooks/useFormatters'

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
            <IconCircle icon={document === 'terms' ? 'document-text-outline' : 'shield-checkmark-outline'} />
            <Typography>{summary}</Typography>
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
