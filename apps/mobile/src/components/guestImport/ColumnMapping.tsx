import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import Badge from '@/components/ui/Badge'
import ChipRow from '@/components/ui/ChipRow'
import Column from '@/components/ui/Column'
import FilterChip from '@/components/ui/FilterChip'
import Icon from '@/components/ui/Icon'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import OptionList from '@/components/ui/OptionList'
import Row from '@/components/ui/Row'
import Sheet from '@/components/ui/Sheet'
import SwitchRow from '@/components/ui/SwitchRow'
import type { ImportReview } from '@/hooks/useGuestImport'
import type { ColumnField } from '@/lib/api/guestImport'

// In the order of how often a couple needs them.
const COLUMN_FIELDS: ColumnField[] = [
  'ignored',
  'name',
  'last_name',
  'phone',
  'email',
  'seats',
  'companions',
  'group',
  'invitation_name',
  'party',
  'middle_name',
  'companion_last_name',
  'adults',
  'seat_names',
  'area_code',
  'calling_code',
  'invite_code',
]

export default function ColumnMapping({ review }: { review: ImportReview }) {
  const { t } = useTranslation()
  const [editedIndex, setEditedIndex] = useState<number | null>(null)
  const { columns, preview } = review
  const getTitle = (index: number) => columns[index].header || t('guests.import.columnNumber', { number: index + 1 })

  return (
    <Column>
      {preview.sheet_names.length > 1 && (
        <ChipRow>
          {preview.sheet_names.map((name, index) => (
            <FilterChip
              key={name}
              icon="grid-outline"
              label={name}
              isSelected={index === review.sheetIndex}
              onPress={() => review.setSheetIndex(index)}
            />
          ))}
        </ChipRow>
      )}
      <ListGroup>
        {columns.map(
          ({ sample, field }, index) =>
            sample !== '' && (
              <ListItem
                key={index}
                title={getTitle(index)}
                subtitle={sample}
                trailing={
                  <Row gap="tiny">
                    <Badge
                      tone={field === 'ignored' ? 'neutral' : 'success'}
                      label={t(`guests.import.fields.${field}`)}
                    />
                    <Icon name="chevron-down" size={16} color="textSecondary" />
                  </Row>
                }
                onPress={() => setEditedIndex(index)}
              />
            ),
        )}
        <SwitchRow title={t('guests.import.hasHeader')} value={review.hasHeader} onChange={review.setHasHeader} />
      </ListGroup>
      {editedIndex !== null && (
        <Sheet title={getTitle(editedIndex)} isOpen onClose={() => setEditedIndex(null)}>
          <OptionList
            options={COLUMN_FIELDS.map((field) => ({ value: field, label: t(`guests.import.fields.${field}`) }))}
            value={columns[editedIndex].field}
            onChange={(field) => {
              review.setColumnField(editedIndex, field)
              setEditedIndex(null)
            }}
          />
        </Sheet>
      )}
    </Column>
  )
}
