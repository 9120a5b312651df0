import { describe, expect, test } from 'vitest';
import { readRoster } from '../src/import/readRoster';
import { plusDays } from '../src/time/dates';
import { dutiesIn, inUtf16, reasonsIn, sample, TODAY } from './importSamples';

describe('a table', () => {
  const bytes = sample('rosters/spreadsheet.csv');
  const text = bytes.toString('latin1');

  test.each([
    ['by Excel', bytes],
    ['with a byte order mark', Buffer.from(`\uFEFF${text}`)],
    ['as Unicode text', inUtf16(text.replaceAll(';', '\t'))],
    ['with commas and a separator line', `sep=,\n${text.replaceAll(';', ',')}`],
    ['in quotes, with spaces', text.replace(/[^;\r\n]+/g, '"$&"').replaceAll(';', '; ')],
    ['as Markdown', text.replaceAll(';', ' | ')],
    ['with American dates', text.replace(/(\d\d)\.03\.2027/g, '3/$1/27')],
    ['with named months', text.replace(/(\d\d)\.03\.2027/g, '$1-Mrz-27')],
    ['with the month in its title alone', text.replaceAll('.03.2027', '.')],
    ['with day numbers', text.replace(/(\d\d)\.03\.2027/g, (_, day) => String(46446 + Number(day)))],
    [
      'with times as fractions',
      text.replace(/(\d\d):(\d\d)(:00)?/g, (_, h, m) => String((h * 60 + +m) / 1440)),
    ],
    ['with an hour past 24 as a date', text.replace('25:10', '01.01.1900 01:10:00')],
    ['with its columns reversed', text.replace(/[^\r\n]+/g, (line) => line.split(';').reverse().join(';'))],
  ])('reads the same when saved %s', (_, source) => {
    expect(dutiesIn(source)).toEqual([
      '2027-03-15 04:22-09:10 10:10-12:00 F 101',
      '2027-03-17 16:12-01:10 S 240',
    ]);
    expect(reasonsIn(source)).toEqual(['No date', 'A day off']);
  });

  test.each([
    [
      'Subject,Start Date,Start Time,End Date,End Time,All day event,Reminder on/off,Reminder Time\nN,3/15/2027,10:00:00 PM,3/16/2027,6:00:00 AM,False,True,9:45:00 PM\nX,3/16/2027,12:00:00 AM,3/16/2027,11:59:00 PM,True,,',
      '22:00-06:00 N',
    ],
    ['Dag;Datum;Dienst;Begintijd;Eindtijd;Uren\nma;15-03-2027;V1;6.05;14.10;8,08', '06:05-14:10 V1'],
    [
      'Tag;Dienstbeginn;Dienstende;Pause;Arbeitszeit;Dienstnummer\nMo, 15.03.;5:44 Uhr;15:30 Uhr;0:30;9:16;12',
      '05:44-15:30 12',
    ],
    ['Date,Turn,Start location,On,Off,Hours\n15/03/2027,EK101,Depot,544,1530,9:46', '05:44-15:30 EK101'],
    ['Date,On,Off\n15/03/2027,1525,5', '15:25-00:05'],
    [
      'date,duty,sign_on,break_start,break_end,sign_off,spread\n2027-03-15,PZ1/57,19:00,23:30,00:15,03:00,08:00',
      '19:00-23:30 00:15-03:00 PZ1/57',
    ],
    ['Date,Start 1,End 1,Start 2,End 2\n2027-03-15,05:00,09:00,14:00,18:00', '05:00-09:00 14:00-18:00'],
    ['Datum;Schicht;Zeit;Pause\n15.3.27;F;06:00 - 14:00;10:00-10:30', '06:00-10:00 10:30-14:00 F'],
    ['title,startTime,endTime\nLate,2027-03-15T16:12:00,2027-03-16T01:10:00', '16:12-01:10 Late'],
    ['Date,Duty\n15 Mar 2027,0544-1530', '05:44-15:30'],
    ['2027-03-15,05:44,15:30', '05:44-15:30'],
    ['Fecha;Entrada;Salida\n15/03/2027;05:44;15:30', '05:44-15:30'],
    ['Week ending,Date,Start,End\n2027-03-21,2027-03-15,05:44,15:30', '05:44-15:30'],
    ['Week starting date,Date,Start,End\n2027-03-14,2027-03-15,05:44,15:30', '05:44-15:30'],
    ['Date,Start,Break start,Break end,End\n2027-03-15,05:44,10:00,,15:30', '05:44-15:30'],
    ['W/C,Sun,Mon,Tue,Wed,Thu,Fri,Sat\n14/03/2027,RD,0544-1530,RD,,,,', '05:44-15:30'],
    [
      ',13.03.2027,14.03.2027,15.03.2027,16.03.2027,17.03.2027\nStart,,,05:44,,\nEnd,,,15:30,,',
      '05:44-15:30',
    ],
  ])('reads %j', (source, duty) => {
    expect(dutiesIn(source)).toEqual([`2027-03-15 ${duty}`]);
  });

  test('a row without a date is a further part of the duty above, but a total is not', () => {
    expect(dutiesIn('Date,Start,End\n2027-03-15,05:00,09:00\n,14:00,18:00\nTotal,19:00,27:00')).toEqual([
      '2027-03-15 05:00-09:00',
      '2027-03-15 14:00-18:00',
    ]);
  });

  test('unclear columns are asked for, and the answer is used', () => {
    const source = 'Pvm;Vuoro;Kesto;Alkaa;Loppuu\n15.3.2027;A1;09:46;05:44;15:30';
    expect(dutiesIn(source).question.columns[3]).toEqual({ index: 3, heading: 'Alkaa', example: '05:44' });
    expect(dutiesIn(source, { columns: { date: 0, name: 1, start: 3, end: 4 } })).toEqual([
      '2027-03-15 05:44-15:30 A1',
    ]);
    expect(dutiesIn(text, { columns: 'ask' }).question.about).toBe('columns');
  });

  test.each([
    'Date,Start,Duration\n2027-03-15,05:44,08:00',
    'Date,Start,End,Planned start,Planned end\n2027-03-15,05:44,15:40,05:50,15:30',
    'Date,Start,Off\n2027-03-15,4:00,0',
  ])('no end is guessed in %j', (source) => {
    expect(dutiesIn(source).question.about).toBe('columns');
  });

  test('each skipped row has its line and its reason', () => {
    const rows = [
      'Date,Start,End,End date',
      '15.03.2027,05:44,15:30',
      '',
      '31.02.2027,05:44,15:30',
      '17.03.2027,5:74,15:30',
      '18.03.2027,05:44,',
      '19.03.2027,08:00,16:00,21.03.2027',
      '22.03.2027,9:00,5:00',
    ];
    expect(readRoster(rows.join('\n'), TODAY).found.skipped).toMatchObject([
      { line: 4, reason: 'No such date' },
      { line: 5, reason: '“5:74” is not a time' },
      { line: 6, reason: 'No end time' },
      { line: 7, reason: 'Longer than 24 hours' },
      { line: 8, reason: 'The times need am and pm' },
    ]);
  });
});

