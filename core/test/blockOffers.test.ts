import { describe, expect, test } from 'vitest';
import { dayForTimes } from '../src/shifts/blockDay';
import { entriesOfKind, recentPatterns, usualDuty } from '../src/shifts/blockPatterns';
import { napEnding, usualSleep } from '../src/shifts/sleepHabit';
import { at, sleep, times, work } from './blockSamples';

const occasion = (now, blocks = [], day = null) => ({ now: at(now), blocks: blocks.flat(), day });
const offer = (day, text) => ({ day: `2027-${day}`, parts: times(text) });

describe('the day that typed times mean', () => {
  test.each([
    ['work', '22:00-06:00', '02:00', '08'],
    ['work', '22:00-06:00', '06:20', '08'],
    ['work', '22:00-06:00', '21:00', '09'],
    ['work', '15:00-00:00', '00:20', '08'],
    ['work', '04:08-09:39', '03:50', '09'],
    ['work', '04:08-09:39', '23:30', '09'],
    ['work', '12:57-21:57', '09:00', '09'],
    ['work', '16:12-01:10', '07:00', '09'],
    ['work', '16:12-01:10', '01:30', '08'],
    ['sleep', '23:00-07:00', '07:10', '09'],
    ['sleep', '23:00-07:00', '23:30', '09'],
    ['sleep', '08:00-15:00', '15:10', '09'],
    ['sleep', '08:00-15:00', '02:00', '08'],
  ])('%s %s, logged on the 9th at %s, belongs to the %sth', (kind, text, clock, day) => {
    expect(dayForTimes(kind, times(text), occasion(`02-09 ${clock}`))).toBe(`2027-02-${day}`);
  });

  test('a day that was asked for is kept', () => {
    expect(dayForTimes('work', times('22:00-06:00'), occasion('02-09 02:00', [], '2027-02-12'))).toBe(
      '2027-02-12',
    );
  });

  test("with last night's sleep logged, bedtime means the coming night", () => {
    const logged = [sleep('02-09', '23:00-07:00')];
    expect(dayForTimes('sleep', times('23:00-07:00'), occasion('02-09 22:45', logged))).toBe('2027-02-10');
    expect(dayForTimes('sleep', times('23:00-07:00'), occasion('02-09 08:00', logged))).toBe('2027-02-09');
  });

  test('adjusting offered times does not move them to another day', () => {
    const day = dayForTimes(
      'sleep',
      times('07:15-14:00'),
      occasion('02-09 06:30'),
      offer('02-09', '07:00-14:00'),
    );
    expect(day).toBe('2027-02-09');
  });
});

describe('recent patterns', () => {
  const blocks = [
    work('02-01', '06:00-09:30 14:00-18:00'),
    work('02-02', '14:00-22:00'),
    work('02-03', '06:00-09:30 14:00-18:00'),
    work('02-12', '22:00-06:00'),
  ];

  test('are distinct, keep split duties whole, and put the latest first and the planned last', () => {
    expect(recentPatterns('work', occasion('02-04 12:00', blocks)).map(({ parts }) => parts)).toEqual(
      ['06:00-09:30 14:00-18:00', '14:00-22:00', '22:00-06:00'].map(times),
    );
  });

  test('leave out naps', () => {
    const sleeps = [sleep('02-03', '23:00-07:00'), sleep('02-03', '14:00-14:30')];
    expect(recentPatterns('sleep', occasion('02-04 12:00', sleeps))).toEqual([
      { name: '', parts: times('23:00-07:00') },
    ]);
  });

  test('touching shifts of over a day in all stay separate entries', () => {
    const long = [...work('02-01', '08:00-08:00'), ...work('02-02', '08:00-12:00')];
    expect(entriesOfKind(long, 'work')).toEqual([[long[0]], [long[1]]]);
  });
});

