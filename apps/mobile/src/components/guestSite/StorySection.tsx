import type { SectionProps } from '@/lib/api/guestSite'

import GuestRichText from './ui/GuestRichText'

export default function StorySection({ section }: SectionProps<'story'>) {
  return <GuestRichText html={section.html} />
}