describe('pasted lines', () => {
  test('give duties, split ones and names', () => {
    expect(dutiesIn(sample('rosters/pasted.txt'))).toEqual([
      '2027-03-15 05:44-15:30',
      '2027-03-17 05:44-09:30 14:00-18:05 PZ1/21',
      '2027-03-18 15:25-00:34',
    ]);
    expect(reasonsIn(sample('rosters/pasted.txt'))).toEqual(['A day off']);
  });

  test.each([
    ['Monday, March 15th, 2027: 3-11pm', '15:00-23:00'],
    ['15 Mar 9-5pm', '09:00-17:00'],
    ['15 Mar 5:00-6:00pm', '05:00-18:00'],
    ['Mo. 15.03. 5.44 bis 15.30 Uhr', '05:44-15:30'],
    ['15. März 6-14 Uhr Früh', '06:00-14:00 Früh'],
    ['ma 15 mrt van 05:44 tot 15:30', '05:44-15:30'],
    ['lundi 15 mars 5h44-15h30', '05:44-15:30'],
    ['15 Mar 2015-0430', '20:15-04:30'],
    ['15 Mar 22 - 6', '22:00-06:00'],
    ['• 15/3 Route 12-14 15:25–24:34', '15:25-00:34 Route 12-14'],
    ['15/03/27 sign on 0544 sign off 1530 PZ1/21', '05:44-15:30 PZ1/21'],
    ['15 Mar Duty 1203 - 05:44 - 15:30', '05:44-15:30 Duty 1203'],
    ['PZ1/21 Mar 15 05:44-15:30', '05:44-15:30 PZ1/21'],
    ['15 Mar 06:00-14:00 (break 10:00-10:30)', '06:00-10:00 10:30-14:00'],
    ['15 Mar 0500-0900/1400-1800', '05:00-09:00 14:00-18:00'],
    ['15 Mar 0500-0900, 14:00-18:00', '05:00-09:00 14:00-18:00'],
    ['2027-03-15 05:44-09:30', '05:44-09:30'],
    ['2027-03-15 05:44:00-09:30:00', '05:44-09:30'],
    ['15.03.2027 22:00 - 16.03.2027 06:00', '22:00-06:00'],
    ['Mon 15 Mar\n05:44 - 15:30', '05:44-15:30'],
    ['Week from 13 March\nSat off\nSun RD\nMon 0544-1530', '05:44-15:30'],
    ['"Early 15 Mar 0544-1530', '05:44-15:30 Early'],
    ['[09/03/2027, 18:02:11] Depot: Mon 15 Mar 0544-1530', '05:44-15:30'],
  ])('read %j', (line, duty) => {
    expect(dutiesIn(line)).toEqual([`2027-03-15 ${duty}`]);
  });

  test('may list several days each, but a span of days is not taken for one', () => {
    expect(dutiesIn('Hi, Mon 15/3 0544-0930, 1400-1800, Tue off and Wed 4pm - midnight')).toEqual([
      '2027-03-15 05:44-09:30 14:00-18:00',
      '2027-03-17 16:00-00:00',
    ]);
    for (const days of ['15-19 Mar', 'Mon 15 Mar - Fri 19 Mar']) {
      expect(dutiesIn(`${days} 0600-1400`).error).toMatch(/Not clear which date/);
    }
  });

  test('a start past 24:00 is on the next date', () => {
    expect(dutiesIn('15 Mar 24:30-29:00')).toEqual(['2027-03-16 00:30-05:00']);
  });
});

