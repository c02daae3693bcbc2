import guest from '@/generated/guestTexts.es.json'

import account from './es/account.json'
import address from './es/address.json'
import albums from './es/albums.json'
import auth from './es/auth.json'
import cards from './es/cards.json'
import common from './es/common.json'
import content from './es/content.json'
import events from './es/events.json'
import finance from './es/finance.json'
import gifts from './es/gifts.json'
import guestSite from './es/guestSite.json'
import guests from './es/guests.json'
import invitations from './es/invitations.json'
import layouts from './es/layouts.json'
import messages from './es/messages.json'
import music from './es/music.json'
import payouts from './es/payouts.json'
import premium from './es/premium.json'
import site from './es/site.json'
import staff from './es/staff.json'
import support from './es/support.json'
import uploads from './es/uploads.json'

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
