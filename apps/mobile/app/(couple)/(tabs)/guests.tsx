import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import GuestFilters from '@/components/guests/GuestFilters'
import GuestListMenu from '@/components/guests/GuestListMenu'
import GuestListSkeleton from '@/components/guests/GuestListSkeleton'
import GuestRow from '@/components/guests/GuestRow'
import GuestSectionHeading from '@/components/guests/GuestSectionHeading'
import InvitePrompt from '@/components/guests/InvitePrompt'
import NoGuestsState from '@/components/guests/NoGuestsState'
import SelectionActions from '@/components/guests/SelectionActions'
import EmptyState from '@/components/screen/EmptyState'
import ListScreen from '@/components/screen/ListScreen'
import SelectAllButton from '@/components/selection/SelectAllButton'
import IconButton from '@/components/ui/IconButton'
import Notice from '@/components/ui/Notice'
import { useGuestFilter } from '@/hooks/useGuestList'
import { useGuests } from '@/hooks/useGuests'
import { useSelection } from '@/hooks/useSelection'
import { describeGuestTotals } from '@/i18n/guestTotals'
import { MAX_GUEST_COUNT } from '@/lib/api/guests'
import { countGuests, findMatchingCompanion } from '@/lib/guestList'

export default function GuestsRoute() {
  const { t } = useTranslation()
  const guestsQuery = useGuests()
  const guests = guestsQuery.data ?? []
  const { filter, isFiltered, matchingGuests, visibleGuests, items, changeFilter, clearFilter } = useGuestFilter(
    guestsQuery.data,
  )
  const { selectedIds, toggleId, selectItems, endSelection } = useSelection()
  const isFull = guests.length >= MAX_GUEST_COUNT

  function describeList(): string | undefined {
    if (!selectedIds) return guests.length > 0 ? describeGuestTotals(countGuests(guests)) : undefined
    const { peopleCount } = countGuests(guests.filter(({ id }) => selectedIds.has(id)))
    return t('guests.selection.peopleCount', { count: peopleCount })
  }

  const selectionActions = selectedIds && (
    <>
      <SelectAllButton items={visibleGuests} selectedIds={selectedIds} onSelect={selectItems} />
      <IconButton icon="close" label={t('common.cancel')} onPress={endSelection} />
    </>
  )
  const listActions = (
    <>
      {guests.length > 0 && <GuestListMenu onSelectGuests={() => selectItems([])} />}
      <IconButton
        icon="add"
        variant="primary"
        needsConnection
        label={t('guests.add')}
        isDisabled={isFull}
        onPress={() => router.push('/guests/new')}
      />
    </>
  )
  const noResultsState = (
    <EmptyState
      icon="search-outline"
      title={t('guests.noResults.title')}
      message={t('guests.noResults.message')}
      action={{ variant: 'secondary', label: t('guests.noResults.action'), onPress: clearFilter }}
    />
  )

  return (
    <ListScreen
      kind="tab"
      title={selectedIds ? t('guests.invitationCount', { count: selectedIds.size }) : t('guests.title')}
      subtitle={describeList()}
      actions={selectionActions ?? listActions}
      footer={selectedIds && <SelectionActions guestIds={[...selectedIds]} onDone={endSelection} />}
      query={guestsQuery}
      skeleton={<GuestListSkeleton />}
      emptyState={guests.length > 0 ? noResultsState : <NoGuestsState />}
      header={
        guests.length > 0 && (
          <>
            <GuestFilters filter={filter} matchingGuests={matchingGuests} onChange={changeFilter} />
            {isFull && <Notice message={t('guests.errors.guest_limit_reached')} />}
            {!isFiltered && <InvitePrompt guests={guests} />}
          </>
        )
      }
      list={{
        data: items,
        keyExtractor: (item) => item.key,
        getItemType: (item) => item.type,
        renderItem: ({ item }) =>
          item.type === 'heading' ? (
            <GuestSectionHeading rsvp={item.key} totals={item} />
          ) : (
            <GuestRow
              guest={item.guest}
              companionName={findMatchingCompanion(item.guest, filter.search)}
              isFirst={item.isFirst}
              isLast={item.isLast}
              isSelected={selectedIds?.has(item.key)}
              onToggle={toggleId}
            />
          ),
      }}
    />
  )
}
