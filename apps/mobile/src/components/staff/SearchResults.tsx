import type { ReactNode } from 'react'

import ListSkeleton from '@/components/screen/ListSkeleton'
import QueryContent from '@/components/screen/QueryContent'
import ListGroup from '@/components/ui/ListGroup'
import Notice from '@/components/ui/Notice'
import SearchField from '@/components/ui/SearchField'
import type { StaffSearch } from '@/hooks/usePhoneRsvp'

interface SearchResultsProps<Result> {
  search: StaffSearch<Result>
  placeholder: string
  /** Shown until there is something to search for. */
  prompt?: ReactNode
  noMatchMessage: string
  renderResult(result: Result): ReactNode
}

/** A search field over its results. The server returns at most 30, so they need no virtualized list. */
export default function SearchResults<Result>({
  search,
  placeholder,
  prompt,
  noMatchMessage,
  renderResult,
}: SearchResultsProps<Result>) {
  return (
    <>
      <SearchField value={search.text} placeholder={placeholder} onChangeText={search.setText} />
      {search.isSearching ? (
        <QueryContent query={search.query} skeleton={<ListSkeleton rowCount={2} />}>
          {(results) =>
            results.length > 0 ? (
              <ListGroup>{results.map(renderResult)}</ListGroup>
            ) : (
              <Notice icon="search-outline" message={noMatchMessage} />
            )
          }
        </QueryContent>
      ) : (
        prompt
      )}
    </>
  )
}
