import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import MessageCard from '@/components/messages/MessageCard'
import MessageSkeleton from '@/components/messages/MessageSkeleton'
import EmptyState from '@/components/screen/EmptyState'
import ListScreen from '@/components/screen/ListScreen'
import ChipRow from '@/components/ui/ChipRow'
import FilterChip from '@/components/ui/FilterChip'
import { useMessages, useNewMessageIds } from '@/hooks/useMessages'
import { useShareSite } from '@/hooks/useShareSite'
import { useSite } from '@/hooks/useSite'

const FILTERS = ['all', 'private', 'approved'] as const

export default function MessagesRoute() {
  const { t } = useTranslation()
  const site = useSite()
  const shareSite = useShareSite()
  const messagesQuery = useMessages()
  const newIds = useNewMessageIds(messagesQuery.data)
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all')

  const messages = messagesQuery.data ?? []
  const messagesByFilter = {
    all: messages,
    private: messages.filter((message) => !message.approved),
    approved: messages.filter((message) => message.approved),
  }
  const emptyFilter = messages.length === 0 ? 'all' : filter
  const canShare = messages.length === 0 && site.status === 'published'

  return (
    <ListScreen
      kind="tab"
      title={t('common.tabs.messages')}
      query={messagesQuery}
      header={
        messages.length > 0 && (
          <ChipRow>
            {FILTERS.map((name) => (
              <FilterChip
                key={name}
                label={`${t(`messages.filters.${name}`)} ${messagesByFilter[name].length}`}
                isSelected={name === filter}
                onPress={() => setFilter(name)}
              />
            ))}
          </ChipRow>
        )
      }
      skeleton={[0, 1, 2].map((index) => (
        <MessageSkeleton key={index} />
      ))}
      emptyState={
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title={t(`messages.empty.${emptyFilter}.title`)}
          message={t(`messages.empty.${emptyFilter}.message`)}
          action={
            canShare ? { label: t('messages.empty.action'), icon: 'share-outline', onPress: shareSite } : undefined
          }
        />
      }
      list={{
        data: messagesByFilter[filter],
        keyExtractor: (message) => message.id,
        extraData: newIds,
        renderItem: ({ item }) => <MessageCard message={item} isNew={newIds.includes(item.id)} />,
      }}
    />
  )
}
