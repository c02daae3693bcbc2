import type { PropsWithChildren } from 'react'

import GiftPicture from '@/components/gifts/GiftPicture'
import Column from '@/components/ui/Column'
import Row from '@/components/ui/Row'
import { useGuestSite, useGuestTheme } from '@/hooks/useGuestSite'
import { useIsNarrow } from '@/hooks/useIsNarrow'

import GuestText from '../ui/GuestText'

const PICTURE_SIZE = 80

interface GiftSummaryProps {
  itemId: string | null
  title: string
}

/** A gift's picture beside its title and `children`. An item that has left the list has no picture. */
export default function GiftSummary({ itemId, title, children }: PropsWithChildren<GiftSummaryProps>) {
  const isNarrow = useIsNarrow()
  const { fieldRadius } = useGuestTheme()
  const item = useGuestSite().sections.gifts?.items.find(({ id }) => id === itemId)

  return (
    <Row>
      {item && !isNarrow && (
        <GiftPicture
          photo={item.photo}
          picture={item.picture}
          height={PICTURE_SIZE}
          style={{ width: PICTURE_SIZE, borderRadius: fieldRadius }}
        />
      )}
      <Column isFlexible gap="none">
        <GuestText variant="strong">{title}</GuestText>
        {children}
      </Column>
    </Row>
  )
}
