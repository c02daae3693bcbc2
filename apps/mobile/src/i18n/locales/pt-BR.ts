import guest from '@/generated/guestTexts.pt-BR.json'

import account from './pt-BR/account.json'
import address from './pt-BR/address.json'
import albums from './pt-BR/albums.json'
import auth from './pt-BR/auth.json'
import cards from './pt-BR/cards.json'
import common from './pt-BR/common.json'
import content from './pt-BR/content.json'
import events from './pt-BR/events.json'
import finance from './pt-BR/finance.json'
import gifts from './pt-BR/gifts.json'
import guestSite from './pt-BR/guestSite.json'
import guests from './pt-BR/guests.json'
import invitations from './pt-BR/invitations.json'
import layouts from './pt-BR/layouts.json'
import messages from './pt-BR/messages.json'
import music from './pt-BR/music.json'
import payouts from './pt-BR/payouts.json'
import premium from './pt-BR/premium.json'
import site from './pt-BR/site.json'
import staff from './pt-BR/staff.json'
import support from './pt-BR/support.json'
import uploads from './pt-BR/uploads.json'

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
