import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '@/components/ui/Button'
import ChipRow from '@/components/ui/ChipRow'
import FilterChip from '@/components/ui/FilterChip'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import Sheet from '@/components/ui/Sheet'
import Typography from '@/components/ui/Typography'
import { CONTACT_CHANNELS } from '@/hooks/useStaffTickets'
import type { TicketFilters } from '@/lib/api/staffConsole'

const STATUSES = ['open', 'answered', 'closed'] as const
const ASSIGNMENTS = ['mine', 'unassigned'] as const
const CHANNELS = ['chat', ...CONTACT_CHANNELS] as const

interface TicketFilterChipsProps {
  filters: TicketFilters
  onChange(filters: TicketFilters): void
}

export default function TicketFilterChips({ filters, onChange }: TicketFilterChipsProps) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const activeCount = [filters.assignment, filters.channel].filter(Boolean).length

  function renderToggle<Name extends 'assignment' | 'channel'>(name: Name, value: TicketFilters[Name], label: string) {
    const isSelected = filters[name] === value
    return (
      <FilterChip
        key={value}
        label={label}
        isSelected={isSelected}
        onPress={() => onChange({ ...filters, [name]: isSelected ? undefined : value })}
      />
    )
  }

  return (
    <>
      <ChipRow>
        <IconButton
          icon="options-outline"
          variant={activeCount > 0 ? 'primary' : 'muted'}
          label={t('staff.queue.filters')}
          onPress={() => setIsOpen(true)}
        />
        {STATUSES.map((status) => (
          <FilterChip
            key={status}
            label={t(`staff.queue.statuses.${status}`)}
            isSelected={filters.status === status}
            onPress={() => onChange({ ...filters, status })}
          />
        ))}
      </ChipRow>
      <Sheet title={t('staff.queue.filters')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Typography variant="label">{t('staff.ticket.assignee')}</Typography>
        <Row canWrap gap="small">
          {ASSIGNMENTS.map((assignment) =>
            renderToggle('assignment', assignment, t(`staff.queue.assignments.${assignment}`)),
          )}
        </Row>
        <Typography variant="label">{t('staff.contact.channel')}</Typography>
        <Row canWrap gap="small">
          {CHANNELS.map((channel) => renderToggle('channel', channel, t(`staff.channels.${channel}`)))}
        </Row>
        <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  )
}
