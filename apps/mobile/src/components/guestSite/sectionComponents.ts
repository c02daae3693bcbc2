import type { ComponentType } from 'react'

import MessagesSection from '@/components/messages/MessagesSection'
import type { SectionName, SectionProps } from '@/lib/api/guestSite'

import AlbumSection from './album/AlbumSection'
import EventsSection from './EventsSection'
import GiftsSection from './gifts/GiftsSection'
import RsvpSection from './rsvp/RsvpSection'
import StorySection from './StorySection'
import TipsSection from './TipsSection'

/** The sections of the home screen. They appear in the order of the document's `sections`. */
export const SECTION_COMPONENTS = {
  story: StorySection,
  events: EventsSection,
  rsvp: RsvpSection,
  gifts: GiftsSection,
  tips: TipsSection,
  album: AlbumSection,
  messages: MessagesSection,
} satisfies { [Name in SectionName]?: ComponentType<SectionProps<Name>> }

export type HomeSectionName = keyof typeof SECTION_COMPONENTS
