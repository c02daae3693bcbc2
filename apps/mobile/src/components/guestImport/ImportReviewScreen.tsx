import { router } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import ListScreen from '@/components/screen/ListScreen'
import Button from '@/components/ui/Button'
import ChipRow from '@/components/ui/ChipRow'
import FilterChip from '@/components/ui/FilterChip'
import ListRowFrame from '@/components/ui/ListRowFrame'
import Notice from '@/components/ui/Notice'
import { type ImportDraft, useImportReview } from '@/hooks/useGuestImport'
import { translateError } from '@/i18n/errors'
import { joinTotals } from '@/i18n/guestTotals'
import { showToast } from '@/lib/feedback'

import ColumnMapping from './ColumnMapping'
import ImportRow, { type ImportItem } from './ImportRow'

const LIST_TABS = ['guests', 'warnings', 'duplicates'] as const

type Tab = (typeof LIST_TABS)[number] | 'columns'

export default function ImportReviewScreen({ draft, onChangeSource }: { draft: ImportDraft; onChangeSource(): void }) {
  const { t } = useTranslation()
  const review = useImportReview(draft)
  const { preview, correction, commit } = review
  const isFile = 'file' in draft.source
  const [tab, setTab] = useState<Tab>(isFile && preview.guests.length > 0 ? 'columns' : 'guests')
  const items: ImportItem[] = tab === 'columns' ? [] : preview[tab]
  const error = correction.error ?? commit.error
  const peopleCount = preview.guests.reduce((sum, guest) => sum + guest.seats, 0)
  const totals = [
    t('guests.import.newCount', { count: preview.guests.length }),
    t('guests.peopleCount', { count: peopleCount }),
  ]
  const columnsChip = (
    <FilterChip label={t('guests.import.columns')} isSelected={tab === 'columns'} onPress={() => setTab('columns')} />
  )

  // Going back returns to the source, so that pasted names are not lost.
  usePreventRemove(!commit.isSuccess, onChangeSource)
  useEffect(() => {
    if (!commit.data) return
    showToast(t('guests.import.done', { count: commit.data.guests.length }))
    router.dismissTo('/guests')
  }, [commit.data, t])

  return (
    <ListScreen
      title={t('guests.import.review')}
      subtitle={preview.guests.length > 0 ? joinTotals(...totals) : t('guests.import.nothingNew')}
      actions={
        <Button
          variant="text"
          isCompact
          label={t(isFile ? 'guests.import.changeFile' : 'guests.import.changeNames')}
          onPress={onChangeSource}
        />
      }
      query={{ data: preview, error: null, refetch: async () => {} }}
      header={
        <>
          <ChipRow>
            {isFile && columnsChip}
            {LIST_TABS.map((name) => (
              <FilterChip
                key={name}
                icon={name === 'warnings' && preview.warnings.length > 0 ? 'warning-outline' : undefined}
                label={`${t(`guests.import.tabs.${name}`)} ${preview[name].length}`}
                isSelected={tab === name}
                onPress={() => setTab(name)}
              />
            ))}
            {!isFile && columnsChip}
          </ChipRow>
          {tab === 'columns' && <Notice message={t('guests.import.columnsHint')} />}
          {tab === 'duplicates' && items.length > 0 && <Notice message={t('guests.import.duplicatesHint')} />}
        </>
      }
      list={{
        data: items,
        onRefresh: undefined,
        getItemType: () => tab,
        renderItem: ({ item, index }) => (
          <ListRowFrame isFirst={index === 0} isLast={index === items.length - 1}>
            <ImportRow item={item} />
          </ListRowFrame>
        ),
      }}
      emptyState={
        tab === 'columns' ? (
          <ColumnMapping review={review} />
        ) : (
          <Notice tone="success" message={t(`guests.import.emptyTabs.${tab}`)} />
        )
      }
      footer={
        <>
          {error && <Notice tone="danger" message={translateError(error)} />}
          <Button
            needsConnection
            label={t('guests.import.commit', { count: preview.guests.length })}
            isLoading={correction.isPending || commit.isPending}
            isDisabled={preview.guests.length === 0 || correction.isError}
            onPress={() => commit.mutate()}
          />
        </>
      }
    />
  )
}
