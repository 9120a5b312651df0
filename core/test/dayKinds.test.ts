import { expect, test } from 'vitest';
import { dutiesByDate, kindOfDuty } from '../src/shifts/dayKinds';
import { dutiesOf } from '../src/shifts/duties';
import { strainsOf } from '../src/shifts/strain';
import { work } from './blockSamples';

test.each([
  ['04:08-09:39', 'early'],
  ['05:59-09:00 16:00-20:30', 'early'],
  ['06:00-14:00', 'day'],
  ['13:00-21:00', 'day'],
  ['13:00-21:01', 'late'],
  ['15:00-23:59', 'late'],
  ['16:00-00:00', 'late'],
  ['16:12-20:00 21:00-02:00', 'late'],
  ['18:00-02:01', 'night'],
  ['20:00-01:30', 'night'],
  ['22:00-01:30 02:15-06:00', 'night'],
  ['22:20-07:03', 'night'],
  ['03:00-10:00', 'night'],
])('%s is of the kind %s, and the date after it is off', (times, kind) => {
  const duties = dutiesByDate(work('02-08', times));
  expect(['2027-02-08', '2027-02-09'].map((date) => kindOfDuty(duties.get(date)))).toEqual([kind, 'off']);
});

test('a rest is short under 11 hours, and a duty long over 10 hours of work', () => {
  const blocks = [
    ...work('02-08', '13:00-23:00'),
    ...work('02-09', '06:00-09:30 14:00-18:00'),
    ...work('02-10', '05:00-10:00 10:30-15:31'),
  ];
  expect(strainsOf(dutiesOf(blocks))).toEqual([
    { shortRest: null, longWork: null },
    { shortRest: 420, longWork: null },
    { shortRest: null, longWork: 601 },
  ]);
});
