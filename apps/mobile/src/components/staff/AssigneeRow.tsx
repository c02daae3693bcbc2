import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import QueryContent from '@/components/screen/QueryContent'
import ListItem from '@/components/ui/ListItem'
import OptionList from '@/components/ui/OptionList'
import Sheet from '@/components/ui/Sheet'
import { useStaffMembers, useUpdateStaffTicket } from '@/hooks/useStaffTickets'
import type { StaffTicketThread } from '@/lib/api/staffConsole'
import { showErrorToast } from '@/lib/feedback'

const UNASSIGNED_ID = ''

export default function AssigneeRow({ ticket }: { ticket: StaffTicketThread }) {
  const { t } = useTranslation()
  const membersQuery = useStaffMembers()
  const update = useUpdateStaffTicket(ticket.id)
  const [isOpen, setIsOpen] = useState(false)

  function assignTicket(memberId: string): void {
    setIsOpen(false)
    update.mutate({ assignee_id: memberId === UNASSIGNED_ID ? null : memberId }, { onError: showErrorToast })
  }

  return (
    <>
      <ListItem
        icon="headset-outline"
        title={ticket.assignee?.name ?? t('staff.ticket.unassigned')}
        subtitle={t(ticket.assignee ? 'staff.ticket.assignee' : 'staff.ticket.assign')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('staff.ticket.assignee')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <QueryContent query={membersQuery}>
          {(members) => (
            <OptionList
              options={[
                { value: UNASSIGNED_ID, label: t('staff.ticket.unassigned') },
                ...members.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={ticket.assignee?.id ?? UNASSIGNED_ID}
              onChange={assignTicket}
            />
          )}
        </QueryContent>
      </Sheet>
    </>
  )
}
