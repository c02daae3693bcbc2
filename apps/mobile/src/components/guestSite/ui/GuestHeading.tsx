import { StyleSheet } from 'react-native'

import LayoutDivider from '@/components/layouts/LayoutDivider'
import Column from '@/components/ui/Column'
import { useGuestSite } from '@/hooks/useGuestSite'
import { spacing } from '@/theme'

import GuestText from './GuestText'

/** The title of a section or a page, above the layout's ornament. */
export default function GuestHeading({ title }: { title: string }) {
  return (
    <Column gap="small" style={styles.heading}>
      <GuestText variant="title" align="center">
        {title}
      </GuestText>
      <LayoutDivider presentation={useGuestSite().presentation} />
    </Column>
  )
}

const styles = StyleSheet.create({ heading: { marginBottom: spacing.small } })
