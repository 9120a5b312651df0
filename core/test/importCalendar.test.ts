import { expect, test } from 'vitest';
import { readRoster } from '../src/import/readRoster';
import { titleGroups } from '../src/roster/titles';
import { dutiesIn, inUtf16, reasonsIn, sample, TODAY } from './importSamples';

const event = (...lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');
const calendar = (...parts) => ['BEGIN:VCALENDAR', ...parts, 'END:VCALENDAR'].join('\r\n');
const early = (date, ...lines) => event('UID:1', `DTSTART:${date}T060000`, `DTEND:${date}T140000`, ...lines);
const inUtc = (source) =>
  readRoster(source, TODAY).found.duties.map(({ parts: [{ start, end }] }) =>
    [start, end].map((time) => new Date(time).toISOString().slice(5, 16)).join(' '),
  );

test('a zone that the file only names is right across a change of the clocks', () => {
  const bytes = sample('rosters/rail.ics');
  for (const source of [bytes, inUtf16(bytes.toString())]) {
    expect(inUtc(source)).toEqual(['03-25T05:41 03-25T14:52', '03-27T21:15 03-28T05:05']);
    expect(reasonsIn(source)).toEqual(['An all-day event']);
  }
});

test('doubles, cancelled, long and all-day events are skipped, and a day off starts unticked', () => {
  const source = sample('rosters/mixed.ics');
  expect(inUtc(source)[0]).toBe('06-01T12:40 06-01T22:10');
  expect(dutiesIn(source).slice(2)).toEqual([
    '2027-06-04 21:30-05:45 🌙 Night',
    '2027-06-06 21:30-05:45 🌙 Night',
  ]);
  expect(reasonsIn(source)).toEqual([
    'Cancelled',
    'Longer than 24 hours',
    'An all-day event',
    'Listed twice',
  ]);
  const groups = titleGroups(readRoster(source, TODAY).found.duties);
  expect(groups.filter(({ off }) => off).map(({ label }) => label)).toEqual(['DAY OFF']);
});

test('titles that differ in their numbers are one group, and work on a rest day is work', () => {
  const names = [
    'Dienst 4711',
    'dienst 12',
    'Dentist',
    'Rest day working',
    'Ruhe',
    'Freiburg',
    'Sign off late',
  ];
  expect(
    titleGroups(names.map((name) => ({ name, parts: [] }))).map(({ label, off }) =>
      off ? `(${label})` : label,
    ),
  ).toEqual([
    'Dienst 4711 and similar',
    'Dentist',
    'Rest day working',
    '(Ruhe)',
    'Freiburg',
    'Sign off late',
  ]);
});

test('a Windows zone is read from its definition, and named where there is none', () => {
  const season = (name, from, to, month) =>
    `BEGIN:${name}\nDTSTART:16010101T020000\nTZOFFSETFROM:${from}\nTZOFFSETTO:${to}\nRRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=${month}\nEND:${name}`;
  const zone = 'W. Europe Standard Time';
  const definition = [
    'BEGIN:VTIMEZONE',
    `TZID:${zone}`,
    season('STANDARD', '+0200', '+0100', 10),
    season('DAYLIGHT', '+0100', '+0200', 3),
    'END:VTIMEZONE',
  ];
  const night = event(`DTSTART;TZID="${zone}":20270327T221500`, `DTEND;TZID="${zone}":20270328T070500`);
  expect(inUtc(calendar(...definition, night))).toEqual(['03-27T21:15 03-28T05:05']);
  expect(dutiesIn(calendar(night)).error).toContain(`time zone “${zone}”`);
});

test('a series keeps its wall-clock time, and ends with its last start', () => {
  const series = event(
    'DTSTART;TZID=Europe/Berlin:20270321T060000',
    'DTEND;TZID=Europe/Berlin:20270321T140000',
    'RRULE:FREQ=WEEKLY;UNTIL=20270404T040000Z',
    'EXDATE:20270328T040000Z',
  );
  expect(inUtc(calendar(series))).toEqual(['03-21T05:00 03-21T13:00', '04-04T04:00 04-04T12:00']);
});

test('a moved repeat takes the place of its original', () => {
  const source = calendar(
    early('20270315', 'RRULE:FREQ=DAILY;COUNT=2'),
    early('20270320', 'RECURRENCE-ID:20270316T060000'),
  );
  expect(dutiesIn(source)).toEqual(['2027-03-15 06:00-14:00', '2027-03-20 06:00-14:00']);
});

test('an endless series gives one year, however long ago it began', () => {
  expect(dutiesIn(calendar(early('20270315', 'RRULE:FREQ=DAILY')))).toHaveLength(365);
  const old = dutiesIn(calendar(early('20200106', 'RRULE:FREQ=WEEKLY')));
  expect([old.length, old.at(-1)]).toEqual([53, '2028-02-07 06:00-14:00']);
});

test('a runaway series is refused, and an impossible one ends', () => {
  expect(dutiesIn(calendar(early('20270315', 'RRULE:FREQ=SECONDLY'))).error).toMatch(/5,000/);
  const never = early('20270315', 'RRULE:FREQ=DAILY;INTERVAL=7;BYDAY=TU');
  expect(dutiesIn(calendar(never))).toEqual(['2027-03-15 06:00-14:00']);
});

test('a sloppy event is read, and a broken one spoils no other', () => {
  const source = calendar(
    event(
      'DTSTART:20270315T2200',
      'DTEND:20270315T0600',
      'DESCRIPTION:Start: depot',
      'End: station',
      'and so on',
    ),
    event('DTSTART:soon'),
    event('DTSTART:20270317T060000'),
    early('20270231'),
    early('90270315'),
    early('20270321', 'RRULE:FREQ=DAILY;INTERVAL=99999999'),
    early('20270320', 'RRULE:FREQ=OFTEN'),
  );
  expect(dutiesIn(source)).toEqual(['2027-03-15 22:00-06:00']);
  expect(reasonsIn(source).sort()).toEqual([
    'Its repeats cannot be read',
    'Its repeats cannot be read',
    'Its times cannot be read',
    'Its times cannot be read',
    'Its times cannot be read',
    'No end time',
  ]);
});

test('a calendar that is cut off is refused', () => {
  expect(dutiesIn(sample('rosters/rail.ics').subarray(0, 300)).error).toMatch(/cut off/);
});