describe('dates', () => {
  const datesIn = (dates, answers) => {
    const duties = dutiesIn(dates.map((date) => `${date} 06:00-14:00`).join('\n'), answers);
    return duties.question ?? duties.map((duty) => duty.slice(0, 10));
  };

  test('an order that nothing settles is asked', () => {
    expect(datesIn(['03/04/2027'])).toEqual({
      about: 'dateOrder',
      example: '03/04/2027',
      readings: { dayFirst: '2027-04-03', monthFirst: '2027-03-04' },
    });
    expect(datesIn(['03/04/2027'], { dateOrder: 'monthFirst' })).toEqual(['2027-03-04']);
    expect(datesIn(['13/04/2027', '04/14/2027', '03/04/2027']).about).toBe('dateOrder');
  });

  test('another date or a weekday settles it', () => {
    expect(datesIn(['03/04/2027', '13/04/2027'])).toEqual(['2027-04-03', '2027-04-13']);
    expect(datesIn(['Thu 03/04/2027'])).toEqual(['2027-03-04']);
    expect(datesIn(['04/04/2027'])).toEqual(['2027-04-04']);
  });

  test('a missing year follows the weekdays, and runs on over New Year', () => {
    expect(datesIn(['31 Dec', '1 Jan'])).toEqual(['2026-12-31', '2027-01-01']);
    expect(datesIn(['Fri 31 Dec', 'Sat 1 Jan'])).toEqual(['2027-12-31', '2028-01-01']);
    expect(datesIn(['Tue 15 Mar', 'Wed 17 Mar', 'Thu 18 Mar'])).toEqual(['2027-03-17', '2027-03-18']);
  });
});

test.each([
  ['empty', ' \n', /empty/],
  ['a workbook', 'PK\x03\x04…', /Save the sheet as CSV/],
  ['a PDF', '%PDF-1.7', /PDF/],
  ['a picture', new Uint8Array(100).fill(1), /not a text file/],
  ['prose', 'See you on the platform', /No duties were found.*No date/],
  ['over 5 MB', new Uint8Array(5 * 1024 * 1024 + 1), /over 5 MB/],
  [
    'over 5,000 duties',
    Array.from({ length: 5001 }, (_, day) => `${plusDays(TODAY, day)} 0600-1400`).join('\n'),
    /5,000/,
  ],
])('a file that is %s is refused with the cause', (_, source, message) => {
  expect(readRoster(source, TODAY).error).toMatch(message);
});

test('two digits after the month are a year only where the other lines agree', () => {
  expect(dutiesIn('15 Mar 21 05:44-13:00\n16 Mar 45 06:00-14:00\n17 Mar 14 07:00-15:00')).toEqual([
    '2027-03-15 05:44-13:00 21',
    '2027-03-16 06:00-14:00 45',
    '2027-03-17 07:00-15:00 14',
  ]);
  expect(dutiesIn('31 Dec 26 05:44-13:00\n1 Jan 27 06:00-14:00')).toEqual([
    '2026-12-31 05:44-13:00',
    '2027-01-01 06:00-14:00',
  ]);
});
