import guest from '@/generated/guestTexts.en.json'

import account from './en/account.json'
import address from './en/address.json'
import albums from './en/albums.json'
import auth from './en/auth.json'
import cards from './en/cards.json'
import common from './en/common.json'
import content from './en/content.json'
import events from './en/events.json'
import finance from './en/finance.json'
import gifts from './en/gifts.json'
import guestSite from './en/guestSite.json'
import guests from './en/guests.json'
import invitations from './en/invitations.json'
import layouts from './en/layouts.json'
import messages from './en/messages.json'
import music from './en/music.json'
import payouts from './en/payouts.json'
import premium from './en/premium.json'
import site from './en/site.json'
import staff from './en/staff.json'
import support from './en/support.json'
import uploads from './en/uploads.json'

export const texts = {
  account,
  address,
  albums,
  auth,
  cards,
  common,
  content,
  events,
  finance,
  gifts,
  guest,
  guestSite,
  guests,
  invitations,
  layouts,
  messages,
  music,
  payouts,
  premium,
  site,
  staff,
  support,
  uploads,
}