describe('the usual duty', () => {
  const lastNight = [work('02-08', '22:00-06:00')];

  test('is the latest one, dated yesterday when a night shift is logged after midnight', () => {
    expect(usualDuty(occasion('02-10 02:00', lastNight))).toEqual(offer('02-09', '22:00-06:00'));
  });

  test('is not offered twice, nor without a history', () => {
    expect(usualDuty(occasion('02-09 02:00', lastNight))).toBeNull();
    expect(usualDuty(occasion('02-09 06:30', lastNight))).toBeNull();
    expect(usualDuty(occasion('02-09 02:00'))).toBeNull();
  });

  test("is tonight's once last night's is logged and slept off", () => {
    expect(usualDuty(occasion('02-09 13:00', lastNight))).toEqual(offer('02-09', '22:00-06:00'));
  });
});

describe('the usual sleep', () => {
  const nights = [
    sleep('02-02', '22:30-06:30'),
    sleep('02-03', '22:45-06:30'),
    sleep('02-04', '02:00-10:00'),
  ];
  const daySleep = [work('02-05', '22:00-06:00'), sleep('02-06', '07:30-13:45')];

  test('starts as a first guess', () => {
    expect(usualSleep(occasion('02-09 08:00'))).toEqual(offer('02-09', '23:00-07:00'));
  });

  test('follows habit, and not one late night', () => {
    expect(usualSleep(occasion('02-05 20:00', nights))).toEqual(offer('02-05', '22:45-06:30'));
  });

  test('is a day sleep after a first night shift', () => {
    const blocks = [...nights, work('02-05', '22:00-06:00')];
    expect(usualSleep(occasion('02-06 16:00', blocks))).toEqual(offer('02-06', '07:00-14:45'));
  });

  test("is the driver's own day sleep after a similar night shift", () => {
    const blocks = [...nights, ...daySleep, work('02-06', '22:10-05:30')];
    expect(usualSleep(occasion('02-07 14:00', blocks))).toEqual(offer('02-07', '07:30-13:45'));
  });

  test('returns to the night after a day off', () => {
    expect(usualSleep(occasion('02-08 08:00', [...nights, ...daySleep]))).toEqual(
      offer('02-08', '22:45-06:30'),
    );
  });

  test("is yesterday's day sleep when logged in the next night shift", () => {
    const blocks = [...daySleep, work('02-06', '22:00-06:00'), work('02-07', '22:00-06:00')];
    expect(usualSleep(occasion('02-08 02:00', blocks))).toEqual(offer('02-07', '07:30-13:45'));
  });

  test('ends an hour before a first early duty, and starts sooner', () => {
    const blocks = [...nights, work('02-05', '04:08-09:39')];
    expect(usualSleep(occasion('02-05 10:00', blocks))).toEqual(offer('02-05', '21:00-03:05'));
  });

  test('keeps to early nights in a run of early duties, and drops them after it', () => {
    const earlies = ['02-05', '02-06'].flatMap((day) => [
      sleep(day, '21:30-04:45'),
      work(day, '05:44-15:30'),
    ]);
    const blocks = [...nights, ...earlies];
    expect(usualSleep(occasion('02-07 08:00', blocks))).toEqual(offer('02-07', '21:30-04:45'));
    expect(usualSleep(occasion('02-09 08:00', blocks))).toEqual(offer('02-09', '22:45-06:30'));
  });

  test('ends now for a driver who is up early', () => {
    expect(usualSleep(occasion('02-05 05:12', nights))).toEqual(offer('02-05', '22:45-05:10'));
  });

  test('on a past day is the sleep that ended on it', () => {
    expect(usualSleep(occasion('02-09 12:00', nights, '2027-02-05'))).toEqual(offer('02-05', '22:45-06:30'));
  });

  test('is not offered once that day has its sleep', () => {
    expect(usualSleep(occasion('02-04 15:00', nights))).toBeNull();
  });

  test('a nap can end just after midnight', () => {
    expect(napEnding(at('02-09 00:12'), 30)).toEqual({ start: at('02-08 23:40'), end: at('02-09 00:10') });
  });
});
