import { describe, expect, test } from 'vitest';
import { meal, sleep, work } from './blockSamples';
import { february, rhythm, withBlocks } from './rhythmSamples';

describe('kinds of day', () => {
  const earlies = february(10, 3).flatMap((day) => [sleep(day, '22:30-03:30'), work(day, '04:30-12:30')]);
  const daysOff = february(17, 4).map((day) => sleep(day, '23:00-07:18'));

  test('short sleep before earlies is named and warned of, although the mean is fine', () => {
    const { sleep: mean, kinds } = withBlocks(earlies, daysOff, sleep('02-10', '14:00-15:00'));
    expect(mean.low).toBe(false);
    expect(kinds.contrast).toEqual({ kind: 'early', measure: 'sleep', own: 5, otherwise: 8.3 });
    expect(kinds.shortOfSleep).toEqual(['early']);
  });

  test('a sleep with a waking before midnight counts whole, before its early and in the mean', () => {
    const broken = february(10, 3).flatMap((day, index) => [
      sleep(day, '19:30-23:30'),
      sleep(february(11, 3)[index], '00:15-03:15'),
      work(february(11, 3)[index], '04:30-12:30'),
    ]);
    const { sleep: mean, kinds } = withBlocks(broken);
    expect(mean).toEqual({ hours: 7, days: 3, low: false });
    expect(kinds.rows[0]).toMatchObject({ kind: 'early', sleep: { hours: 7 } });
  });

  test('two days of a kind are in the table, but make no sentence', () => {
    const { kinds } = withBlocks(earlies.slice(2), daysOff);
    expect(kinds).toMatchObject({
      contrast: null,
      shortOfSleep: [],
      rows: [
        { kind: 'early', days: 2 },
        { kind: 'off', days: 4 },
      ],
    });
  });

  test('a night gets the sleep after it, which the day off does not get too', () => {
    const { kinds } = withBlocks(
      sleep('02-10', '23:00-08:00'),
      work('02-10', '22:20-07:03'),
      sleep('02-11', '08:00-12:00'),
      daysOff,
    );
    expect(kinds.rows.map(({ kind, sleep: { hours } }) => [kind, hours])).toEqual([
      ['night', 4],
      ['off', 8.3],
    ]);
  });

  test('lates that end after midnight do not hide the short sleep after nights', () => {
    const { kinds, afterNights } = withBlocks(
      february(11, 3).map((day) => work(day, '15:25-00:34')),
      february(11, 4).map((day) => sleep(day, '01:30-10:00')),
      february(16, 3).map((day) => work(day, '22:00-06:00')),
      february(17, 3).map((day) => sleep(day, '07:00-12:00')),
    );
    expect(kinds.contrast).toEqual({ kind: 'night', measure: 'sleep', own: 5, otherwise: 8.5 });
    expect(kinds.shortOfSleep).toEqual(['night']);
    expect(afterNights.shifts).toBe(6);
  });

  test('kcal are those of complete days, and can be the largest difference', () => {
    const eating = (days, kcal) => days.map((day) => meal(`${day} 12:00`, kcal));
    const { kinds } = rhythm({
      timeBlocks: february(10, 4).flatMap((day) => work(day, '14:00-22:00')),
      foodLogs: [
        ...eating(february(10, 3), 3200),
        ...eating(['02-13'], 20),
        ...eating(february(14, 3), 2400),
      ],
    });
    expect(kinds.contrast).toEqual({ kind: 'late', measure: 'kcal', own: 3200, otherwise: 2400 });
  });

  test('without a duty there is nothing to compare', () => {
    expect(withBlocks(daysOff).kinds).toBeNull();
  });
});
