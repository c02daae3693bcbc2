import { DateTime } from 'luxon'

import { getSupportStatus } from './supportHours'

test.each([
  ['Monday at 8:00', '2027-01-11T08:00-03:00', true, '2027-01-11 23:00'],
  ['Monday before 8:00', '2027-01-11T07:59:59-03:00', false, '2027-01-11 08:00'],
  ['Monday at 23:00', '2027-01-11T23:00-03:00', false, '2027-01-12 08:00'],
  ['Friday at 23:00', '2027-01-15T23:00-03:00', false, '2027-01-16 09:00'],
  ['Saturday before 15:00', '2027-01-16T14:59:59-03:00', true, '2027-01-16 15:00'],
  ['Saturday at 15:00', '2027-01-16T15:00-03:00', false, '2027-01-18 08:00'],
  ['Friday at 20:30 in Mexico City', '2027-01-15T20:30-06:00', false, '2027-01-16 09:00'],
])('on %s the status and its next change follow Brasília time', (_name, isoTime, isOpen, expectedChange) => {
  const status = getSupportStatus(DateTime.fromISO(isoTime, { setZone: true }))

  expect([status.isOpen, status.changesAt.toFormat('yyyy-MM-dd HH:mm')]).toEqual([isOpen, expectedChange])
})
