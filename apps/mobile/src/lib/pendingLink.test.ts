import { getPendingPath, storePendingLink } from './pendingLink'

test.each([
  ['convidalia://support/ticket-1', '/support/ticket-1'],
  ['convidalia:///guests?filter=yes', '/guests?filter=yes'],
  ['convidalia://site', '/site'],
  ['convidalia:///', null],
  ['convidalia://s/ana-e-leo/rsvp', null],
  ['exp+convidalia://expo-development-client/?url=x', null],
])('while signed out, %s leaves the pending path %s', (url, expectedPath) => {
  storePendingLink(url)

  expect(getPendingPath()).toBe(expectedPath)
})
